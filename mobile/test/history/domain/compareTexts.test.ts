import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { compareTexts } from '@/history/domain/compareTexts';
import { foldSpans } from '@/history/domain/folding';

const MARKS = { same: ['', ''], removed: ['[', ']'], added: ['{', '}'] };
const marked = (spans) =>
  spans.map(({ kind, text }) => MARKS[kind].join(text)).join('');
const without = (spans, kind) =>
  spans.map((span) => (span.kind === kind ? '' : span.text)).join('');
const words = (count, tag = 'w') =>
  Array.from({ length: count }, (_, n) => tag + n).join(' ');

// A slow machine must not make the comparison give up.
beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test.each([
  ['We left at dawn', 'We left at noon', 'We left at [dawn]{noon}'],
  ['hello', 'hello world', 'hello{ world}'],
  ['내일은 우도에 간다', '내일은 성산에 간다', '내일은 [우도에]{성산에} 간다'],
  [
    'it was a very cold day here',
    'it was a rather warm day here',
    'it was a [very cold]{rather warm} day here',
  ],
  ['one\ntwo\nthree', 'one\nthree', 'one\n[two\n]three'],
  ['end.\nNext', 'end.\n\nNext', 'end.[\n]{\n\n}Next'],
  ['x', 'A whole essay', '[x]{A whole essay}'],
  [
    'apples and pears\n\nplums',
    'trains and buses\n\nferries',
    '[apples and pears\n\nplums]{trains and buses\n\nferries}',
  ],
  ['', '', ''],
])('%j against %j', (before, after, expected) => {
  expect(marked(compareTexts(before, after))).toBe(expected);
});

test('text without spaces is narrowed to whole characters', () => {
  const run = '字'.repeat(40);
  expect(marked(compareTexts(`${run}👍🏽${run}`, `${run}👍🏿${run}`))).toBe(
    `${run}[👍🏽]{👍🏿}${run}`,
  );
});

test('two edits far apart in one long line show as two', () => {
  const text = words(70_000);
  const spans = compareTexts(
    text,
    text.replace(' w9 ', ' nine ').replace(' w69000 ', ' '),
  );
  expect(
    marked(spans.filter(({ kind }) => kind !== 'same')).replace(/ /g, ''),
  ).toBe('[w9]{nine}[w69000]');
});

test('long unrelated texts show as one replacement', () => {
  const spans = compareTexts(`${words(70_000)}.`, words(70_000, 'v'));
  expect(spans.map(({ kind }) => kind)).toEqual(['removed', 'added']);
});

test('the spans always spell out both texts', () => {
  const text = fc
    .array(
      fc.constantFrom(
        'a',
        'b',
        ' ',
        '\n',
        '\r\n',
        '한',
        '👍🏽',
        '🇰🇷',
        'e\u0301',
        'x'.repeat(40),
      ),
      { maxLength: 40, size: 'max' },
    )
    .map((parts) => parts.join(''));
  fc.assert(
    fc.property(text, text, text, (shared, a, b) => {
      const spans = compareTexts(shared + a + shared, shared + b + shared);
      expect(without(spans, 'added')).toBe(shared + a + shared);
      expect(without(spans, 'removed')).toBe(shared + b + shared);
    }),
    { seed: 6, numRuns: 500 },
  );
});

test('a long comparison starts short, and opens out to every character', () => {
  const spans = Array.from({ length: 300 }, (_, n) => ({
    kind: ['same', 'removed', 'added'][n % 3],
    text: words(n * 10 + 1),
  }));
  const shown = ({ passages }) =>
    without(
      passages.flatMap((one) => one.spans),
      null,
    );

  const closed = foldSpans(spans, { pages: 1, folds: {} });
  expect(closed.hasMore).toBe(true);
  expect(shown(closed).length).toBeLessThan(10_000);

  const open = foldSpans(spans, { pages: 100, folds: spans.map(() => 4) });
  expect(open.hasMore).toBe(false);
  expect(shown(open)).toBe(without(spans, null));
});
