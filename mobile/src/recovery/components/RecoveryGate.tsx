import type { ReactNode } from 'react';

export function RecoveryGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
