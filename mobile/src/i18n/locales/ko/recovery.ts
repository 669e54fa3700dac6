import type { Korean } from '../../types';
import type { recovery as english } from '../en/recovery';

export const recovery: Korean<typeof english> = {
  title: '메모를 복구할까요?',
  lostNotes_other:
    '기기 저장소에서 메모 {{count, number}}개가 사라졌어요. 안전 사본에는 색상, 폴더, 태그와 함께 그대로 남아 있어요.',
  lostLabels_other:
    '기기 저장소에서 폴더·태그·색상 {{count, number}}개를 읽지 못했어요. 안전 사본에는 그대로 남아 있어요.',
  andMore: '외 {{count, number}}개',
  unreadable_other: '안전 사본의 파일 {{count, number}}개는 읽지 못했어요.',
  bringBack: '복구하기',
  working: '메모를 복구하는 중',
  done: '메모를 복구했어요',
  failed:
    '복구를 마치지 못했어요. 남은 메모는 안전 사본에 그대로 있어요. {{cause}}',
  notNow: '나중에',
  putOff: '설정에서 언제든 복구할 수 있어요.',
  giveUp: '영구 삭제',
  giveUpTitle: '복구하지 않고 삭제할까요?',
  giveUpWarning:
    '안전 사본에만 남아 있는 내용일 수 있고, 삭제하면 되돌릴 수 없어요. 목록에 있는 메모에는 영향이 없어요.',
  row: '사라진 메모 복구',
  rowDetail: '안전 사본에 보관 중이에요',
  behind: '안전 사본이 최신 상태가 아니에요',
};
