import {
  appendHeading,
  parseHeading,
  writeHeading,
} from '@/counting/domain/heading';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HEADING_CASES } from '../support/cases';
import { SEEDED } from './arbitraries';

test.each(HEADING_CASES)('reads $line', ({ line, limit }) => {
  expect(parseHeading(line).limit).toEqual(limit);
});

test.each([
  ['(500자)', null, 500, 'chars', null],
  ['(500 자 이하)', null, 500, 'chars', null],
  ['(500자이내)', null, 500, 'chars', null],
  ['(500글자 내외)', null, 500, 'chars', null],
  ['(500자 분량)', null, 500, 'chars', null],
  ['(500자 초과 불가)', null, 500, 'chars', null],
  ['(around 500 words)', null, 500, 'words', null],
  ['(500자 미만)', null, 499, 'chars', null],
  ['(500자 이상)', 500, null, 'chars', null],
  ['(500~1,000자)', 500, 1000, 'chars', null],
  ['(500자 ~ 1000자 이내)', 500, 1000, 'chars', null],
  ['(500자 이상 ~ 1000자 미만)', 500, 999, 'chars', null],
  ['(최소 200자 이상, 최대 1,000자 입력가능)', 200, 1000, 'chars', null],
  ['(2천자 이내)', null, 2000, 'chars', null],
  ['(1천500자 이내)', null, 1500, 'chars', null],
  ['(글자 수 제한: 800)', null, 800, 'chars', null],
  ['(700자 이내, 영문 작성 시 1400자)', null, 700, 'chars', null],
  ['(사례 2가지, 800자 이내로 작성)', null, 800, 'chars', null],
  ['(최대 3개, 각 300자 이내)', null, 300, 'chars', null],
  ['(2~3문장, 200자 이내)', null, 200, 'chars', null],
  ['(1,000자 / 2,000byte)', null, 1000, 'chars', null],
  ['(공백 포함 1,000자 이내)', null, 1000, 'chars', true],
  ['(1000자, 공백제외)', null, 1000, 'chars', false],
  ['(띄어쓰기 미포함 600자)', null, 600, 'chars', false],
  ['(1000자 이내) (공백 포함)', null, 1000, 'chars', true],
  ['(공백 제외) (1000자 이내)', null, 1000, 'chars', false],
  ['[1000자 이내(공백 포함)]', null, 1000, 'chars', true],
  ['（５００자 이내）', null, 500, 'chars', null],
  ['【500자】', null, 500, 'chars', null],
  ['(2,000 Bytes 이내, 공백 제외)', null, 2000, 'bytes', false],
  ['(1500바이트)  ', null, 1500, 'bytes', null],
  ['(max. 500 words)', null, 500, 'words', null],
  ['(500 words max)', null, 500, 'words', null],
  ['(500-word limit)', null, 500, 'words', null],
  ['(Word limit: 500)', null, 500, 'words', null],
  ['(300 words or fewer).', null, 300, 'words', null],
  ['(no more than 300 words)', null, 300, 'words', null],
  ['(no less than 300 words)', 300, null, 'words', null],
  ['(under 300 words)', null, 299, 'words', null],
  ['(300+ words)', 300, null, 'words', null],
  ['(250–650 words)', 250, 650, 'words', null],
  ['(between 250 and 650 words)', 250, 650, 'words', null],
  ['(min 100 max 300 words)', 100, 300, 'words', null],
  ['(100 words min 300 words max)', 100, 300, 'words', null],
  ['(2-3 paragraphs, up to 300 words)', null, 300, 'words', null],
  ['(4,000 characters including spaces)', null, 4000, 'chars', true],
  ['(4000 chars, not including spaces)', null, 4000, 'chars', false],
])('reads the limit %s', (written, min, max, unit, spaces) => {
  expect(parseHeading(`# 1. Q (필수) ${written}`)).toEqual({
    title: '1. Q (필수)',
    limit: { min, max, unit, spaces },
  });
});

test.each([
  '회의록 (6자 회담)',
  '참고 (2026 자료)',
  '동의 (제3자)',
  'Me (3 words that describe me)',
  'Essay (500 words) draft',
  'Nothing (0자)',
  'Open (500자',
  '지원 동기 (공백 포함)',
])('finds no limit in %s', (title) => {
  expect(parseHeading(`# ${title}`)).toEqual({ title, limit: null });
});

test('writes headings as forms do', () => {
  const limit = { min: 500, max: 1000, unit: 'chars', spaces: false } as const;
  expect(writeHeading({ title: '지원 동기', limit }, 'ko')).toBe(
    '# 지원 동기 (500자 이상 1000자 이내, 공백 제외)',
  );
  expect(
    writeHeading(
      {
        title: ' Two\nlines ',
        limit: { ...limit, unit: 'words', spaces: null },
      },
      'en',
    ),
  ).toBe('# Two lines (500-1000 words)');
});

test('reads back every heading that it writes', () => {
  const amount = fc.integer({ min: 1, max: 100_000 });
  const bounds = fc
    .tuple(amount, amount)
    .chain(([a, b]) =>
      fc.constantFrom(
        { min: null, max: a },
        { min: a, max: null },
        { min: Math.min(a, b), max: Math.max(a, b) },
      ),
    );
  fc.assert(
    fc.property(
      fc.constantFrom(
        '',
        'Why us?',
        'Review (2026)',
        '지원 동기 (10자)',
        'Open (',
      ),
      bounds,
      fc.constantFrom('chars', 'bytes', 'words'),
      fc.constantFrom(null, true, false),
      fc.constantFrom('en', 'ko'),
      (title, range, unit, spaces, language) => {
        const heading = { title, limit: { ...range, unit, spaces } };
        expect(parseHeading(writeHeading(heading, language))).toEqual(heading);
      },
    ),
    SEEDED,
  );
});

test.each([
  ['', '# Q\n'],
  [' ', ' \n# Q\n'],
  ['a', 'a\n\n# Q\n'],
  ['a\n', 'a\n\n# Q\n'],
  ['a\n\n ', 'a\n\n \n# Q\n'],
  ['a\n\n\n', 'a\n\n\n# Q\n'],
])('appends a heading to %j', (body, appended) => {
  expect(appendHeading(body, '# Q')).toBe(appended);
});
