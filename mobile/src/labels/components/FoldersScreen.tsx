import type { ReactNode } from 'react';
import { TopBar } from '@/components/TopBar';

export function FoldersScreen({ onBack }: { onBack: () => void }): ReactNode {
  return <TopBar title="Inktally" onBack={onBack} />;
}
