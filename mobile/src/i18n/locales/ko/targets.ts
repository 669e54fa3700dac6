import type { Korean } from '../../types';
import type { targets as english } from '../en/targets';

export const targets: Korean<typeof english> = {};
