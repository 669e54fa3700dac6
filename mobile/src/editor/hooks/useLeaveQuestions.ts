import { useTranslation } from 'react-i18next';
import { ask } from '@/components/dialog/ask';
import { useCopy } from '@/components/useCopy';
import { useNoteWords } from '@/notes/hooks/useNoteWords';
import type { Draft } from '../domain/Draft';
import type { LeaveQuestions } from '../domain/leave';

export function useLeaveQuestions(draft: Draft): LeaveQuestions {
  const { t } = useTranslation();
  const words = useNoteWords();
  const copy = useCopy();
  const discard = {
    value: 'discard',
    label: t('editor.discard'),
    kind: 'danger',
  } as const;

  const failed: LeaveQuestions['failed'] = async (error) => {
    const answer = await ask({
      title: t('editor.notSaved'),
      message: words.failure(error),
      answers: [
        { value: 'save', label: t('common.retry') },
        { value: 'copy', label: t('common.copy'), kind: 'secondary' },
        discard,
      ],
    });
    if (answer !== 'copy') return answer;
    await copy(draft.text.value);
    return failed(error);
  };

  return {
    failed,
    unsaved: () =>
      ask({
        title: t('editor.askToSave'),
        message: t('editor.askToSaveHint'),
        answers: [{ value: 'save', label: t('common.save') }, discard],
      }),
  };
}
