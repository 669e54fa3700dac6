import type { HeadingLimit, HeadingUnit } from '../types';

interface Bound {
  side: 'min' | 'max';
  /** Added to the number: "under 300" allows 299. */
  shift?: number;
  before?: RegExp;
  after?: RegExp;
}

interface Amount {
  value: number;
  /** `other` for a number of paragraphs, examples and the like. */
  unit: HeadingUnit | 'other' | null;
  bound?: Bound;
  /** What follows it, less its unit and bound. */
  rest: string;
}

const UNITS: [HeadingUnit, RegExp][] = [
  ['bytes', /^(?:bytes?\b|바이트)/],
  ['words', /^(?:words?\b|단어|어절)/],
  [
    'chars',
    /^(?:char(?:acter)?s?\b|글?자(?![가-힣])|글?자(?=이[내하상]|내|미만|까지|부터|에서|정도|안팎|분량|초과|제한|로|수))/,
  ],
];

/** In order of precedence: "no less than" holds "less than". */
const BOUNDS: Bound[] = [
  {
    side: 'min',
    before:
      /(?:최소한?|\bat least|\bmin(?:imum)?|\bnot? (?:less|fewer) than|≥|>=)(?: of| length)?[ .:]*$/,
    after: /^(?:이상|부터|\+|min(?:imum)?\b|or more|at least)/,
  },
  {
    side: 'max',
    before:
      /(?:최대한?|제한|\bat most|\bup to|\bwithin|\bmax(?:imum)?|\blimit|\bnot? more than|\bexceed|≤|<=)(?: of| length)?[ .:]*$/,
    after:
      /^(?:이내|이하|내외?|안팎|정도|분량|까지|제한|초과 ?(?:불가|금지)|max(?:imum)?\b|limit|or (?:less|fewer)|at most)/,
  },
  {
    side: 'max',
    shift: -1,
    before: /\b(?:under|(?:less|fewer) than) $/,
    after: /^미만/,
  },
  { side: 'min', shift: 1, before: /\b(?:over|more than) $/ },
];

const NUMBER = /((?:\d(?:[,.](?=\d{3})|\.(?=\d)|[만천백])?)+)/;
const SCALES: Record<string, number | undefined> = {
  만: 10_000,
  천: 1000,
  백: 100,
};
const RANGE_SIGN = /^(?:[-‐–—−~∼〜]|to|and|에서)$/;
const SPACES = '(?:공백|띄어쓰기|빈칸)[은는을를]? ?';
const WITHOUT_SPACES = new RegExp(
  `${SPACES}(?:제외|[미불]포함|없이|포함 ?(?:안|하지))|\\b(?:without|no|excl(?:uding|\\.)?|not (?:including|counting)) spaces|spaces (?:excluded|not (?:included|counted))`,
);
const WITH_SPACES = new RegExp(
  `${SPACES}포함|\\b(?:with|incl(?:uding|\\.)?|counting) spaces|spaces included`,
);
/** All that may stand beside a number that nothing marks as a limit. */
const FILLER =
  /^(?:[ ,./:;~()[\]]|한글|국문|영문|기준|약|각|총|필수|선택|about|around|approx|each|required|optional)*$/;

/** "1.000" is a thousand; "1.5천" and "1천500" are fifteen hundred. */
function toNumber(written: string): number {
  const terms: string[] =
    written.replace(/[,.](?=\d{3})/g, '').match(/[\d.]+\D?/g) ?? [];
  return terms.reduce(
    (sum, term) => sum + parseFloat(term) * (SCALES[term.slice(-1)] ?? 1),
    0,
  );
}

/** Takes a unit off the front of a text. */
function takeUnit(text: string): [HeadingUnit | null, string] {
  const rest = text.replace(/^ ?-?(?=[a-z])|^ /, '');
  const found = UNITS.find(([, pattern]) => pattern.test(rest));
  return found
    ? [found[0], rest.replace(found[1], '').trimStart()]
    : [null, rest];
}

/** Each number with the words around it. `parts` alternates words and numbers. */
function readAmounts(parts: string[]): Amount[] {
  const amounts: Amount[] = [];
  let before = parts[0];
  for (let at = 1; at < parts.length; at += 2) {
    const [unit, after] = takeUnit(parts[at + 1]);
    const leading = BOUNDS.find((bound) => bound.before?.test(before));
    const trailing = leading
      ? undefined
      : BOUNDS.find((bound) => bound.after?.test(after));
    const rest = trailing?.after ? after.replace(trailing.after, '') : after;
    const word = /^[a-z가-힣][^,]*/.exec(after)?.[0];
    const countsOtherThings =
      !unit &&
      word &&
      !BOUNDS.some(
        (bound) => bound.after?.test(word) || bound.before?.test(word),
      );
    const amount: Amount = {
      value: toNumber(parts[at]),
      unit: countsOtherThings ? 'other' : unit,
      bound: leading ?? trailing,
      rest,
    };
    if (at > 1 && RANGE_SIGN.test(before.trim())) {
      amount.bound ??= { side: 'max' };
      Object.assign(amounts[amounts.length - 1], {
        unit: amount.unit,
        bound: { side: 'min' },
      });
    }
    amounts.push(amount);
    before = rest;
  }
  return amounts;
}

/** Reads what a form writes in brackets, such as `500자 이상 1000자 이내` or `max. 650 words`. */
export function parseLimit(written: string): HeadingLimit | null {
  const text = written
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s【】〔〕]+/g, ' ');
  const spaces = WITHOUT_SPACES.test(text)
    ? false
    : WITH_SPACES.test(text) || null;
  const parts = text.split(NUMBER);
  // The first unit after a number, or else one that stands alone, as in "word limit: 500".
  const named = [...parts.slice(1), ...text.split(/[ ([]/)].find(
    (part) => takeUnit(part)[0],
  );
  const [unit] = takeUnit(named ?? '');
  if (!unit) return null;

  const amounts = readAmounts(parts);
  const limit: HeadingLimit = { min: null, max: null, unit, spaces };
  let isMarked = spaces !== null;
  for (const { value, unit: own, bound } of amounts) {
    const allowed = value + (bound?.shift ?? 0);
    if (
      (own ? own === unit : bound) &&
      Number.isSafeInteger(allowed) &&
      allowed > 0
    ) {
      limit[bound?.side ?? 'max'] ??= allowed;
      if (bound) isMarked = true;
    }
  }

  const { min, max } = limit;
  if (min === null && max === null) return null;
  if (
    !isMarked &&
    !FILLER.test(parts[0] + amounts.map(({ rest }) => rest).join(''))
  )
    return null;
  return min !== null && max !== null && min > max
    ? { ...limit, min: max, max: min }
    : limit;
}
