import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { markTerms } from '@/library/domain/search/markTerms';
import { SearchIndex } from '@/library/domain/search/SearchIndex';
import { parseQuery } from '@/library/domain/search/terms';

function search(bodies, query, index = new SearchIndex()) {
  const found = [];
  const notes = bodies.map((body, id) => ({ id: String(id), body }));
  Array.from(index.search(notes, parseQuery(query), found));
  return found.map(({ body }) => body);
}

function expectMarks(query, body, marked) {
  const { marks } = markTerms(body, parseQuery(query));
  expect(marks.map(({ start, end }) => body.slice(start, end))).toEqual(marked);
  expect(search([body], query)).toHaveLength(marked.length > 0 ? 1 : 0);
}

const nfd = (text) => text.normalize('NFD');

describe('Korean', () => {
  test.each([
    ['소개', '자기소개서를 쓴다', ['소개']],
    ['한글', nfd('한글 메모'), [nfd('한글')]],
    [nfd('한글'), '한글 메모', ['한글']],
    ['(주)', '㈜한글', ['㈜']],
  ])('%s is found inside %s', expectMarks);

  test.each([
    ['ㅈㅅㅅ', 'LG 자소서 2026', ['자소서']],
    ['자ㅅ서', '자소서 조소서', ['자소서']],
    ['ㅋㅋ', '웃겨 ㅋㅋㅠㅠ', ['ㅋㅋ']],
    ['ㄳ', '감사 ㄳ', ['감사', 'ㄳ']],
    ['ㄴ', '한', []],
    ['ㅅ', '쌀', []],
  ])('the initials %s in %s', expectMarks);

  test.each([
    ['하', '한글', ['한']],
    ['한ㄱ', '한글', ['한글']],
    ['갑', '가방 값 가위', ['가방', '값']],
    ['고', '과일 괴물 교실', ['과', '괴']],
    ['으', '의자 이사', ['의']],
    ['닭', '달걀 닭 다리', ['달걀', '닭']],
    ['한ㄱㆍ', '한국', ['한국']],
    ['하 ', '한글', []],
    ['하글', '한글', []],
  ])('%j, as it is being composed, in %s', expectMarks);
});

test.each([
  ['creme', 'Crème brûlée', ['Crème']],
  ['CAFÉ', nfd('un café'), [nfd('café')]],
  ['strasse', '… Straße', ['Straße']],
  ['istanbul', 'İİ İSTANBUL', ['İSTANBUL']],
  ['οδοσ', 'ΟΔΌΣ', ['ΟΔΌΣ']],
  ['lodz', 'Łódź', ['Łódź']],
  ['hi', 'Ｈｉ 𝐇𝐢', ['Ｈｉ', '𝐇𝐢']],
  ['don’t', "don't", ["don't"]],
  ['❤', 'I ❤️ it', ['❤️']],
  ['👍', 'ok 👍🏽', ['👍🏽']],
])('case, accents and form do not matter: %s in %s', expectMarks);

test.each([
  ['c++', 'Learn C++ (fast)', ['C++']],
  ['a.c', 'abc', []],
  ['.가', '나가', []],
  ['[\\^$(|*?{가', 'x[\\^$(|*?{간', ['[\\^$(|*?{간']],
  ['constructor', 'a constructor', ['constructor']],
])('the query is plain text: %s in %s', expectMarks);

test('every term must match, in any order', () => {
  expect(search(['red fox', 'fox\nis red', 'red'], ' fox  red ')).toEqual([
    'red fox',
    'fox\nis red',
  ]);
});

test('matches that overlap or touch are marked as one', () => {
  expectMarks('abc bcd e', 'abcde abc', ['abcde', 'abc']);
});

test('a word is found at any place in a long note', () => {
  for (let at = 1990; at < 2010; at++) {
    const body = `${'…'.repeat(at)} nee${nfd('dlé')} ${'y '.repeat(2000)}`;
    expect(
      new SearchIndex().firstMatch({ id: 'a', body }, parseQuery('needle'), 0),
    ).toEqual({ start: at + 1, end: at + 8 });
  }
});

test('what was searched before never changes a result', () => {
  const text = (maxLength) =>
    fc.string({ unit: fc.constantFrom(...'가각갃고과사ㄱㅅㄳab '), maxLength });
  const key = fc.tuple(fc.nat(2), text(1));
  fc.assert(
    fc.property(
      fc.array(text(6), { minLength: 20 }),
      fc.array(key, { minLength: 20 }),
      (bodies, keys) => {
        const index = new SearchIndex();
        let query = '';
        for (const [erased, typed] of keys) {
          query = query.slice(0, query.length - erased) + typed;
          expect(search(bodies, query, index)).toEqual(search(bodies, query));
        }
      },
    ),
    { seed: 3, numRuns: 300 },
  );
});
