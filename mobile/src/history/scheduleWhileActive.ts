import { AppState } from 'react-native';
import type { Schedule } from '@/notes/domain/schedule';

/**
 * A timer that fires early when the app leaves the screen, where Android stops
 * timers and either system may end the app.
 */
export const scheduleWhileActive: Schedule = (task, delayMs) => {
  let pending = true;
  const timer = setTimeout(run, delayMs);
  const watch = AppState.addEventListener('change', run);
  const { currentState } = AppState;
  if (currentState === 'background' || currentState === 'inactive') {
    void Promise.resolve().then(run);
  }

  function cancel(): void {
    pending = false;
    clearTimeout(timer);
    watch.remove();
  }

  function run(): void {
    if (!pending) return;
    cancel();
    task();
  }

  return cancel;
};
