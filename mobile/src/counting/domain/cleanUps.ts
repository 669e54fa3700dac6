import { pointAfter, pointBefore } from './codePoints';
import { alwaysPart } from './segmenter';
import { BREAK_UNITS, breakEnd, isBlank, lineStart } from './whitespace';

export const CLEAN_UP_KINDS = [
  'blankLines',
  'doubledSpaces',
  'trailingSpaces',
  'invisible',
  'decomposedHangul',
] as const;
export type CleanUpKind = (typeof CLEAN_UP_KINDS)[number];

/** Gives what a match at an offset becomes. */
type Fix = (match: string, at: number) => string;

const DIRECTION_MARKS = '\u200e\u200f\u202a-\u202e\u2066-\u2069';
const SHAPING_MARKS = '\u2060\u200b-\u200d';
const NEVER_NEEDED = '\u0000-\u0008\u000e-\u001f\u007f\u00ad\ufeff';
const RIGHT_TO_LEFT =
  /[\u05d0-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\ud802\ud803\ud83a\ud83b]/;
/** Arabic, Indic and South-East Asian scripts and their kin, which spell with joiners and zero-width spaces. */
const SHAPED_SCRIPT =
  /[\u0590-\u109f\u1700-\u1cff\ua800-\uabff\ufb1d-\ufdff\ufe70-\ufefc\ud802-\ud807\ud83a\ud83b]/;

function dropInvisible(text: string): Fix {
  const needless =
    NEVER_NEEDED + (RIGHT_TO_LEFT.test(text) ? '' : DIRECTION_MARKS);
  const inShapedScript = new RegExp(`[${needless}]`, 'g');
  const elsewhere = new RegExp(`[${needless}${SHAPING_MARKS}]`, 'g');
  return (run, at) => {
    const left = pointBefore(text, at);
    const right = pointAfter(text, at + run.length);
    if (SHAPED_SCRIPT.test(left + right))
      return run.replace(inShapedScript, '');
    const joinsEmoji = run.includes('\u200d') && !alwaysPart('\u200d', right);
    return joinsEmoji || !alwaysPart(left, right)
      ? run
      : run.replace(elsewhere, '');
  };
}

const CLEAN_UPS: Record<
  CleanUpKind,
  { pattern: RegExp; fixFor: (text: string) => Fix }
> = {
  blankLines: {
    pattern: new RegExp(`^\\s+|[${BREAK_UNITS}]\\s*`, 'g'),
    fixFor: (text) => (gap, at) => {
      const isLast = at + gap.length === text.length;
      const indent = isLast ? '' : gap.slice(lineStart(gap, gap.length));
      const firstBreak = gap.slice(0, breakEnd(gap, 0));
      return (at === 0 || isLast ? '' : firstBreak) + indent;
    },
  },
  // Between words only: indents and tabs are layout.
  doubledSpaces: {
    pattern: /[ \u00a0\u3000]{2,}/g,
    fixFor: (text) => (run, at) =>
      isBlank(text.charAt(at - 1)) || isBlank(text.charAt(at + run.length))
        ? run
        : run[0],
  },
  trailingSpaces: {
    pattern: new RegExp(`[^${BREAK_UNITS}]+`, 'g'),
    fixFor: () => (line) => line.trimEnd(),
  },
  invisible: {
    pattern: new RegExp(
      `[${NEVER_NEEDED}${DIRECTION_MARKS}${SHAPING_MARKS}]+`,
      'g',
    ),
    fixFor: dropInvisible,
  },
  // Normalising the whole text would also swap compatibility Hanja for others.
  decomposedHangul: {
    pattern:
      /[\u1100-\u1112][\u1161-\u1175][\u11a8-\u11c2]?|[가-힣][\u11a8-\u11c2]/g,
    fixFor: () => (jamo) => jamo.normalize('NFC'),
  },
};

/** The text after one clean-up, and in how many places it changed. */
export function cleanUp(
  text: string,
  kind: CleanUpKind,
): { text: string; places: number } {
  const { pattern, fixFor } = CLEAN_UPS[kind];
  let fix: Fix | undefined;
  let places = 0;
  const cleaned = text.replace(pattern, (match, at: number) => {
    fix ??= fixFor(text);
    const fixed = fix(match, at);
    if (fixed !== match) places++;
    return fixed;
  });
  return { text: cleaned, places };
}
