import { lightFormat } from 'date-fns/lightFormat';
import sanitize from 'sanitize-filename';
import { utf8Bytes } from '@/counting/domain/bytes';
import { sliceChars, snapToChar } from '@/counting/domain/characters';
import { firstLine } from '@/counting/domain/title';

const NAME_CHARS = 40;
/** Of a name's 255 bytes, the rest is for a number and an extension. */
const NAME_BYTES = 240;
/** DEL, controls that can disguise an extension by reversing it, and halves of an emoji. */
const HIDDEN = /[\u007f\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu;
/** A leading dot would hide the file. */
const LEADING = /^[\s.]+/;

/** As much of `text` as every file system takes for a name. It may be empty. */
export function safeName(text: string): string {
  const visible = text.replace(HIDDEN, '').replace(/\t/g, ' ').normalize();
  let name = sliceChars(sanitize(visible).replace(LEADING, ''), NAME_CHARS);
  while (utf8Bytes(name) > NAME_BYTES) {
    name = name.slice(0, snapToChar(name, name.length - 1));
  }
  // Cutting can lay bare a final dot, or a name that Windows reserves.
  return sanitize(name.trimEnd());
}

/** A note's file name, less the extension. */
export function exportName(body: string, time: number): string {
  return (
    safeName(firstLine(body)) || `note-${lightFormat(time, 'yyyyMMdd-HHmm')}`
  );
}
