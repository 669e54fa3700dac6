import type { Korean } from '../../types';
import type { editor as english } from '../en/editor';

export const editor: Korean<typeof english> = {
  noteText: '메모 내용',
  placeholder: '글을 쓰거나 붙여 넣으세요',
  newNote: '새 메모',
  counts: {
    charsWithSpaces: '공백 포함',
    charsNoSpaces: '공백 제외',
    words: '단어',
    lines: '줄',
  },
};
