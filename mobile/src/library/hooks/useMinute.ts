import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;
const thisMinute = (): number => Math.floor(Date.now() / MINUTE_MS);

/** A value that changes each minute, so that "2 min ago" stays true. */
export function useMinute(): number {
  const [minute, setMinute] = useState(thisMinute);
  useEffect(() => {
    const tick = (): void => setMinute(thisMinute());
    const timer = setInterval(tick, MINUTE_MS);
    // Timers stop while the app is in the background.
    const waking = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, []);
  return minute;
}
