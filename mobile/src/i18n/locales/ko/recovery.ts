import type { Korean } from '../../types';
import type { recovery as english } from '../en/recovery';

export const recovery: Korean<typeof english> = {};
