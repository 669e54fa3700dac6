import { Mutex } from 'async-mutex';

/** Makes a function wait for its turn among the store's writes. */
export type InTurn = <Args extends unknown[], Result>(
  work: (...args: Args) => Promise<Result>,
) => (...args: Args) => Promise<Result>;

/** Writes run in the order in which they were asked for, each after `ready`. */
export function createWriteQueue(ready: () => Promise<void>): InTurn {
  const mutex = new Mutex();
  return (work) =>
    (...args) =>
      mutex.runExclusive(async () => {
        await ready();
        return work(...args);
      });
}
