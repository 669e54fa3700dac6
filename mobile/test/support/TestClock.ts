import type { Schedule } from '@/notes/domain/schedule';

/** Lets every promise that can settle do so. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** A clock and its timers, moved by hand. Each device can have its own. */
export class TestClock {
  private readonly timers = new Set<{ at: number; task: () => void }>();

  constructor(private time = 1_800_000_000_000) {}

  now = () => this.time;

  schedule: Schedule = (task, delayMs) => {
    const timer = { at: this.time + delayMs, task };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  /** Fires the timers that fall due, without waiting for their work. */
  tick(ms: number) {
    this.time += ms;
    for (const timer of [...this.timers]) {
      if (timer.at <= this.time && this.timers.delete(timer)) timer.task();
    }
  }

  async advance(ms: number) {
    this.tick(ms);
    await settle();
  }

  dropTimers() {
    this.timers.clear();
  }
}
