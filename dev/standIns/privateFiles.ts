import type { PrivateFiles } from '@/device/types';

export const privateFiles = {} as PrivateFiles;
