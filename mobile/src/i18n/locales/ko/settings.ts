import type { Korean } from '../../types';
import type { settings as english } from '../en/settings';

export const settings: Korean<typeof english> = {
  title: '설정',
  saveFailed: '설정을 저장하지 못했어요. 저장 공간을 확인해 주세요.',
  writing: '글쓰기',
  countMode: '글자 수 기준',
  countModeHint: '글을 쓸 때 굵게 표시되고, 메모 목록에도 이 기준으로 보여요.',
  withSpaces: '공백 포함',
  noSpaces: '공백 제외',
  autoSave: '자동 저장',
  autoSaveHint:
    '켜 두면 뒤로 가거나 다른 앱으로 넘어갈 때도 저장해요. 끄면 저장 버튼을 눌러야 해요.',
  autoSaveOff: '끔',
  autoSaveEvery: '{{seconds}}초마다',
  appearance: '화면',
  theme: '테마',
  themes: { system: '시스템', light: '라이트', dark: '다크' },
  fontSize: '글자 크기',
  points: '{{size}}pt',
  lineSpacing: '줄 간격',
  specimen: '한 글자도 놓치지 않아요.\nEvery character counts.',
  language: '언어',
  languages: { system: '기기 설정에 맞춤', en: 'English', ko: '한국어' },
  organise: '정리',
  palette: '색상',
  colours: '{{amount}}가지',
  folders: '폴더',
  tags: '태그',
  data: '내 데이터',
  storage: '저장 위치',
  storages: { local: '이 기기에만', cloud: '기기와 클라우드' },
  backup: '백업 및 복원',
  privacy:
    'Inktally에는 광고도, 사용 기록 수집도 없어요. 클라우드 동기화를 켜지 않으면 메모를 어디에도 보내지 않아요.',
};
