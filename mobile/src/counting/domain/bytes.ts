import { splitsPair } from './codePoints';

/** As EUC-KR forms count: ASCII 1, every other UTF-16 unit 2. */
export function koreanBytes(text: string): number {
  let bytes = text.length;
  for (let at = 0; at < text.length; at++) {
    if (text.charCodeAt(at) > 0x7f) bytes++;
  }
  return bytes;
}

export function utf8Bytes(text: string): number {
  let bytes = text.length;
  for (let at = 0; at < text.length; at++) {
    const unit = text.charCodeAt(at);
    if (unit <= 0x7f || (unit >= 0xdc00 && splitsPair(text, at))) continue;
    bytes += unit <= 0x7ff ? 1 : 2;
  }
  return bytes;
}
