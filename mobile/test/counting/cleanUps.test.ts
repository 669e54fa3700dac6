import {
  CLEAN_UP_KINDS,
  cleanUp,
  type CleanUpKind,
} from '@/counting/domain/cleanUps';
import { findDifferences } from '@/counting/domain/differences';
import { findEmoji } from '@/counting/domain/emoji';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { awkwardText, SEEDED } from './arbitraries';

test.each<[CleanUpKind, string, string, number]>([
  ['blankLines', '\n a\n \n\n  b\r\n\r\nc\nd \n', ' a\n  b\r\nc\nd ', 4],
  ['doubledSpaces', '  a  b \u00a0 c  \n  d\t\te', '  a b c  \n  d\t\te', 2],
  ['trailingSpaces', ' a \t\r\n \nb\u3000', ' a\r\n\nb', 3],
  [
    'invisible',
    '\ufeff자\u200b소\u200d\u200c서 so\u00adft\u202c\0',
    '자소서 soft',
    5,
  ],
  ['invisible', '😀\u200b😀\u200da', '😀😀a', 2],
  [
    'decomposedHangul',
    '\u1112\u1161\u11ab그\u11af \uf900 e\u0301',
    '한글 \uf900 e\u0301',
    2,
  ],
])('%s cleans %j', (kind, before, text, places) => {
  expect(cleanUp(before, kind)).toEqual({ text, places });
});

test.each([
  [
    'emoji',
    '👨‍👩‍👧 ❤️‍🔥 🏳️‍🌈 👩🏾‍💻 1️⃣ 🏴\u{e0067}\u{e0062}\u{e0065}\u{e006e}\u{e0067}\u{e007f}',
  ],
  ['letters kept from becoming a flag', '🇰\u200b🇷'],
  ['Persian', 'می\u200cخواهم'],
  ['Hindi', 'क्\u200dष क्\u200cष'],
  ['Sinhala', 'ශ්\u200dරී'],
  ['Malayalam', 'അവന്\u200d വന്നു'],
  ['Khmer and Thai', 'ខ្ញុំ\u200bចង់ ไป\u200bไหน'],
  ['Hebrew beside Latin', 'C++\u200e שלום'],
])('no clean-up touches %s', (_, text) => {
  for (const kind of CLEAN_UP_KINDS)
    expect(cleanUp(text, kind)).toEqual({ text, places: 0 });
});

test('no clean-up changes what can be seen of any text, or its emoji', () => {
  const seen = (text: string) =>
    text.replace(/[\s\p{Cf}\p{Cc}]/gu, '').normalize('NFC');
  fc.assert(
    fc.property(
      awkwardText(),
      fc.constantFrom(...CLEAN_UP_KINDS),
      (before, kind) => {
        const { text } = cleanUp(before, kind);
        expect(seen(text)).toBe(seen(before));
        expect(findEmoji(text).map(seen)).toEqual(findEmoji(before).map(seen));
      },
    ),
    SEEDED,
  );
});

test('lists what a text has that sites count differently, and what each clean-up saves', () => {
  const found = findDifferences('가  나\u200b \n😀\u1112\u1161\u11ab', {
    unit: 'utf8Bytes',
  });
  expect(
    found.map(({ kind, places, cleanUp }) => [kind, places, cleanUp?.saves]),
  ).toEqual([
    ['lineBreaks', 1, undefined],
    ['emoji', 1, undefined],
    ['doubledSpaces', 1, 1],
    ['trailingSpaces', 1, 1],
    ['invisible', 1, 3],
    ['decomposedHangul', 1, 6],
  ]);
  expect(findDifferences('Plain text.', { unit: 'utf8Bytes' })).toEqual([]);
});
