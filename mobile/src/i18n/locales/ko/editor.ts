import type { Korean } from '../../types';
import type { editor as english } from '../en/editor';

export const editor: Korean<typeof english> = {};
