import type { Korean } from '../../types';
import type { statistics as english } from '../en/statistics';

export const statistics: Korean<typeof english> = {};
