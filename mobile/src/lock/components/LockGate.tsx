import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Coverable } from '@/components/overlay/Coverable';
import { LockContext, useAppLock } from '../hooks/useAppLock';
import { LockScreen } from './LockScreen';

/** Covers the app while it is locked. The screens stay mounted, so a draft survives. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const lock = useAppLock();
  const locked = useStore(lock.state, (state) => state.locked);
  return (
    <LockContext value={lock}>
      <Coverable covered={locked}>{children}</Coverable>
      {locked && <LockScreen lock={lock} />}
    </LockContext>
  );
}
