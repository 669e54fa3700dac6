import { Buffer } from 'node:buffer';
import { expect, test } from 'vitest';
import { importFiles } from '@/sharing/domain/importFiles';
import { pickedFile } from '../support/pickedFile';
import { bodiesOf, openTestStore } from '../support/testStore';

const TEXT = '# 지원 동기\r\ncafé 👍🏽 \n';

test.each([
  ['plain.txt', TEXT, TEXT],
  ['marked.md', `\ufeff${TEXT}`, TEXT],
  ['SHOUTED.TXT', TEXT, TEXT],
  ['full.txt', '가'.repeat(500_000), '가'.repeat(500_000)],
  ['emoji.txt', '👍🏽'.repeat(500_000), '👍🏽'.repeat(500_000)],
])('%s becomes a note, unchanged', async (name, content, body) => {
  const { store } = await openTestStore();
  expect(await importFiles(store, [pickedFile(name, content)])).toEqual({
    imported: 1,
    refused: [],
  });
  expect(bodiesOf(store)).toEqual([body]);
});

test.each([
  ['photo.png', 'wrongType', 'PNG'],
  ['unicode.txt', 'notUtf8', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['unmarked.txt', 'zeroBytes', Buffer.from('Hello', 'utf16le')],
  ['euc-kr.txt', 'notUtf8', Buffer.from('bec8b3e7', 'hex')],
  ['latin.txt', 'notUtf8', Buffer.from('café', 'latin1')],
  ['blank.md', 'empty', '\ufeff \r\n'],
  ['novel.txt', 'tooLong', 'a'.repeat(500_001)],
])(
  '%s is refused as %s, and the others still come in',
  async (name, cause, content) => {
    const { store } = await openTestStore();
    const files = [
      pickedFile('a.txt', 'A'),
      pickedFile(name, content),
      pickedFile('b.md', 'B'),
    ];
    expect(await importFiles(store, files)).toEqual({
      imported: 2,
      refused: [{ name, cause }],
    });
    expect(bodiesOf(store)).toEqual(['A', 'B']);
    expect(files.every(({ released }) => released)).toBe(true);
  },
);

test('a huge file is not read, and a failed read or a full disk is told by name', async () => {
  const { store, storage } = await openTestStore();
  storage.capacityBytes = 10_000;
  const huge = Object.assign(pickedFile('log.txt', 'a'), { size: 2e9 });
  const { refused } = await importFiles(store, [
    huge,
    {
      ...pickedFile('cloud.txt', 'a'),
      readBytes: () => Promise.reject(new Error('Offline')),
    },
    pickedFile('long.txt', 'a'.repeat(20_000)),
    pickedFile('short.txt', 'Fits'),
  ]);
  expect(refused).toEqual([
    { name: 'log.txt', cause: 'tooLong' },
    { name: 'cloud.txt', cause: 'unreadable' },
    { name: 'long.txt', cause: 'diskFull' },
  ]);
  expect(huge.read).toBe(false);
  expect(bodiesOf(store)).toEqual(['Fits']);
});
