import type { Korean } from '../../types';
import type { backup as english } from '../en/backup';

export const backup: Korean<typeof english> = {
  title: '백업 및 복원',
  onDevice_other: '이 기기의 메모 {{count, number}}개',
  group: '백업',
  groupHint:
    '백업 파일은 암호화되지 않아 파일만 있으면 누구나 읽을 수 있어요. 이 기기가 아닌 안전한 곳에 보관해 주세요.',

  create: '백업 만들기',
  createHint: '메모, 폴더, 태그, 색상, 설정을 담아요',
  creating: '백업을 만드는 중…',
  ready: '백업이 준비됐어요',
  createFailed: '백업을 만들지 못했어요',
  tooMuch:
    '메모가 백업 한도인 {{limit}}MB를 넘어요. 대신 zip 파일로 내보내 주세요.',

  restore: '복원하기',
  restoreHint: '백업 파일을 골라 내용을 확인해요',
  checking: '백업을 확인하는 중…',
  unread: '파일을 열지 못했어요',
  unreadHint: '클라우드에 있는 파일이라면 내려받은 뒤 다시 시도해 주세요.',
  invalid: '올바른 백업 파일이 아니에요',
  untouched: '이 기기의 내용은 바뀌지 않았어요.',
  faults: {
    tooLarge: '파일이 백업 한도인 {{limit}}MB보다 커요.',
    empty: '내용이 없는 파일이에요.',
    notUtf8: 'UTF-8 텍스트가 아니에요. 백업은 UTF-8로 저장된 .json 파일이에요.',
    notJson:
      'JSON 파일이 아니에요. ‘백업 만들기’로 만든 .json 파일을 골라 주세요.',
    broken:
      '파일이 중간에 잘렸거나 손상되어 끝까지 읽을 수 없어요. 직접 고친 파일이라면 쉼표와 따옴표를 확인해 주세요.',
    foreign:
      'JSON 파일이지만 메모 백업은 아니에요. 다른 앱의 파일일 수 있어요.',
    newer:
      '더 새로운 Inktally에서 만든 백업이에요(형식 버전 {{version}}). 앱을 업데이트한 뒤 복원해 주세요.',
    missingField: '{{place}}에 ‘{{field}}’ 항목이 없어요.',
    wrongField: '{{place}}의 ‘{{field}}’ 값이 올바르지 않아요.',
    wrongItem: '{{place}}의 형식이 올바르지 않아요.',
    tooLong: '{{place}}의 길이가 {{limit, number}}자를 넘어요.',
    repeatedId: '{{place}}의 ‘id’가 앞의 항목과 겹쳐요.',
  },
  places: {
    file: '파일',
    notes: '{{number, number}}번째 메모',
    folders: '{{number, number}}번째 폴더',
    tags: '{{number, number}}번째 태그',
    palette: '{{number, number}}번째 색상',
  },

  preview: '이 백업을 복원할까요?',
  notes_other: '메모 {{count, number}}개',
  folders_other: '폴더 {{count, number}}개',
  tags_other: '태그 {{count, number}}개',
  made: '{{time}} 백업',
  merge: '합치기',
  mergeHint:
    '아무것도 지우지 않고 백업의 메모를 더해요. 양쪽에 다 있는 메모는 더 최근 내용으로 맞춰요.',
  replace: '모두 바꾸기',
  replaceHint: '메모, 폴더, 태그, 색상, 설정을 모두 백업과 똑같이 바꿔요.',
  confirm: '메모를 모두 바꿀까요?',
  confirmHint:
    '이 기기의 {{here}} 대신 백업의 {{there}}만 남아요. 이 화면을 나가기 전까지는 되돌릴 수 있어요.',
  confirmSynced:
    '클라우드 동기화가 연결되어 있어 같은 계정의 모든 기기에 적용돼요.',

  restoring: '복원하는 중…',
  restored: '백업을 복원했어요',
  changes: {
    added: '{{notes}} 추가',
    updated: '{{notes}} 변경',
    removed: '{{notes}} 삭제',
    copied: '{{notes}}의 이전 내용을 충돌 사본으로 보관',
    unchanged: '{{notes}} 그대로 유지',
    restored: '설정 복원',
    failed: '백업의 설정은 저장하지 못함',
    none: '바뀐 메모 없음',
  },
  undoHint: '이 화면을 나가기 전까지는 되돌릴 수 있어요.',
  undo: '복원 되돌리기',
  undoing: '복원을 되돌리는 중…',
  undone: '복원을 되돌렸어요',
  restoreFailed: '백업을 복원하지 못했어요',
  undoFailed: '복원을 되돌리지 못했어요',
  nothingLost: '사라진 메모는 없어요.',
};
