import { useEffect, useState } from 'react';

export type Loaded<T> =
  | { phase: 'loading' }
  | { phase: 'failed'; retry: () => void }
  | { phase: 'ready'; value: T };

/** Runs `load`, which must keep its identity between renders. */
export function useLoaded<T>(load: () => Promise<T>): Loaded<T> {
  const [loaded, setLoaded] = useState<Loaded<T>>({ phase: 'loading' });
  useEffect(() => {
    let wanted = true;
    function attempt(): void {
      load().then(
        (value) => wanted && setLoaded({ phase: 'ready', value }),
        () => wanted && setLoaded({ phase: 'failed', retry }),
      );
    }
    function retry(): void {
      setLoaded({ phase: 'loading' });
      attempt();
    }
    attempt();
    return () => {
      wanted = false;
    };
  }, [load]);
  return loaded;
}
