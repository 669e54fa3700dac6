import type { ShareDialog } from '../types';

export const share = {} as ShareDialog;
