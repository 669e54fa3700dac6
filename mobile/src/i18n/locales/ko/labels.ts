import type { Korean } from '../../types';
import type { labels as english } from '../en/labels';

export const labels: Korean<typeof english> = {};
