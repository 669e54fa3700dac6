import { useLayoutEffect, useState } from 'react';
import type { Tally } from '@/counting/types';
import { analyse, NOTHING_YET } from '../domain/analyse';
import { runInSlices } from '../domain/runInSlices';
import type { Analysis } from '../types';

/** Whole before the first frame for most notes; a long one fills in. It never describes an earlier text. */
export function useAnalysis(tally: Tally): Analysis {
  const [latest, setLatest] = useState({ tally, analysis: NOTHING_YET });
  useLayoutEffect(
    () =>
      runInSlices(analyse(tally), (analysis) => setLatest({ tally, analysis })),
    [tally],
  );
  return latest.tally === tally ? latest.analysis : NOTHING_YET;
}
