import type { PrivateFiles } from '../types';

export const privateFiles = {} as PrivateFiles;
