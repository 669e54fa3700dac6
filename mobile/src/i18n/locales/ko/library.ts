import type { Korean } from '../../types';
import type { library as english } from '../en/library';

export const library: Korean<typeof english> = {
  tagline: '글자 수 세기 메모',
  newNote: '새 메모',
  empty: '아직 메모가 없어요. +를 눌러 써 보세요.',
  emptyHint: '쓰는 동안 글자, 단어, 줄 수를 바로 세어 드려요.',
};
