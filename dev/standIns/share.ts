import type { ShareDialog } from '@/device/types';

export const share = {} as ShareDialog;
