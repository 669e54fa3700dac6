import type { Korean } from '../../types';
import type { notes as english } from '../en/notes';

export const notes: Korean<typeof english> = {};
