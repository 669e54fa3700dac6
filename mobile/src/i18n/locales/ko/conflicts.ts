import type { Korean } from '../../types';
import type { conflicts as english } from '../en/conflicts';

export const conflicts: Korean<typeof english> = {};
