import { succeeds } from '@/notes/domain/errors';
import type { Schedule } from '@/notes/domain/schedule';

/** Long enough for a save and the change of screen after it to finish. */
const DELAY_MS = 500;

/** Gives a way to ask for `work` soon. Requests made meanwhile share one run. */
export function later(
  schedule: Schedule,
  work: () => Promise<void>,
): () => void {
  let asked = false;
  return () => {
    if (asked) return;
    asked = true;
    schedule(() => {
      asked = false;
      void succeeds(work);
    }, DELAY_MS);
  };
}
