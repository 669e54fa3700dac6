import { useEffect, useRef, useState } from 'react';
import { succeeds } from '@/notes/domain/errors';
import type { Restoration } from '../types';

// A purge that fails is finished at the next start.
const settle = (restoration: Restoration | null): void =>
  void succeeds(() => restoration?.settle());

/**
 * Holds the restore that can still be undone. It becomes final, and the notes
 * that it removed are purged, when it is let go or the screen closes.
 */
export function useRestoration(): [
  Restoration | null,
  (next: Restoration | null) => void,
] {
  const [restoration, setRestoration] = useState<Restoration | null>(null);
  const open = useRef(false);

  useEffect(() => {
    open.current = true;
    return () => {
      open.current = false;
      settle(restoration);
    };
  }, [restoration]);

  return [
    restoration,
    (next) => (open.current ? setRestoration(next) : settle(next)),
  ];
}
