import { measure } from '@/counting/domain/measure';
import { sectionAt, sectionText } from '@/counting/domain/sections';
import { tallyText } from '@/counting/domain/tally';
import type { Target } from '@inktally/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { awkwardText, SEEDED } from './arbitraries';

const APPLICATION = [
  'LG 자소서',
  '# 지원 동기 (10자 이상 20자 이내)',
  '',
  '짧은 답',
  ' ',
  '# 성장 과정 (20자 이내)',
  '  들여쓴 첫 줄',
  '',
  '둘째 줄 ',
  '# 포부 (3자)',
  '너무 긴 답',
  '',
].join('\n');

test('each answer is counted and copied without its heading and the blank lines around it', () => {
  const { sections, sectionsTotal } = tallyText(APPLICATION, null);
  expect(
    sections.map((section) => [
      section.title,
      sectionText(APPLICATION, section),
      section.count,
      section.progress?.status,
    ]),
  ).toEqual([
    ['지원 동기', '짧은 답', 4, 'short'],
    ['성장 과정', '  들여쓴 첫 줄\n\n둘째 줄 ', 14, 'within'],
    ['포부', '너무 긴 답', 6, 'over'],
  ]);
  expect(sectionsTotal).toBe(24);
});

test.each(['#tag', '## Sub (5자)', ' # Indented', 'C# notes', '#'])(
  '%j opens no section',
  (line) => {
    expect(tallyText(line, null).sections).toEqual([]);
  },
);

test('the caret is in the section of the heading above it', () => {
  const { sections } = tallyText(APPLICATION, null);
  const second = APPLICATION.indexOf('# 성장');
  expect(
    [0, second - 1, second, APPLICATION.length].map(
      (caret) => sectionAt(sections, caret)?.title,
    ),
  ).toEqual([undefined, '지원 동기', '성장 과정', '포부']);
});

test('an empty answer lies where it would be typed', () => {
  const { sections } = tallyText('# a\n\n# b\n# c\n', null);
  expect(sections.map(({ start, end }) => [start, end])).toEqual([
    [4, 4],
    [8, 8],
    [13, 13],
  ]);
});

test.each<[Omit<Target, 'value'> | null, string, number]>([
  [null, '', 5],
  [null, '(9자)', 5],
  [null, '(9자, 공백 제외)', 4],
  [null, '(9 bytes)', 12],
  [null, '(9 bytes, 공백 제외)', 10],
  [null, '(9 words)', 3],
  [{ unit: 'utf16Units' }, '(9자)', 7],
  [{ unit: 'utf16Units', breakCost: 2 }, '(9자, 공백 포함)', 8],
  [{ unit: 'utf16Units' }, '(9자, 공백 제외)', 5],
  [{ unit: 'utf16UnitsNoSpaces' }, '(9자, 공백 포함)', 7],
  [{ unit: 'charsNoSpaces' }, '(9자)', 4],
  [{ unit: 'utf8Bytes' }, '', 15],
  [{ unit: 'utf8Bytes', breakCost: 2 }, '(9byte)', 16],
  [{ unit: 'koreanBytes' }, '(9자)', 7],
  [{ unit: 'words' }, '(9자)', 5],
  [{ unit: 'xWeight' }, '(280 characters)', 10],
])('under the rule %j, a heading with "%s" counts %i', (rule, limit, count) => {
  const { sections } = tallyText(
    `# Q ${limit}\n가 나\n다😀`,
    rule && { ...rule, value: 99 },
  );
  expect(sections[0].count).toBe(count);
});

test('a note without a target follows the count mode', () => {
  const { sections } = tallyText(
    '# A (9자)\n가 나\n# B (9자, 공백 포함)\n가 나',
    null,
    'charsNoSpaces',
  );
  expect(sections.map(({ count }) => count)).toEqual([2, 3]);
});

test('the sections of any text are those that a reading line by line finds', () => {
  fc.assert(
    fc.property(awkwardText(), (text) => {
      const answers = text
        .split(/^# .*/m)
        .slice(1)
        .map((below) => /^.*\S(?:[^]*\S)?.*$/m.exec(below)?.[0] ?? '');
      const { sections } = tallyText(text, { value: 9, unit: 'utf8Bytes' });
      expect(sections.map((section) => sectionText(text, section))).toEqual(
        answers,
      );
      sections.forEach(({ count, rule }, index) =>
        expect(count).toBe(measure(answers[index], rule)),
      );
    }),
    SEEDED,
  );
});
