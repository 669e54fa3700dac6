import type { Korean } from '../../types';
import type { common as english } from '../en/common';

export const common: Korean<typeof english> = {
  appName: 'Inktally',
  back: '뒤로',
  close: '닫기',
  cancel: '취소',
  done: '완료',
  save: '저장',
  delete: '삭제',
  undo: '실행 취소',
  retry: '다시 시도',
  copy: '복사',
  copied: '복사했어요',
  copyFailed: '복사하지 못했어요.',
  increase: '{{label}} 늘리기',
  decrease: '{{label}} 줄이기',
  justNow: '방금 전',
  minutesAgo: '{{count}}분 전',
  hoursAgo_other: '{{count}}시간 전',
  yesterday: '어제',
  noNoteOpen: '열린 메모가 없어요',
  noNoteOpenHint: '목록에서 메모를 고르거나 +를 눌러 새로 써 보세요.',
  crashTitle: '문제가 생겼어요',
  crashHint: '저장한 메모는 이 기기에 그대로 있어요.',
};
