import fc from 'fast-check';
import { collectGraphemes } from 'unicode-segmenter/grapheme';
import { describe, expect, test, vi } from 'vitest';
import { makeText, TEXT_KINDS } from '../../../bench/support/texts';
import { COUNT_CASES } from '../support/cases';
import { naiveCounts } from '../support/naiveCounts';
import { awkwardText, editedTexts, SEEDED } from './arbitraries';

async function load(intl: object) {
  vi.resetModules();
  vi.stubGlobal('Intl', intl);
  await import('@/counting/domain/engineSegmenter');
  vi.unstubAllGlobals();
  return {
    ...(await import('@/counting/domain/characters')),
    ...(await import('@/counting/domain/countText')),
    ...(await import('@/counting/domain/findEdit')),
    ...(await import('@/counting/domain/recount')),
    ...(await import('@/counting/domain/segmenter')),
  };
}

const builtIn = new Intl.Segmenter();
const PATHS = [
  {
    name: 'with Intl.Segmenter',
    app: await load(Intl),
    split: (text: string) =>
      Array.from(builtIn.segment(text), ({ segment }) => segment),
  },
  {
    name: 'without Intl.Segmenter',
    app: await load({}),
    split: collectGraphemes,
  },
];

describe.each(PATHS)('$name', ({ app, split }) => {
  const naive = (text: string) =>
    naiveCounts(text, (line) => split(line).length);

  test.each(COUNT_CASES)('counts $text', ({ text, counts }) => {
    expect(app.countText(text)).toEqual(counts);
  });

  test('counts and splits any text as the segmenter alone would', () => {
    const texts = fc.oneof(
      awkwardText(),
      fc.string({ unit: 'binary' }),
      fc.string({ unit: 'grapheme' }),
    );
    fc.assert(
      fc.property(texts, (text) => {
        expect(app.countText(text)).toEqual(naive(text));
        expect(app.splitChars(text)).toEqual(split(text));
      }),
      SEEDED,
    );
  });

  test('splits every three kinds of code point, after every kind of opening, as the segmenter does', () => {
    const kinds = Array.from(
      'a\r\n\0\u0301\u200c\u200d\u0903\u0600\u1100\u1161\u11a8가각क्😀🇰',
    );
    for (const opening of ['', '😀', 'क', 'क्']) {
      for (const pair of kinds.flatMap((first) =>
        kinds.map((second) => first + second),
      )) {
        const text = kinds.map((third) => opening + pair + third).join('\t');
        expect(app.splitChars(text)).toEqual(split(text));
      }
    }
  });

  test('takes no unit for plain that can join its neighbours', () => {
    for (let block = 0; block < 0x10000; block += 16) {
      const units = Array.from({ length: 16 }, (_, offset) =>
        String.fromCharCode(block + offset),
      );
      const text = `a가${units.join('가')}가a`;
      expect(app.countChars(text), block.toString(16)).toBe(split(text).length);
    }
  });

  test.each(TEXT_KINDS)(
    'counts long %s prose as a naive count does',
    (kind) => {
      const text = makeText(kind, 30_000);
      expect(app.countText(text)).toEqual(naive(text));
    },
  );

  test('the recount after any edit equals a full count', () => {
    fc.assert(
      fc.property(editedTexts, (texts) => {
        let counts = app.countText(texts[0]);
        texts.slice(1).forEach((after, index) => {
          const edit = app.findEdit(texts[index], after);
          if (edit) counts = app.recount(texts[index], counts, after, edit);
          expect(counts).toEqual(app.countText(after));
        });
      }),
      SEEDED,
    );
  });

  test('slices and snaps at character boundaries', () => {
    fc.assert(
      fc.property(awkwardText(), fc.nat(60), (text, number) => {
        const chars = split(text);
        const ends = [
          0,
          ...chars.map((_, index) => chars.slice(0, index + 1).join('').length),
        ];
        expect(app.sliceChars(text, number)).toBe(
          chars.slice(0, number).join(''),
        );
        expect(app.snapToChar(text, number)).toBe(
          ends.findLast((end) => end <= number),
        );
        expect(app.snapToChar(text, number, 'end')).toBe(
          ends.find((end) => end >= number) ?? text.length,
        );
      }),
      SEEDED,
    );
  });

  test('counts a character of 100,000 marks, and a paragraph of three million lines', () => {
    expect(app.countText('a' + '\u0301'.repeat(100_000)).charsWithSpaces).toBe(
      1,
    );
    expect(app.countText('a\n'.repeat(3_000_000))).toMatchObject({
      words: 3_000_000,
      paragraphs: 1,
    });
  });
});
