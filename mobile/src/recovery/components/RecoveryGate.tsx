import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/device/useServices';
import { useHistory } from '@/history/hooks/useHistory';
import { scheduleWhileActive } from '@/history/scheduleWhileActive';
import { useNotesStore } from '@/notes/hooks/useNotesStore';
import { SafetyCopy } from '../domain/SafetyCopy';
import { RecoveryContext, type Recovery } from '../hooks/useRecovery';
import { RecoverySheet } from './RecoverySheet';

/** Keeps the safety copy, and offers what the store has lost. The screens never wait for it. */
export function RecoveryGate({ children }: { children: ReactNode }): ReactNode {
  const store = useNotesStore();
  const history = useHistory();
  const services = useServices();
  const [putOff, setPutOff] = useState(false);
  const [recovery] = useState<Recovery>(() => ({
    copy: new SafetyCopy(store, history, services, scheduleWhileActive),
    offerAgain: () => setPutOff(false),
  }));
  const loss = useStore(recovery.copy.state, (state) => state.loss);
  useEffect(() => recovery.copy.attach(), [recovery]);

  return (
    <RecoveryContext value={recovery}>
      {children}
      {loss && !putOff && (
        <RecoverySheet loss={loss} onPutOff={() => setPutOff(true)} />
      )}
    </RecoveryContext>
  );
}
