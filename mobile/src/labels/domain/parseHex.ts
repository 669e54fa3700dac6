/** `#RRGGBB` for six hex digits typed with or without the #, or else null. */
export function parseHex(typed: string): string | null {
  const digits = /^#?([0-9a-f]{6})$/i.exec(typed.normalize('NFKC').trim());
  return digits && `#${digits[1].toUpperCase()}`;
}
