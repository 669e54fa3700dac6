import {
  isEmojiPresentation,
  isExtendedPictographic,
} from 'unicode-segmenter/emoji';
import { splitChars } from './segmenter';

/** Runs of the units that emoji are made of; the segmenter and Unicode's data decide the rest. */
const CANDIDATES =
  /[#*\d]\ufe0f?\u20e3|[\u00a9\u00ae\u203c-\u2b55\u3030\u303d\u3297\u3299\ud83c-\ud83e][\ufe0f\u200d-\u200d\u00a9\u00ae\u203c-\u2b55\u3030\u303d\u3297\u3299\ud800-\udfff]*/g;

function isEmoji(char: string): boolean {
  const point = char.codePointAt(0) ?? 0;
  // A digit, © or ® is an emoji only with a selector or a keycap.
  if (point <= 0xff) return char[1] === '\ufe0f' || char[1] === '\u20e3';
  return isExtendedPictographic(point) || isEmojiPresentation(point);
}

/** Every emoji of a text, each sequence whole. */
export function findEmoji(text: string): string[] {
  return (text.match(CANDIDATES) ?? []).flatMap(splitChars).filter(isEmoji);
}
