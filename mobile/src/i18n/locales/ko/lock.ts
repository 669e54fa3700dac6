import type { Korean } from '../../types';
import type { lock as english } from '../en/lock';

export const lock: Korean<typeof english> = {};
