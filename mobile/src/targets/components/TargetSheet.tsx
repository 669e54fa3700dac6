import type { Target } from '@inktally/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import type { Tally } from '@/counting/types';
import { useCloseForm } from '../hooks/useCloseForm';
import { useRecentPresets } from '../hooks/useRecentPresets';
import { useTargetForm } from '../hooks/useTargetForm';
import { useTargetWords } from '../hooks/useTargetWords';
import { LimitFields } from './LimitFields';
import { PresetField } from './PresetField';
import { RuleFields } from './RuleFields';
import { TargetPreview } from './TargetPreview';

interface Props {
  tally: Tally;
  onChange: (target: Target | null) => void;
  /** Follows `onChange` for a preset that brings its own questions. */
  onAddHeadings: (lines: string[]) => void;
  onClose: () => void;
}

export function TargetSheet({
  tally,
  onChange,
  onAddHeadings,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const words = useTargetWords();
  const [, remember] = useRecentPresets();
  const { form, values, preset, fills, change, pickPreset } =
    useTargetForm(tally);
  const limit = useController({ control: form.control, name: 'limit' }).field;
  const { errors, isDirty } = form.formState;
  const close = useCloseForm(isDirty, t('targets.discardTarget'), onClose);
  const questions =
    tally.sections.length === 0 && preset?.id !== tally.target?.presetId
      ? preset?.questions
      : undefined;

  const apply = (target: Target | null): void => {
    onClose();
    onChange(target);
  };
  const submit = (): void =>
    void form.handleSubmit((target) => {
      apply(target);
      if (preset) remember(preset);
      if (!questions) return;
      onAddHeadings(
        Array.from({ length: questions.count }, (_, index) =>
          words.headingLine({ title: '', limit: questions.limit }, index),
        ),
      );
    })();

  return (
    <Sheet
      title={t('targets.title')}
      onClose={close}
      footer={
        <>
          <TargetPreview tally={tally} values={values} />
          <View className="flex-row gap-2.5">
            {tally.target && (
              <Button
                kind="danger"
                label={t('targets.remove')}
                spokenLabel={t('targets.removeTarget')}
                onPress={() => apply(null)}
              />
            )}
            <Button
              label={t('targets.set')}
              onPress={submit}
              className="flex-1"
            />
          </View>
        </>
      }
    >
      <PresetField preset={preset} onPick={pickPreset} />
      {questions && (
        <Notice
          message={t('targets.addsQuestions', {
            questions: questions.count,
            limit: words.limit(questions.limit, values.unit),
          })}
        />
      )}
      <LimitFields
        key={fills}
        value={values.limit}
        errors={errors.limit}
        onChange={limit.onChange}
        onSubmit={submit}
      />
      <RuleFields values={values} onChange={change} />
    </Sheet>
  );
}
