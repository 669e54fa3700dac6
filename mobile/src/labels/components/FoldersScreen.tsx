import type { ReactNode } from 'react';
import { NamedLabelsPage } from './NamedLabelsPage';

export function FoldersScreen({ onBack }: { onBack: () => void }): ReactNode {
  return (
    <NamedLabelsPage kind="folders" icon="folder-outline" onBack={onBack} />
  );
}
