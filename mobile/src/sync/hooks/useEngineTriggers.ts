import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/device/useServices';
import type { SyncEngine } from '../domain/status';

/** Runs the engine, which watches edits itself, and wakes it when it may succeed. */
export function useEngineTriggers(engine: SyncEngine): void {
  const { connectivity } = useServices();
  useEffect(() => {
    // Storage that does not answer is reported by the notes list.
    const start = (): void => void engine.start().catch(() => undefined);
    const wake = (): void =>
      engine.status.getState().phase === 'starting'
        ? start()
        : void engine.syncNow();

    start();
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') wake();
    });
    const stopListening = connectivity.subscribe((online) => {
      if (online) wake();
    });
    return () => {
      foreground.remove();
      stopListening();
      engine.stop();
    };
  }, [engine, connectivity]);
}
