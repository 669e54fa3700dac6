import type { Documents } from '@/device/types';

export const documents = {} as Documents;
