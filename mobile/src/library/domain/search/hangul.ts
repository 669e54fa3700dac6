// In Unicode's order, which numbers a syllable by its initial, vowel and final.
const INITIALS = [...'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ'];
// Each is spelt as the keys that type it.
const VOWELS =
  'ㅏ ㅐ ㅑ ㅒ ㅓ ㅔ ㅕ ㅖ ㅗ ㅗㅏ ㅗㅐ ㅗㅣ ㅛ ㅜ ㅜㅓ ㅜㅔ ㅜㅣ ㅠ ㅡ ㅡㅣ ㅣ'.split(
    ' ',
  );
const FINALS =
  ' ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'.split(
    ' ',
  );
/** The letters that keyboards make of two consonants typed in a row. */
const CLUSTERS = [...'ㄳㄵㄶㄺㄻㄼㄽㄾㄿㅀㅄ'];
const CLUSTER_KEYS = FINALS.filter((keys) => keys.length === 2);

const FIRST_SYLLABLE = 0xac00;
const PER_VOWEL = FINALS.length;
const PER_INITIAL = VOWELS.length * PER_VOWEL;

function syllable(number: number): string {
  return String.fromCharCode(FIRST_SYLLABLE + number);
}

function span(first: number, count: number): string {
  return `${syllable(first)}-${syllable(first + count - 1)}`;
}

/** For a lone consonant, a pattern of itself and the syllables that it starts. */
export function consonantPattern(letter: string): string | null {
  const initial = INITIALS.indexOf(letter);
  if (initial >= 0)
    return `[${letter}${span(initial * PER_INITIAL, PER_INITIAL)}]`;
  const cluster = CLUSTERS.indexOf(letter);
  if (cluster < 0) return null;
  return `(?:${letter}|${[...CLUSTER_KEYS[cluster]].map(consonantPattern).join('')})`;
}

/**
 * For a syllable, a pattern of all that more keys could turn it into: 고 may
 * become 곡 or 과, and 갑 may become 값 or 가방.
 */
export function composingPattern(letter: string): string | null {
  const number = letter.charCodeAt(0) - FIRST_SYLLABLE;
  if (number < 0 || number >= INITIALS.length * PER_INITIAL) return null;

  const final = FINALS[number % PER_VOWEL];
  const open = number - (number % PER_VOWEL);
  if (final === '') {
    const vowel = VOWELS[(open % PER_INITIAL) / PER_VOWEL];
    const vowels = VOWELS.filter((keys) => keys.startsWith(vowel));
    return `[${span(open, vowels.length * PER_VOWEL)}]`;
  }
  const ending = (keys: string): string =>
    syllable(open + FINALS.indexOf(keys));
  const grown = FINALS.filter((keys) => keys.startsWith(final)).map(ending);
  const split = `${ending(final.slice(0, -1))}${consonantPattern(final.slice(-1))}`;
  return `(?:[${grown.join('')}]|${split})`;
}
