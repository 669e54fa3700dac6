import type { Korean } from '../../types';
import type { sharing as english } from '../en/sharing';

export const sharing: Korean<typeof english> = {
  title: '내보내기 및 공유',
  empty: '아직 내보낼 내용이 없어요',
  emptyHint: '글을 쓰고 나면 여기에서 복사하거나 저장, 공유할 수 있어요.',
  copy: '클립보드에 복사',
  saveTxt: '.txt 파일로 저장',
  saveMd: '.md 파일로 저장',
  share: '다른 앱으로 공유',
  sharesAsFile: '글이 길어서 .txt 파일로 보내요.',
  saved: '파일을 저장했어요',
  refused: {
    save: '파일을 저장하지 못했어요',
    share: '공유하지 못했어요',
  },
  fileRefused: '파일을 내보내지 못했어요',
  refusedHint:
    '기기에서 허용하지 않았거나 저장 공간이 부족해요. 다시 시도하거나, 내용을 복사해서 붙여 넣어 보세요.',
  copyInstead: '대신 복사하기',
  holds_other: '메모 {{count, number}}개를 담았어요.',
  leftOut_other: '읽을 수 없는 항목 {{count, number}}개는 담지 못했어요.',
  saveFile: '폴더에 저장',
  shareFile: '공유',
  pickerRefused: '기기에서 파일 선택 창을 열지 못했어요.',
  notesUnread: '메모를 읽지 못했어요. 앱을 다시 연 뒤 시도해 주세요.',

  textFiles: '텍스트 파일',
  textFilesHint:
    '텍스트 파일은 어느 앱에서나 열리지만 색상, 태그, 목표는 담기지 않아요.',
  import: '텍스트 파일 가져오기',
  importHint: '.txt, .md 파일을 각각 메모로 만들어요',
  importing: '가져오는 중…',
  imported_other: '메모 {{count, number}}개를 가져왔어요',
  noneImported: '가져온 메모가 없어요',
  notImported_other: '가져오지 못한 파일 {{count, number}}개',
  causes: {
    wrongType: '.txt나 .md 파일이 아니에요.',
    notUtf8:
      'UTF-8 텍스트가 아니에요. 인코딩을 UTF-8로 바꿔 다시 저장해 주세요.',
    zeroBytes:
      '널 문자가 들어 있어요. UTF-16이거나 텍스트가 아닌 파일이니 UTF-8 텍스트로 다시 저장해 주세요.',
    empty: '내용이 없는 파일이에요.',
    tooLong: '메모 하나의 한도인 {{limit, number}}자를 넘어요.',
    unreadable: '파일을 읽지 못했어요. 클라우드에 있다면 먼저 내려받아 주세요.',
    diskFull: '기기의 저장 공간이 부족해요.',
    other: '기기에 저장하지 못했어요. 다시 시도해 주세요.',
  },
  exportAll: '모든 메모 내보내기',
  exportAllHint: '메모별 .txt 파일을 zip 하나로 묶어요',
  zipping: '메모를 묶는 중…',
  zipReady: 'zip 파일이 준비됐어요',
  zipFailed: '메모를 내보내지 못했어요',
  zipTooMany:
    'zip 파일에는 메모를 {{limit, number}}개까지 담을 수 있어요. 대신 백업을 만들어 주세요.',
  noNotes: '먼저 메모를 쓰거나 가져와 보세요.',
};
