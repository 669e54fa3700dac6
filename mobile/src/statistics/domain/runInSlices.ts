/**
 * Takes steps, pausing between slices for the screen to draw and answer, and
 * reports the result of each step. The first slice runs at once.
 * Returns the way to stop.
 */
export function runInSlices<T>(
  steps: Iterator<T, void>,
  report: (result: T) => void,
  sliceMs = 30,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function runSlice(): void {
    const until = Date.now() + sliceMs;
    for (let step = steps.next(); !step.done; step = steps.next()) {
      report(step.value);
      if (Date.now() < until) continue;
      timer = setTimeout(runSlice);
      return;
    }
  }
  runSlice();
  return () => clearTimeout(timer);
}
