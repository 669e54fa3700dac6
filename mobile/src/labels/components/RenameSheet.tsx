import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useNotesStore } from '@/notes/hooks/useNotesStore';
import { useCloseForm } from '@/targets/hooks/useCloseForm';
import { useDeleteLabel } from '../hooks/useDeleteLabel';
import { useNameForm } from '../hooks/useNameForm';
import type { NamedKind, NamedLabel } from '../types';

interface Props {
  kind: NamedKind;
  label: NamedLabel;
  onClose: () => void;
}

export function RenameSheet({ kind, label, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { renameFolder, renameTag } = useNotesStore();
  const rename = kind === 'folders' ? renameFolder : renameTag;
  const form = useNameForm(
    kind,
    (typed) => rename(label.id, typed).then(onClose),
    label.name,
  );
  const close = useCloseForm(form.isDirty, t('labels.discardTitle'), onClose);
  const remove = useDeleteLabel(kind, onClose);

  return (
    <Sheet title={t(`labels.${kind}.edit`)} onClose={close}>
      <TextField label={t(`labels.${kind}.name`)} {...form.field} />
      <View className="flex-row gap-2">
        <Button
          kind="danger"
          label={t('common.delete')}
          onPress={() => remove(label)}
          className="flex-1"
        />
        <Button
          label={t('common.save')}
          onPress={form.submit}
          className="flex-1"
        />
      </View>
    </Sheet>
  );
}
