import { cutToNoteLimit, exceedsNoteLimit } from '@/counting/domain/noteLimit';
import { expect, test } from 'vitest';

function paste(before: string, start: number, end: number, pasted: string) {
  const { text, caret } = cutToNoteLimit(
    before,
    before.slice(0, start) + pasted + before.slice(end),
    { start, end },
  );
  const kept = pasted.slice(0, caret - start);
  // Not toBe: a failure would print megabytes.
  expect(text === before.slice(0, start) + kept + before.slice(end)).toBe(true);
  return kept;
}

test('the limit is 500,000 characters and 2,000,000 units, and breaks are no characters', () => {
  expect(exceedsNoteLimit('가'.repeat(500_000))).toBe(false);
  expect(exceedsNoteLimit('가'.repeat(500_001))).toBe(true);
  expect(exceedsNoteLimit('가\n'.repeat(500_000))).toBe(false);
  expect(exceedsNoteLimit('👍🏽'.repeat(500_000))).toBe(false);
  expect(exceedsNoteLimit('\n'.repeat(2_000_001))).toBe(true);
});

test('cuts only the paste, and keeps the text after the caret', () => {
  expect(paste('head tail', 5, 5, '가'.repeat(600_000))).toHaveLength(499_991);
});

test('cuts between characters', () => {
  expect(paste('a'.repeat(499_998), 9, 9, '👨‍👩‍👧🇰🇷🇬🇧')).toBe('👨‍👩‍👧🇰🇷');
});

test('cuts at the limit in units when that comes first', () => {
  expect(paste('end', 0, 0, '👨‍👩‍👧'.repeat(300_000))).toHaveLength(249_999 * 8);
  expect(paste('', 0, 0, '🇰🇷'.repeat(600_000))).toHaveLength(2_000_000);
});

test('the replaced selection makes room, even where the paste resembles it', () => {
  expect(
    paste(`${'a'.repeat(499_996)}old.`, 499_996, 500_000, 'one more bold.'),
  ).toBe('one ');
});

test('a full note takes no more characters, but still takes a mark or a break', () => {
  const full = 'a'.repeat(500_000);
  expect(paste(full, 7, 7, 'b')).toBe('');
  expect(paste(full, 7, 7, '\u0301\nb')).toBe('\u0301\n');
});

test('a note that is already too long can be shortened, and loses nothing else', () => {
  expect(paste('a'.repeat(500_100), 10, 20, '')).toBe('');
});
