import type { Korean } from '../../types';
import type { conflicts as english } from '../en/conflicts';

export const conflicts: Korean<typeof english> = {
  compare: '원본과 비교',
  notice:
    '충돌 사본이에요. 메모가 두 곳에서 수정되어 양쪽 내용을 모두 남겼어요.',
  title: '충돌 해결',
  intro:
    '메모가 두 곳에서 수정됐어요. 남길 내용을 고르거나, 둘 다 각각의 메모로 남겨 주세요.',
  original: '원본',
  copy: '충돌 사본',
  onlyInOriginal: '원본에만 있음',
  onlyInCopy: '사본에만 있음',
  same: '지금은 두 내용이 같아요.',
  originalGone: '원본이 이 기기에 없어서 비교할 수 없어요.',
  settled: '이미 해결된 충돌이에요.',
  wait: '잠시만 기다려 주세요…',
  keepAsNote: '일반 메모로 남기기',
  keep: { original: '원본 남기기', copy: '사본 남기기', both: '둘 다 남기기' },
  kept: {
    original: '원본을 남기고 사본을 삭제했어요',
    copy: '메모를 사본의 내용으로 바꿨어요',
    both: '사본을 별도의 메모로 남겼어요',
  },
  failed: '충돌을 해결하지 못했어요',
  undoFailed: '되돌리지 못했어요. {{cause}}',
  tooLate: '사본이 이미 삭제됐어요.',
};
