import type { Korean } from '../../types';
import type { sharing as english } from '../en/sharing';

export const sharing: Korean<typeof english> = {};
