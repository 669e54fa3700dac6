import { button, expect } from './app';
import { setPageVisibility } from './browserState';

// The dev entry's `DeviceGuard` authenticates through `window.confirm`.

export function getLockSwitch(page) {
  return page.getByRole('switch', { name: 'App lock' });
}

/** Starts and ends on the note list. */
export async function enableAppLock(page) {
  await button(page, 'Settings').click();
  page.once('dialog', (dialog) => dialog.accept());
  await getLockSwitch(page).click();
  await expect(getLockSwitch(page)).toBeChecked();
  await button(page, 'Back').click();
}

/** Resumes the app from the background and fails the authentication prompt. */
export async function resumeWithoutAuthenticating(page) {
  page.once('dialog', (dialog) => dialog.dismiss());
  await setPageVisibility(page, 'hidden');
  await setPageVisibility(page, 'visible');
  await expect(page.getByText('They were not unlocked')).toBeVisible();
}
