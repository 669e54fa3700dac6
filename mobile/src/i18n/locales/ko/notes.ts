import type { Korean } from '../../types';
import type { notes as english } from '../en/notes';

export const notes: Korean<typeof english> = {
  untitled: '제목 없음',
  conflictCopy: '(충돌 사본)',
  noFolder: '폴더 없음',
  failure: {
    diskFull:
      '기기의 저장 공간이 부족해요. 공간을 확보한 뒤 다시 시도해 주세요.',
    other: '기기의 저장소가 응답하지 않아요. 다시 시도해 주세요.',
  },
  colors: {
    red: '빨강',
    orange: '주황',
    yellow: '노랑',
    green: '초록',
    teal: '청록',
    blue: '파랑',
    purple: '보라',
    grey: '회색',
  },
};
