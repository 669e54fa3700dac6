import { sectionAt } from '@/counting/domain/sections';
import type { Progress, ProgressStatus, Tally } from '@/counting/types';

const ORDER: readonly ProgressStatus[] = ['short', 'within', 'near', 'over'];

export interface Crossing {
  /** `fits` is the way back from over the limit. */
  threshold: 'minimum' | 'near' | 'over' | 'fits';
  progress: Progress;
}

function crossing(
  before?: Progress | null,
  after?: Progress | null,
): Crossing | null {
  if (!before || !after || before.status === after.status) return null;
  if (before.min !== after.min || before.max !== after.max) return null;
  const at = (threshold: Crossing['threshold']): Crossing => ({
    threshold,
    progress: after,
  });
  if (after.status === 'over') return at('over');
  if (before.status === 'over') return at('fits');
  if (ORDER.indexOf(after.status) < ORDER.indexOf(before.status)) return null;
  return at(before.status === 'short' ? 'minimum' : 'near');
}

/** The threshold that an edit crossed, of the note's target or else of the caret's question. */
export function findCrossing(
  before: Tally,
  after: Tally,
  caret: number,
): Crossing | null {
  const ofNote = crossing(before.progress, after.progress);
  if (ofNote || before.sections.length !== after.sections.length) return ofNote;
  const section = sectionAt(after.sections, caret);
  return (
    section &&
    crossing(
      before.sections[after.sections.indexOf(section)].progress,
      section.progress,
    )
  );
}
