import type { DeviceGuard } from '@/device/types';

/** Set this in localStorage to try a device that has no passcode. */
const NO_PASSCODE = 'inktally-no-passcode';

const hasPasscode = async (): Promise<boolean> =>
  localStorage.getItem(NO_PASSCODE) === null;

/** The browser's confirm box plays the system's prompt. There is no app switcher. */
export const guard: DeviceGuard = {
  hasPasscode,
  async authenticate(prompt) {
    if (!(await hasPasscode())) return 'noPasscode';
    // The box blocks painting, so the lock screen gets a moment to appear.
    await new Promise((resolve) => setTimeout(resolve, 100));
    return confirm(prompt) ? 'passed' : 'refused';
  },
  hideInSwitcher: async () => undefined,
};
