export function readClipboard(page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

/** Emits the AppState transitions `background`, then `active`. */
export async function suspendAndResumeApp(page) {
  for (const visibilityState of ['hidden', 'visible']) {
    await page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }
}

export function denyShareRequests(page) {
  return page.evaluate(() => {
    navigator.share = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
}
