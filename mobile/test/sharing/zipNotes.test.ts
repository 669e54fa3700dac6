import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { MAX_ZIP_NOTES, zipNotes } from '@/sharing/domain/zipNotes';

const TIME = new Date(2027, 0, 7, 9, 5).getTime();
const note = (body, rest) => ({
  body,
  folderId: null,
  createdAt: TIME,
  updatedAt: TIME,
  ...rest,
});

async function unpacked(notes, folders = []) {
  const { bytes } = await zipNotes({ notes, folders }, TIME);
  return Object.entries(unzipSync(bytes)).map(([name, content]) => [
    name,
    strFromU8(content),
  ]);
}

test('equal titles do not overwrite each other, whatever their case or form', async () => {
  const files = [
    ['Plan.txt', 'Plan\none'],
    ['Plan (2).txt', 'Plan (2)'],
    ['PLAN (3).txt', 'PLAN?\ntwo'],
    ['Plan (3) (2).txt', 'Plan (3)'],
    ['한글 🍊.txt', '한글 🍊'],
    ['한글 🍊 (2).txt', '한글 🍊'.normalize('NFD')],
    ['note-20270107-0905.txt', ''],
    ['note-20270107-0905 (2).txt', `\n${'가'.repeat(500_000)}`],
  ];
  expect(await unpacked(files.map(([, body]) => note(body)))).toEqual(files);
});

test('each folder is a directory of its own, inside the zip', async () => {
  const folders = ['../Work', 'Work?', '..', '__proto__', 'A.txt'].map(
    (name) => ({ id: name, name }),
  );
  const notes = [
    ...folders.map(({ id }) => note('A', { folderId: id })),
    note('A'),
  ];
  expect((await unpacked(notes, folders)).map(([name]) => name)).toEqual([
    'Work/A.txt',
    'Work (2)/A.txt',
    'folder/A.txt',
    '__proto__/A.txt',
    'A.txt/A.txt',
    'A (2).txt',
  ]);
});

test('a note dated outside the years that a zip knows is exported too', async () => {
  const notes = [
    note('Old', { updatedAt: 0 }),
    note('New', { updatedAt: 2e14 }),
  ];
  expect(await unpacked(notes)).toHaveLength(2);
});

test('the most notes that a zip holds all come out, and one more is refused', async () => {
  const notes = Array(MAX_ZIP_NOTES).fill(note('Same'));
  expect((await unpacked(notes)).length).toBe(MAX_ZIP_NOTES);
  expect(
    await zipNotes({ notes: [...notes, note('More')], folders: [] }, TIME),
  ).toBeNull();
});
