import { MAX_NOTE_CHARS, MAX_NOTE_UNITS } from '@inktally/contract';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { DraftText } from '@/editor/domain/DraftText';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const open = (body) => new DraftText(body, null, 'charsWithSpaces', () => {});
const shownCount = (text: DraftText) =>
  text.state.getState().tally.counts.charsWithSpaces;

describe('recounting', () => {
  test('is at once up to 50,000 characters, however many units they take', () => {
    const text = open('👍🏽'.repeat(49_999));
    text.type(`${text.value}a`);
    expect(shownCount(text)).toBe(50_000);
  });

  test('waits for a pause of 100 ms above that', () => {
    const text = open('a'.repeat(50_001));
    text.type(`${text.value}b`);
    vi.advanceTimersByTime(99);
    text.type(`${text.value}c`);
    vi.advanceTimersByTime(99);
    expect(shownCount(text)).toBe(50_001);
    vi.advanceTimersByTime(1);
    expect(shownCount(text)).toBe(50_003);
  });

  test('is at once when a long note is cleared', () => {
    const text = open('a'.repeat(60_000));
    text.type('');
    expect(shownCount(text)).toBe(0);
  });
});

describe('the note limit', () => {
  const rest = 'a'.repeat(MAX_NOTE_CHARS - 3);

  test('cuts only the paste, between characters, as one undo step', () => {
    const text = open(`[${rest}`);
    text.select({ start: 1, end: 1 });
    text.type(`[👍🏽👍🏽👍🏽${rest}`);
    expect(text.value === `[👍🏽👍🏽${rest}`).toBe(true);
    const { cuts, placement } = text.state.getState();
    expect(cuts).toBe(1);
    expect(placement.selection).toEqual({ start: 9, end: 9 });
    text.undo();
    expect(text.value === `[${rest}`).toBe(true);
  });

  test('takes the last character that fits, and puts the field back after one more', () => {
    const text = open(rest);
    text.type(`${rest}xyz`);
    expect(text.state.getState().cuts).toBe(0);
    text.type(`${rest}xyz!`);
    expect(text.state.getState().placement.text.slice(-4)).toBe('axyz');
    expect(shownCount(text)).toBe(MAX_NOTE_CHARS);
  });

  test('bounds line breaks too', () => {
    const text = open('');
    text.type('\n'.repeat(MAX_NOTE_UNITS + 5));
    expect(text.value.length).toBe(MAX_NOTE_UNITS);
  });

  test('holds for an added question', () => {
    const text = open(rest);
    text.addHeadings(['# Essay']);
    expect(shownCount(text)).toBe(MAX_NOTE_CHARS);
  });

  test('takes nothing from a note that arrived too long', () => {
    const text = open(`${rest}0123456789`);
    text.select({ start: MAX_NOTE_CHARS + 7, end: MAX_NOTE_CHARS + 7 });
    text.type(`${rest}012345678`);
    expect(text.value.slice(-10)).toBe('a012345678');
    expect(text.state.getState().cuts).toBe(0);
  });

  test('spares the text between the caret and a drop elsewhere', () => {
    const text = open(`${rest}end`);
    text.select({ start: MAX_NOTE_CHARS, end: MAX_NOTE_CHARS });
    text.type(`dropped ${rest}end`);
    expect(text.value === `${rest}end`).toBe(true);
  });
});

test('a replacement keeps the caret by the same words, and leaves the focus alone', () => {
  const text = open('one   two three');
  text.select({ start: 9, end: 9 });
  text.replace('one two three');
  expect(text.state.getState().placement).toEqual({
    text: 'one two three',
    selection: { start: 7, end: 7 },
    focus: false,
  });
});
