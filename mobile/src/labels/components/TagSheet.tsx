import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { InkText } from '@/components/InkText';
import { Sheet } from '@/components/Sheet';
import { useCloseForm } from '@/targets/hooks/useCloseForm';
import { useTagPicker } from '../hooks/useTagPicker';
import { ChipGroup } from './ChipGroup';
import { NewNameField } from './NewNameField';

interface Props {
  value: readonly string[];
  onChange: (tagIds: string[]) => void;
  onClose: () => void;
}

export function TagSheet({ value, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { form, chosen, offered, add, remove } = useTagPicker(value, onChange);
  const close = useCloseForm(form.isDirty, t('labels.discardTitle'), onClose);

  async function finish(): Promise<void> {
    if (!form.isDirty || (await form.submit())) onClose();
  }

  return (
    <Sheet
      title={t('labels.tags.title')}
      onClose={close}
      footer={<Button label={t('common.done')} onPress={finish} />}
    >
      <NewNameField kind="tags" form={form} />
      <ChipGroup title={t('labels.tags.chosen')}>
        {chosen.map(({ id, name }) => (
          <Chip
            key={id}
            selected
            label={`#${name}`}
            spokenLabel={t('labels.tags.remove', { name })}
            trailingIcon="close"
            onPress={() => remove(id)}
          />
        ))}
      </ChipGroup>
      <ChipGroup title={t('labels.tags.offered')}>
        {offered.map(({ id, name }) => (
          <Chip
            key={id}
            label={`#${name}`}
            spokenLabel={t('labels.tags.add', { name })}
            onPress={() => add(id)}
          />
        ))}
      </ChipGroup>
      {chosen.length + offered.length === 0 && (
        <InkText variant="small" tone="muted">
          {t('labels.tags.emptyHint')}
        </InkText>
      )}
    </Sheet>
  );
}
