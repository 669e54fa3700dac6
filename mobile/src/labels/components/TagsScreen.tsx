import type { ReactNode } from 'react';
import { TopBar } from '@/components/TopBar';

export function TagsScreen({ onBack }: { onBack: () => void }): ReactNode {
  return <TopBar title="Inktally" onBack={onBack} />;
}
