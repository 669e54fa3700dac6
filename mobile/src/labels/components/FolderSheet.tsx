import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { useNotesState } from '@/notes/hooks/useNotesState';
import { useNotesStore } from '@/notes/hooks/useNotesStore';
import { useCloseForm } from '@/targets/hooks/useCloseForm';
import { useNameForm } from '../hooks/useNameForm';
import { NewNameField } from './NewNameField';

interface Props {
  value: string | null;
  onChange: (folderId: string | null) => void;
  onClose: () => void;
}

export function FolderSheet({ value, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { createFolder } = useNotesStore();
  const folders = useNotesState((state) => state.folders);

  function pick(folderId: string | null): void {
    onChange(folderId);
    onClose();
  }
  const form = useNameForm('folders', async (typed) =>
    pick((await createFolder(typed)).id),
  );
  const close = useCloseForm(form.isDirty, t('labels.discardTitle'), onClose);

  return (
    <Sheet title={t('labels.folders.pick')} onClose={close}>
      <NewNameField kind="folders" form={form} />
      <RowGroup>
        <Row
          icon="file-tray-outline"
          tint="soft"
          label={t('notes.noFolder')}
          checked={value === null}
          onPress={() => pick(null)}
        />
        {folders.map(({ id, name }) => (
          <Row
            key={id}
            icon="folder-outline"
            label={name}
            checked={id === value}
            onPress={() => pick(id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
