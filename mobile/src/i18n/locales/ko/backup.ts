import type { Korean } from '../../types';
import type { backup as english } from '../en/backup';

export const backup: Korean<typeof english> = {};
