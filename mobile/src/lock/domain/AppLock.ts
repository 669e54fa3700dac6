import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceGuard } from '@/device/types';

export type Verdict = Awaited<ReturnType<DeviceGuard['authenticate']>>;

export interface LockState {
  locked: boolean;
  /** The last attempt to unlock was cancelled or failed. */
  refused: boolean;
}

/**
 * When the app locks and when it asks. The system's prompt itself takes the app
 * off the screen and back, and that return must not bring another prompt.
 */
export class AppLock {
  readonly state: StoreApi<LockState>;
  private asking: Promise<Verdict> | undefined;
  private askOnReturn: boolean;

  constructor(
    private readonly guard: DeviceGuard,
    locked: boolean,
  ) {
    this.state = createStore<LockState>(() => ({ locked, refused: false }));
    this.askOnReturn = locked;
  }

  left(): void {
    if (this.asking) return this.state.setState({ locked: true });
    this.askOnReturn = true;
    this.state.setState({ locked: true, refused: false });
  }

  returned(prompt: string): void {
    if (this.askOnReturn) void this.ask(prompt);
  }

  /** Unlocks if the writer passes, and on a device that has no passcode to ask for. */
  ask(prompt: string): Promise<Verdict> {
    this.askOnReturn = false;
    this.asking ??= this.guard
      .authenticate(prompt)
      .catch((): Verdict => 'refused')
      .then((verdict) => {
        this.asking = undefined;
        const refused = verdict === 'refused';
        this.state.setState(({ locked }) => ({
          locked: locked && refused,
          refused,
        }));
        return verdict;
      });
    return this.asking;
  }
}
