import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { Page } from '@/components/Page';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useNotesState } from '@/notes/hooks/useNotesState';
import { useNotesStore } from '@/notes/hooks/useNotesStore';
import { useCloseForm } from '@/targets/hooks/useCloseForm';
import { useNameForm } from '../hooks/useNameForm';
import { useUses } from '../hooks/useUses';
import type { NamedKind, NamedLabel } from '../types';
import { NewNameField } from './NewNameField';
import { RenameSheet } from './RenameSheet';
import { WhenLoaded } from './WhenLoaded';

interface Props {
  kind: NamedKind;
  icon: IconName;
  onBack: () => void;
}

/** Adds, renames and deletes folders, or tags. */
export function NamedLabelsPage({ kind, icon, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const { createFolder, createTag } = useNotesStore();
  const labels: readonly NamedLabel[] = useNotesState((state) => state[kind]);
  const usesOf = useUses(kind);
  const form = useNameForm(kind, kind === 'folders' ? createFolder : createTag);
  const back = useCloseForm(form.isDirty, t('labels.discardTitle'), onBack);
  const [edited, setEdited] = useState<NamedLabel | null>(null);

  return (
    <Page
      title={t(`labels.${kind}.title`)}
      subtitle={t('settings.title')}
      onBack={back}
    >
      <WhenLoaded>
        <NewNameField kind={kind} form={form} />
        {labels.length === 0 ? (
          <EmptyState
            icon={icon}
            title={t(`labels.${kind}.empty`)}
            hint={t(`labels.${kind}.emptyHint`)}
          />
        ) : (
          <RowGroup footnote={t(`labels.${kind}.footnote`)}>
            {labels.map((label) => (
              <Row
                key={label.id}
                chevron
                icon={icon}
                label={label.name}
                value={t('labels.uses', { count: usesOf(label.id) })}
                onPress={() => setEdited(label)}
              />
            ))}
          </RowGroup>
        )}
      </WhenLoaded>
      {edited && (
        <RenameSheet
          kind={kind}
          label={edited}
          onClose={() => setEdited(null)}
        />
      )}
    </Page>
  );
}
