import { measure } from '@/counting/domain/measure';
import { smsSize } from '@/counting/domain/sms';
import fc from 'fast-check';
import { SegmentedMessage } from 'sms-segments-calculator';
import { describe, expect, test } from 'vitest';
import { DESTINATION_CASES } from '../support/cases';
import { awkwardText, SEEDED } from './arbitraries';

test.each(DESTINATION_CASES)(
  '$text is $count in $unit',
  ({ text, unit, count }) => {
    expect(measure(text, { unit })).toBe(count);
  },
);

test('a target chooses what a break costs, however the break is written', () => {
  const text = '가\n나\r\n다\u2028';
  const costs = [0, 1, 2] as const;
  expect(
    costs.map((breakCost) => measure(text, { unit: 'utf8Bytes', breakCost })),
  ).toEqual([9, 12, 15]);
  expect(
    costs.map((breakCost) =>
      measure(text, { unit: 'charsWithSpaces', breakCost }),
    ),
  ).toEqual([3, 6, 9]);
  expect(
    costs.map((breakCost) => measure(text, { unit: 'words', breakCost })),
  ).toEqual([3, 3, 3]);
});

test('units and bytes equal a naive count of any text', () => {
  fc.assert(
    fc.property(awkwardText(), (text) => {
      const sent = text.replace(/\r\n|[\r\u2028\u2029]/g, '\n');
      expect(measure(text, { unit: 'utf16Units' })).toBe(sent.length);
      expect(measure(text, { unit: 'utf16UnitsNoSpaces' })).toBe(
        sent.replace(/\s/g, '').length,
      );
      expect(measure(text, { unit: 'utf8Bytes' })).toBe(
        Buffer.byteLength(sent),
      );
      expect(measure(text, { unit: 'koreanBytes' })).toBe(
        sent.replace(/[\x80-\uffff]/g, '..').length,
      );
    }),
    SEEDED,
  );
});

describe('X', () => {
  test.each([
    ['naver.com', 23],
    ['https://example.com에서', 27],
    ['https://example.com/a에서', 27],
    ['여기naver.com', 27],
    ['여기https://a.com/b', 27],
    ['(https://example.com/a).', 26],
    ['https://example.com/a😀', 25],
    ['https://example.com/a.그리고', 30],
    ['https://a.com/x와https://b.com/y', 48],
    ['https://example.com:8080/a?b=c#d', 23],
    ['https://example.com/', 23],
    ['https://en.wikipedia.org/wiki/Ink_(novel)', 23],
    ['example.com?', 24],
    ['example.com.', 24],
    ['naver.com과daum.net', 48],
    ['했다.naver.com', 14],
    ['jo.co@example.com', 17],
    ['HTTPS://EXAMPLE.COM', 23],
    ['https://한글.kr', 23],
    ['me@example.com', 14],
    ['@example.com', 12],
    ['http://localhost/a.bc', 21],
    ['ftp://example.com', 17],
    ['the end.Then', 12],
    ['©', 1],
    ['©\u200d\u200d', 3],
    ['©️', 2],
    ['#️⃣', 2],
    ['🇰🇷🇬🇧', 4],
    ['🫱🏻‍🫲🏿', 2],
    ['…', 2],
  ])('%s weighs %i', (text, weight) => {
    expect(measure(text, { unit: 'xWeight' })).toBe(weight);
  });
});

describe('Mastodon', () => {
  test.each([
    ['https://example.com/위키/아주-긴-주소', 23],
    ['example.com', 11],
    ['@alice@example.social hi', 9],
    ['alice@example.social', 20],
    ['https://example.social/@alice@other.example', 23],
  ])('%s counts %i', (text, count) => {
    expect(measure(text, { unit: 'mastodonChars' })).toBe(count);
  });
});

describe('SMS', () => {
  test.each([
    ['a', 160, 1],
    ['a', 161, 2],
    ['a', 306, 2],
    ['a', 307, 3],
    ['€', 80, 1],
    ['€', 81, 2],
    ['€', 153, 3],
    ['가', 70, 1],
    ['가', 135, 3],
    ['😀', 67, 3],
  ])('%s, %i times, takes %i', (char, times, parts) => {
    expect(smsSize(char.repeat(times)).parts).toBe(parts);
  });

  test('agrees with sms-segments-calculator on the alphabet', () => {
    for (let unit = 0; unit < 0x2100; unit++) {
      const char = String.fromCharCode(unit);
      const { encodingName, numberOfCharacters } = new SegmentedMessage(char);
      expect(smsSize(char), unit.toString(16)).toEqual({
        encoding: encodingName,
        units: numberOfCharacters,
        parts: 1,
      });
    }
  });

  test('agrees with sms-segments-calculator on parts', () => {
    const gsm = ['a', 'some words ', '€', '[', '\r\n'];
    const message = fc
      .constantFrom(gsm, [...gsm, '가', '😀', '👍🏽', '🇰🇷', 'e\u0301'])
      .chain((atoms) =>
        fc.array(fc.constantFrom(...atoms), {
          minLength: 1,
          maxLength: 150,
          size: 'max',
        }),
      );
    fc.assert(
      fc.property(message, (atoms) => {
        const text = atoms.join('');
        expect(smsSize(text).parts).toBe(
          new SegmentedMessage(text).segmentsCount,
        );
      }),
      { ...SEEDED, numRuns: 400 },
    );
  });
});
