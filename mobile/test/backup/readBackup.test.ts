import { Buffer } from 'node:buffer';
import { describe, expect, test } from 'vitest';
import { describeFault } from '@/backup/domain/describeFault';
import { readBackup } from '@/backup/domain/readBackup';
import { i18n } from '@/i18n/i18n';
import { pickedFile } from '../support/pickedFile';
import { typedBackup } from './typedBackup';

const clean = JSON.stringify(typedBackup(), null, 2);
const read = (content) => readBackup(pickedFile('backup.json', content));
const causeIn = (language, { fault }) =>
  describeFault(fault, i18n.getFixedT(language));

function edited(edit) {
  const file = typedBackup();
  edit(file);
  return JSON.stringify(file);
}

const eachObject = (change) =>
  JSON.stringify(typedBackup(), (_, value) =>
    value?.constructor === Object ? change(value) : value,
  );

describe('a typed backup', () => {
  test('loses its deleted notes, sync fields and storage location', async () => {
    const { backup } = await read(clean);
    expect(backup.notes.map(({ body }) => body)).toEqual([
      'Trip plan\r\n제주 🍊',
      '지원 동기',
    ]);
    expect(JSON.stringify(backup)).not.toMatch(/sync|remoteRevision|cloud/i);
  });

  test.each([
    ['a byte order mark', `\ufeff${clean}`],
    ['CRLF', clean.replaceAll('\n', '\r\n')],
    ['tabs', JSON.stringify(typedBackup(), null, '\t')],
    ['no indentation', JSON.stringify(typedBackup())],
    ['blank lines around it', `\n\n${clean}\n\n`],
    ['times in seconds', clean.replace(/(\d{10})000/g, '$1')],
    ['escapes', clean.replace('지', '\\uc9c0')],
    [
      'keys in another order',
      eachObject((value) =>
        Object.fromEntries(Object.entries(value).reverse()),
      ),
    ],
    ['unknown keys', eachObject((value) => ({ ...value, extra: [1] }))],
    ['a # before a tag', edited((file) => (file.tags[0].name = '#마감'))],
    ['the app lock', edited((file) => (file.settings.appLock = true))],
  ])('reads the same with %s', async (_, content) => {
    expect(await read(content)).toEqual(await read(clean));
  });
});

describe('not a valid backup', () => {
  const notUtf8 = 'The file is not UTF-8 text.';
  const foreign = 'not a backup of notes';

  test.each([
    ['The file is empty.', ''],
    ['The file is empty.', '\ufeff \n'],
    [notUtf8, Buffer.from(`\ufeff${clean}`, 'utf16le')],
    [notUtf8, Buffer.from('{"format":"notes-backup"}', 'utf16le')],
    [notUtf8, Buffer.from('{"body":"café au lait"}', 'latin1')],
    ['The file is not JSON.', 'Trip plan'],
    ['cut off or damaged', clean.replace('"version": 1,', '"version": 1')],
    [foreign, '{"activeNotes":[{"content":"Hello"}],"version":7}'],
    [foreign, '[]'],
    [foreign, 'null'],
    [
      '(format version 2). Update the app',
      '{"format":"notes-backup","version":2}',
    ],
  ])('file %#: %s', async (cause, content) => {
    const reading = await read(content);
    expect(causeIn('en', reading)).toContain(cause);
    expect(causeIn('ko', reading)).toMatch(/^[^{]*요\.$/);
  });

  test.each([
    ['The file has no “notes”.', (file) => delete file.notes],
    [
      'The file has a wrong value for “version”.',
      (file) => (file.version = '1'),
    ],
    [
      'The file has a wrong value for “settings.fontSize”.',
      (file) => (file.settings.fontSize = 99),
    ],
    ['Note 2 has no “body”.', (file) => delete file.notes[1].body],
    [
      'Note 2 has a wrong value for “body”.',
      (file) => (file.notes[1].body = 5),
    ],
    [
      'Note 1 has a wrong value for “updatedAt”.',
      (file) => (file.notes[0].updatedAt = '2024-01-02'),
    ],
    [
      'Note 1 has a wrong value for “target.value”.',
      (file) => (file.notes[0].target.value = 100_001),
    ],
    [
      'Note 1 has a wrong value for “tagIds”.',
      (file) => file.notes[0].tagIds.push(7),
    ],
    ['Note 4 is not in the right form.', (file) => file.notes.push(null)],
    [
      'Note 2 has the same “id” as an earlier one.',
      (file) => (file.notes[1].id = 'n1'),
    ],
    [
      'Note 1 is longer than 500,000 characters.',
      (file) => (file.notes[0].body = '가'.repeat(500_001)),
    ],
    [
      'Note 2 is longer than 500,000 characters.',
      (file) => (file.notes[1].body = 'a'.repeat(2_000_001)),
    ],
    [
      'Folder 1 has a wrong value for “name”.',
      (file) => (file.folders[0].name = 'a'.repeat(41)),
    ],
    [
      'Tag 1 has a wrong value for “name”.',
      (file) => (file.tags[0].name = 'two words'),
    ],
    [
      'Colour 1 has a wrong value for “hex”.',
      (file) => (file.palette[0].hex = 'green'),
    ],
  ])('%s', async (cause, edit) => {
    const reading = await read(edited(edit));
    expect(causeIn('en', reading)).toBe(cause);
    expect(causeIn('ko', reading)).toMatch(/^(파일|\d번째)[^{]*요\.$/);
  });

  test('a file cut off at any byte, even inside a character', async () => {
    const bytes = Buffer.from(clean);
    for (let end = 1; end < bytes.length; end++) {
      expect(await read(bytes.subarray(0, end))).toEqual({
        fault: { cause: 'broken' },
      });
    }
  });

  test('a file above 200 MB, which is never read', async () => {
    const file = Object.assign(pickedFile('film.json', clean), {
      size: 200_000_001,
    });
    expect(causeIn('en', await readBackup(file))).toContain('200 MB');
    expect(file.read).toBe(false);
  });
});
