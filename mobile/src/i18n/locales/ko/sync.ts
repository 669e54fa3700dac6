import type { Korean } from '../../types';
import type { sync as english } from '../en/sync';

export const sync: Korean<typeof english> = {};
