import type { ReactNode } from 'react';
import { NamedLabelsPage } from './NamedLabelsPage';

export function TagsScreen({ onBack }: { onBack: () => void }): ReactNode {
  return (
    <NamedLabelsPage kind="tags" icon="pricetag-outline" onBack={onBack} />
  );
}
