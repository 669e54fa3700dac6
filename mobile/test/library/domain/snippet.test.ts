import { expect, test } from 'vitest';
import { SearchIndex } from '@/library/domain/search/SearchIndex';
import { parseQuery } from '@/library/domain/search/terms';
import { snippetOf } from '@/library/domain/snippet';

const snippet = (body, query = '') =>
  snippetOf({ id: 'a', body }, parseQuery(query), new SearchIndex());

test('without a query it is the text after the title, on one line', () => {
  expect(snippet('\n Title\r\n\r\nOne\n\ttwo ')).toBe('One two');
  expect(snippet('Only a title')).toBe('');
  expect(snippet('word '.repeat(1000))).toBe('');
});

test('it is cut between characters', () => {
  expect(snippet(`Title\na${'👨‍👩‍👧'.repeat(100)}`)).toMatch(/^a(👨‍👩‍👧)+$/u);
});

test('it starts a few whole words before the first match', () => {
  const body = `Title\n${'filler '.repeat(70_000)}the yearly budget is due, a budget`;
  expect(snippet(body, 'budget')).toBe(
    '…filler the yearly budget is due, a budget',
  );
});

test('it starts with the line when the match is near its start', () => {
  expect(snippet('Title\nfirst\nOur budget', 'budget')).toBe('Our budget');
});

test('it passes over a match that the title shows', () => {
  expect(snippet('Budget\nintro\nthe budget', 'budget')).toBe('the budget');
  expect(snippet('Budget\nintro', 'budget')).toBe('intro');
});

test('it shows a match that a long title would hide', () => {
  expect(
    snippet('A first line that runs on for a while about the budget', 'budget'),
  ).toBe('…a while about the budget');
});
