import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import type { Draft } from '../domain/Draft';

interface Props {
  draft: Draft;
  iconOnly: boolean;
}

export function SaveButton({ draft, iconOnly }: Props): ReactNode {
  const { t } = useTranslation();
  const disabled = useStore(draft.state, ({ status }) => status !== 'unsaved');
  const button = { label: t('common.save'), disabled, onPress: draft.save };
  return iconOnly ? (
    <IconButton icon="save-outline" tone="accent" {...button} />
  ) : (
    <Button compact {...button} />
  );
}
