import { expect, test } from 'vitest';
import { PRESETS } from '@/counting/domain/presets';
import { tallyText } from '@/counting/domain/tally';
import { isSameRule } from '@/counting/domain/units';
import { analyse, COMPARED_RULES } from '@/statistics/domain/analyse';

const analysed = (text, target = null) =>
  [...analyse(tallyText(text, target))].at(-1);
const offer = (kind, ...note) =>
  analysed(...note).findings.find((finding) => finding.kind === kind).offer;

test("every preset's way of counting is compared", () => {
  const missing = PRESETS.filter(
    ({ target }) =>
      !COMPARED_RULES.some(({ rule }) => isSameRule(rule, target)),
  );
  expect(missing.map(({ target }) => target.unit)).toEqual(['words']);
});

test('one text under each rule', () => {
  expect(analysed('가 나\n다😀')).toEqual({
    counts: [5, 7, 5, 12, 15, 10, 6, 6, 9, 1],
    findings: [
      { kind: 'lineBreaks', places: 1, offer: null },
      { kind: 'emoji', places: 1, offer: null },
    ],
    sheets: 1,
    sentences: 2,
    readingSeconds: 1,
  });
});

test("a saving is what comes off the note's own count", () => {
  const bytes = { value: 90, unit: 'koreanBytes', breakCost: 2 };
  const text = '# 가\n하나\n\n둘\n\n# 나\n셋';
  expect(offer('blankLines', text)).toEqual({
    text: '# 가\n하나\n둘\n# 나\n셋',
    saves: 0,
    savesElsewhere: 2,
  });
  expect(offer('blankLines', text, bytes).saves).toBe(4);
  expect(offer('blankLines', text, { ...bytes, scope: 'sections' }).saves).toBe(
    2,
  );
});
