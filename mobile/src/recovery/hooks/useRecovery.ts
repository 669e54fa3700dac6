import { createContext, use } from 'react';
import type { SafetyCopy } from '../domain/SafetyCopy';

export interface Recovery {
  copy: SafetyCopy;
  /** Shows an offer that was put off. */
  offerAgain: () => void;
}

export const RecoveryContext = createContext<Recovery | null>(null);

export function useRecovery(): Recovery {
  const recovery = use(RecoveryContext);
  if (!recovery) throw new Error('useRecovery needs a RecoveryGate above it');
  return recovery;
}
