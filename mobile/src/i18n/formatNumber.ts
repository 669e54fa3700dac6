/**
 * A whole number with commas between thousands, as both languages write it.
 * It runs on each keystroke, where Hermes's Intl would call out to native code.
 */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}
