import type { Korean } from '../../types';
import type { editor as english } from '../en/editor';

export const editor: Korean<typeof english> = {
  note: '메모',
  newNote: '새 메모',
  noteText: '메모 내용',
  placeholder:
    '글을 쓰거나 붙여 넣으세요.\n\n문항이 여러 개라면 문항마다 이렇게 시작해 보세요.\n# 지원 동기 (500자 이내)',
  loading: '메모를 여는 중…',
  deleted: {
    title: '삭제된 메모예요',
    hint: '목록에서 다른 메모를 고르거나 새 메모를 써 보세요.',
  },
  unreadable: {
    title: '메모를 열 수 없어요',
    hint: '저장된 내용은 그대로 두었어요. 백업이나 클라우드 동기화로 되살릴 수 있어요.',
  },
  counts: {
    charsWithSpaces: '공백 포함',
    charsNoSpaces: '공백 제외',
    words: '단어',
    lines: '줄',
  },
  selected: '선택: {{amounts}}',
  limit:
    '메모는 {{n, number}}자까지 쓸 수 있어요. 넘치는 부분은 넣지 않았어요.',
  crossed: {
    minimum: '최소 분량을 채웠어요. {{status}}',
    near: '제한에 가까워졌어요. {{status}}',
    over: '제한을 넘었어요. {{status}}',
    fits: '다시 제한 안으로 들어왔어요. {{status}}',
  },
  status: { saved: '저장됨', unsaved: '저장 안 됨', saving: '저장 중…' },
  askToSave: '변경 내용을 저장할까요?',
  askToSaveHint: '저장하지 않은 내용은 되살릴 수 없어요.',
  discard: '저장 안 함',
  notSaved: '메모를 저장하지 못했어요',
  deletedElsewhere:
    '다른 기기에서 삭제된 메모예요. 저장하면 지금 쓴 내용으로 되살아나요.',
  changedElsewhere:
    '쓰는 동안 다른 곳에서 이 메모가 바뀌었어요. 그 내용은 충돌 사본으로 남겨 두었어요.',
  compare: '비교하기',
  undo: '입력 취소',
  redo: '다시 입력',
  more: '더 보기',
  questionsHint: '문항마다 글자 수 제한을 따로 확인해요',
  historyHint: '예전 글을 살펴보고 되돌려요',
  tools: {
    color: '색상',
    folder: '폴더',
    tags: '태그',
    target: '목표',
    statistics: '통계',
    export: '내보내기 및 공유',
    copy: '전체 복사',
    hideKeyboard: '키보드 내리기',
  },
};
