import type { DifferenceKind } from '@/counting/domain/differences';

export interface CleanUpOffer {
  /** The note after the clean-up. */
  text: string;
  /** Off the count that the note is held to. */
  saves: number;
  /** Off a job site's count, which charges for all that a clean-up removes. */
  savesElsewhere: number;
}

export interface Finding {
  kind: DifferenceKind;
  places: number;
  offer: CleanUpOffer | null;
}

/** What is known of a text so far: a long one is worked through in steps. */
export interface Analysis {
  /** In the order of `COMPARED_RULES`. */
  counts: readonly number[];
  findings?: readonly Finding[];
  sheets?: number;
  sentences?: number;
  readingSeconds?: number;
}
