import type { Korean } from '../../types';
import type { history as english } from '../en/history';

export const history: Korean<typeof english> = {};
