import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { DraftText } from '@/editor/domain/DraftText';
import { BURST_PAUSE_MS, UNDO_BUDGET_UNITS } from '@/editor/domain/UndoLog';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const PAUSE = Symbol('pause');
const open = (body = '') =>
  new DraftText(body, null, 'charsWithSpaces', () => {});

/** Feeds the texts that a field would report, one after another. */
function report(text: DraftText, ...reports) {
  for (const next of reports) {
    if (next === PAUSE) vi.advanceTimersByTime(BURST_PAUSE_MS + 1);
    else text.type(next);
  }
  return text;
}

function typeOn(text: DraftText, keys: string) {
  for (const key of keys) text.type(text.value + key);
  return text;
}

function undoAll(text: DraftText) {
  const seen = [];
  text.show();
  while (text.state.getState().canUndo) {
    text.undo();
    seen.push(text.value);
  }
  return seen;
}

describe('steps', () => {
  test('a pause ends a burst', () => {
    const text = report(open(), 'a', 'ab', PAUSE, 'abc', 'abcd');
    expect(undoAll(text)).toEqual(['ab', '']);
  });

  test('a new line ends a burst, and a long burst ends between words', () => {
    const line = 'The quick brown fox jumps over the lazy dog again';
    expect(undoAll(typeOn(open(), `Hi\n\n${line}`))).toEqual([
      'Hi\n\nThe quick brown fox jumps over the lazy ',
      'Hi\n\n',
      '',
    ]);
  });

  test('erasing what was just typed can be undone', () => {
    expect(undoAll(report(open(), 'a', 'ab', 'a', ''))).toEqual(['ab', '']);
  });

  test('typing elsewhere and pasting are steps of their own', () => {
    const pasted = 'p'.repeat(60);
    const text = report(
      open('one two'),
      'one two!',
      '¡one two!',
      `¡${pasted}one two!`,
    );
    expect(undoAll(text)).toEqual(['¡one two!', 'one two!', 'one two']);
  });

  test('typing after an undo forgets the redo and starts a new step', () => {
    const text = report(open(), 'a', 'ab', 'a');
    text.undo();
    text.type('abc');
    expect(text.state.getState().canRedo).toBe(false);
    expect(undoAll(text)).toEqual(['ab', '']);
  });

  test('the oldest steps go once the budget is spent', () => {
    const size = 400_000;
    const text = open('a'.repeat(size));
    for (const letter of 'bcdefghijklmn') text.replace(letter.repeat(size));
    expect(undoAll(text)).toHaveLength(UNDO_BUDGET_UNITS / (2 * size));
    expect(text.value).toBe('d'.repeat(size));
  });
});

describe('a Hangul syllable is never split', () => {
  test.each([
    ['slow typing', ['ㅎ', PAUSE, '하', PAUSE, '한'], ['']],
    [
      'a pause between syllables',
      ['ㅎ', '하', '한', PAUSE, '한ㄱ', '한그', PAUSE, '한글'],
      ['한', ''],
    ],
    [
      'a final consonant that moves on',
      ['ㅎ', '하', '한', PAUSE, '하나'],
      [''],
    ],
    [
      'a keyboard that deletes and then inserts',
      ['ㅎ', PAUSE, '', '하', PAUSE, '', '한'],
      [''],
    ],
    ['a 천지인 keypad', ['ㄱ', PAUSE, 'ㄱㆍ', PAUSE, '거'], ['']],
    [
      'erasing jamo by jamo',
      ['ㅎ', '하', '한', '하', PAUSE, 'ㅎ', PAUSE, ''],
      ['한', ''],
    ],
  ])('by %s', (_, reports, expected) => {
    expect(undoAll(report(open(), ...reports))).toEqual(expected);
  });

  test('when it is typed before its own twin', () => {
    const text = report(
      open('하하'),
      'ㅎ하하',
      PAUSE,
      '하하하',
      PAUSE,
      '한하하',
    );
    expect(undoAll(text)).toEqual(['하하']);
  });
});

describe('the caret', () => {
  const selection = (text: DraftText) =>
    text.state.getState().placement.selection;

  test('goes back to where the typing began, in repeated text too', () => {
    const text = open('aaaa');
    text.select({ start: 1, end: 1 });
    report(text, 'aaaaa', 'aaaaaa').undo();
    expect(selection(text)).toEqual({ start: 1, end: 1 });
    text.redo();
    expect(selection(text)).toEqual({ start: 3, end: 3 });
  });

  test('selects again what was typed over', () => {
    const text = open('x marks the spot');
    text.select({ start: 0, end: 16 });
    report(text, 'x', 'xy').undo();
    expect(text.value).toBe('x marks the spot');
    expect(selection(text)).toEqual({ start: 0, end: 16 });
  });
});

test('any edits, all undone, give the first text, and all redone, the last', () => {
  const piece = fc.string({
    unit: fc.constantFrom(
      'a',
      'b',
      ' ',
      '\n',
      '\r\n',
      'ㅎ',
      '하',
      '한',
      '👍🏽',
      '👎',
      '\u0301',
    ),
    maxLength: 4,
  });
  const action = fc.record({
    kind: fc.constantFrom(
      'type',
      'type',
      'type',
      'select',
      'far',
      'replace',
      'undo',
      'redo',
    ),
    at: fc.nat(60),
    length: fc.nat(3),
    inserted: piece,
    waitMs: fc.constantFrom(0, 0, 200, 2000),
  });
  fc.assert(
    fc.property(
      piece,
      fc.array(action, { maxLength: 60, size: 'max' }),
      (first, actions) => {
        const text = open(first);
        for (const { kind, at, length, inserted, waitMs } of actions) {
          vi.advanceTimersByTime(waitMs);
          const { value } = text;
          const end =
            kind === 'type'
              ? text.state.getState().selection.end
              : at % (value.length + 1);
          const start = Math.max(0, end - length);
          const next = value.slice(0, start) + inserted + value.slice(end);
          if (kind === 'select') text.select({ start, end });
          if (kind === 'undo' || kind === 'redo') text[kind]();
          else if (kind === 'replace') text.replace(next);
          else text.type(next);
        }
        const last = typeOn(text, '.').value;

        undoAll(text);
        expect(text.value).toBe(first);
        while (text.state.getState().canRedo) text.redo();
        expect(text.value).toBe(last);
      },
    ),
    { seed: 20270107, numRuns: 500 },
  );
});
