import type { Documents } from '../types';

export const documents = {} as Documents;
