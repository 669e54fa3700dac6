const BATCH_ROWS = 250;
const BATCH_UNITS = 1_000_000;

/** Cuts long work into steps small enough to keep the screen moving. */
export function batchesOf<T>(
  items: readonly T[],
  unitsOf: (item: T) => number = () => 0,
): T[][] {
  const batches: T[][] = [];
  let batch: T[] = [];
  let units = Infinity;
  for (const item of items) {
    if (batch.length === BATCH_ROWS || units >= BATCH_UNITS) {
      batch = [];
      units = 0;
      batches.push(batch);
    }
    batch.push(item);
    units += unitsOf(item);
  }
  return batches;
}

/** Maps by a native call, such as hashing, a batch at a time. */
export async function mapTexts<T extends { body: string }, R>(
  items: readonly T[],
  map: (item: T) => Promise<R>,
): Promise<R[]> {
  const results: R[] = [];
  for (const batch of batchesOf(items, ({ body }) => body.length)) {
    results.push(...(await Promise.all(batch.map(map))));
  }
  return results;
}
