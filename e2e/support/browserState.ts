export function readClipboard(page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

/** `AppState` reports 'hidden' as `background` and 'visible' as `active`. */
export function setPageVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

export function denyShareRequests(page) {
  return page.evaluate(() => {
    navigator.share = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
}
