import { useCallback, useRef, useState } from 'react';

export interface JobStep {
  label: string;
  fraction: number;
}

/** Work that awaits this lets the screen draw its progress. */
type Report = (done: number, total: number) => Promise<void>;
type Track = <T>(
  label: string,
  work: (report: Report) => Promise<T>,
) => Promise<T>;

export interface Job {
  /** The long work in hand, for a `JobProgress`. */
  step: JobStep | null;
  /** Runs `job`, unless one is running. It passes its long parts through `track`. */
  run: <T>(job: (track: Track) => Promise<T>) => Promise<T | undefined>;
}

const DRAW_EVERY_MS = 100;

/** One job at a time, so that a double tap opens one picker. */
export function useJob(): Job {
  const [step, setStep] = useState<JobStep | null>(null);
  const running = useRef(false);

  const run = useCallback<Job['run']>(async (job) => {
    const track: Track = async (label, work) => {
      let drawnAt = -Infinity;
      const report: Report = async (done, total) => {
        if (performance.now() - drawnAt < DRAW_EVERY_MS) return;
        drawnAt = performance.now();
        setStep({ label, fraction: done / Math.max(total, 1) });
        await new Promise((resolve) => setTimeout(resolve));
      };
      try {
        await report(0, 1);
        return await work(report);
      } finally {
        setStep(null);
      }
    };

    if (running.current) return undefined;
    running.current = true;
    try {
      return await job(track);
    } finally {
      running.current = false;
    }
  }, []);

  return { step, run };
}
