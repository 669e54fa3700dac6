import type { LabelKind } from '@/notes/types';

/** The labels that are only a name. */
export type NamedKind = Exclude<LabelKind, 'palette'>;

export interface NamedLabel {
  id: string;
  name: string;
}

/** A place within a box, each coordinate from 0 to 1. */
export interface Point {
  x: number;
  y: number;
}
