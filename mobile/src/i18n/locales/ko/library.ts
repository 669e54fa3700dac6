import type { Korean } from '../../types';
import type { library as english } from '../en/library';

export const library: Korean<typeof english> = {};
