import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Segments } from '@/components/Segments';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import type { Section } from '@/counting/types';
import {
  nextQuestionForm,
  QUESTION_UNITS,
  questionFormSchema,
  SPACES_CHOICES,
} from '../domain/questionForm';
import { useCloseForm } from '../hooks/useCloseForm';
import { useTargetWords } from '../hooks/useTargetWords';
import { Labelled } from './Labelled';
import { LimitFields } from './LimitFields';

interface Props {
  /** The questions that the note has already. */
  sections: readonly Section[];
  onAdd: (line: string) => void;
  onClose: () => void;
}

/** Writes a question's heading for the writer. */
export function QuestionSheet({ sections, onAdd, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useTargetWords();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(questionFormSchema),
    defaultValues: nextQuestionForm(sections.at(-1)?.limit ?? null),
  });
  const title = useController({ control, name: 'title' }).field;
  const limit = useController({ control, name: 'limit' }).field;
  const unit = useController({ control, name: 'unit' }).field;
  const spaces = useController({ control, name: 'spaces' }).field;
  const draft = questionFormSchema.safeParse(useWatch({ control })).data;
  const close = useCloseForm(
    formState.isDirty,
    t('targets.discardQuestion'),
    onClose,
  );
  const submit = (): void =>
    void handleSubmit((heading) =>
      onAdd(words.headingLine(heading, sections.length)),
    )();

  return (
    <Sheet
      title={t('targets.addQuestion')}
      onClose={close}
      footer={<Button label={t('targets.add')} onPress={submit} />}
    >
      <TextField
        label={t('targets.question')}
        placeholder={t('targets.numbered', { n: sections.length + 1 })}
        onChangeText={title.onChange}
      />
      <Labelled label={t('targets.limit')} hint={t('targets.noLimitHint')}>
        <LimitFields
          value={limit.value}
          errors={formState.errors.limit}
          onChange={limit.onChange}
          onSubmit={submit}
        />
      </Labelled>
      <Labelled label={t('targets.unit')}>
        <Segments
          label={t('targets.unit')}
          choices={QUESTION_UNITS.map((value) => ({
            value,
            label: t(`targets.nouns.${value}`),
          }))}
          value={unit.value}
          onChange={unit.onChange}
        />
      </Labelled>
      {unit.value !== 'words' && (
        <Labelled label={t('targets.spaces')}>
          <Segments
            label={t('targets.spaces')}
            choices={SPACES_CHOICES.map((value) => ({
              value,
              label: t(`targets.spacesChoices.${value}`),
            }))}
            value={spaces.value}
            onChange={spaces.onChange}
          />
        </Labelled>
      )}
      {draft && (
        <Notice
          title={t('targets.headingPreview')}
          message={words.headingLine(draft, sections.length)}
        />
      )}
    </Sheet>
  );
}
