/** Small texts with their right values. Vitest runs them on Node, and a script on Hermes. */
import type { HeadingUnit } from '@/counting/types';
import type { TargetUnit } from '@inktally/contract';

/** The text; characters with spaces and without; words; lines; paragraphs. */
const COUNT_ROWS: [string, number, number, number, number, number][] = [
  ['', 0, 0, 0, 0, 0],
  ['Hello world 안녕 하세요', 18, 15, 4, 1, 1],
  ['"Hello world 안녕 하세요"', 20, 17, 4, 1, 1],
  ['a\n\nb', 2, 2, 2, 3, 2],
  ['👍🏽 ok', 4, 3, 2, 1, 1],
  ['🇰🇷🇬🇧', 2, 2, 1, 1, 1],
  ['👨‍👩‍👧', 1, 1, 1, 1, 1],
  ['1️⃣', 1, 1, 1, 1, 1],
  ['오늘 날씨 좋다', 8, 6, 3, 1, 1],
  ['\u1112\u1161\u11ab\u1100\u1173\u11af', 2, 2, 1, 1, 1],
  ['cafe\u0301', 4, 4, 1, 1, 1],
  ['가 나\n다', 4, 3, 3, 2, 1],
  ['a\r\nb', 2, 2, 2, 2, 1],
  ['a\u2028b', 2, 2, 2, 2, 1],
  ['a\u00a0b\u3000c\td', 7, 4, 4, 1, 1],
  ['a \u200b b', 5, 3, 3, 1, 1],
  ['a\n \t\nb\n', 4, 2, 2, 4, 2],
  ['   ', 3, 0, 0, 1, 0],
  ['\n', 0, 0, 0, 2, 0],
  ['नमस्ते', 3, 3, 1, 1, 1],
  ['a\r\r\nb\u2029\u2029c', 3, 3, 3, 5, 3],
  ['\ud83d a \udc4d', 5, 3, 3, 1, 1],
  ['a\u2028b\r\u2028c', 3, 3, 3, 4, 2],
  ['\ra\n', 1, 1, 1, 3, 1],
  ['🇰🇷🇬', 2, 2, 1, 1, 1],
  ['가\u11a8\u1100가', 2, 2, 1, 1, 1],
  ['น้ำใจ', 3, 3, 1, 1, 1],
  ['“It’s — naïve…” 努力 ㅋㅋ', 21, 17, 5, 1, 1],
];

export const COUNT_CASES = COUNT_ROWS.map(
  ([text, charsWithSpaces, charsNoSpaces, words, lines, paragraphs]) => ({
    text,
    counts: { charsWithSpaces, charsNoSpaces, words, lines, paragraphs },
  }),
);

const DESTINATION_ROWS: [string, Partial<Record<TargetUnit, number>>][] = [
  [
    '가 나\n다😀',
    { utf16Units: 7, koreanBytes: 12, utf8Bytes: 15, xWeight: 10 },
  ],
  [
    '성실함.\n우수함.',
    { utf16Units: 9, koreanBytes: 15, utf8Bytes: 21, xWeight: 15 },
  ],
  [
    '안녕 https://example.com/a/very/long/path/here',
    { utf16Units: 44, koreanBytes: 46, utf8Bytes: 48, xWeight: 28 },
  ],
  ['👍🏽 ok', { utf16Units: 7, koreanBytes: 11, utf8Bytes: 11, xWeight: 5 }],
  ['😮‍💨', { xWeight: 2 }],
  ['a'.repeat(159) + '’', { smsParts: 3 }],
  ['가'.repeat(71), { smsParts: 2 }],
  ['', { smsParts: 0, xWeight: 0, utf8Bytes: 0 }],
  ['가 나\r\n다', { utf16Units: 5, utf16UnitsNoSpaces: 3, koreanBytes: 8 }],
  ['\u1112\u1161\u11ab', { utf16Units: 3, utf8Bytes: 9, xWeight: 2 }],
  ['hi\n👍🏽', { mastodonChars: 4, threadsChars: 11 }],
];

export const DESTINATION_CASES = DESTINATION_ROWS.flatMap(([text, counts]) =>
  Object.entries(counts).map(([unit, count]) => ({
    text,
    unit: unit as TargetUnit,
    count,
  })),
);

const HEADING_ROWS: [
  string,
  number | null,
  number | null,
  HeadingUnit | null,
][] = [
  ['# 지원 동기 (1,000자 이내)', null, 1000, 'chars'],
  ['# 성장 과정 (500자 이상 1000자 이내)', 500, 1000, 'chars'],
  ['# 입사 후 포부 [최소 300자, 최대 700자]', 300, 700, 'chars'],
  ['# 김하늘 (1500byte)', null, 1500, 'bytes'],
  ['# Essay (250-650 words)', 250, 650, 'words'],
  ['# Why this course? (at least 350 characters)', 350, null, 'chars'],
  ['# Review (2026)', null, null, null],
];

export const HEADING_CASES = HEADING_ROWS.map(([line, min, max, unit]) => ({
  line,
  limit: unit && { min, max, unit, spaces: null },
}));
