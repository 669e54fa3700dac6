import { LABEL_COLLECTIONS } from '@inktally/contract';
import { SyncError } from '../types';
import type { Exchange } from './exchange';

/** Takes in all that changed on the server. Each page's cursor is stored last. */
export async function pullChanges({
  client,
  scope,
  replica,
  link,
  step,
}: Exchange): Promise<void> {
  for (let hasMore = true; hasMore;) {
    const since = link.value.cursor;
    const page = await step(() => client.pull(scope, since));
    const labels = LABEL_COLLECTIONS.flatMap((kind) =>
      page[kind].map((value) => ({ kind, value })),
    );
    await step(() => replica.receiveLabels(labels));
    await step(() => replica.receiveNotes(page.notes));
    hasMore = page.hasMore;
    if (page.cursor !== since) {
      await step(() => link.update({ cursor: page.cursor }));
    } else if (hasMore) {
      throw new SyncError('badAnswer');
    }
  }
  await step(replica.joinSameNames);
}
