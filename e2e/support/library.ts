import { button, expect } from './app';
import { createBackupFile, mergeBackup } from './files';

export const rows = (page) => page.getByTestId('note-row');
export const rowOf = (page, title) => rows(page).filter({ hasText: title });
export const searchField = (page) =>
  page.getByRole('textbox', { name: 'Search notes' });

let createdNoteCount = 0;

/** Creates a backup note with `overrides` applied. Timestamps increase with each call. */
export function makeNote(body, overrides = {}) {
  createdNoteCount++;
  const timestamp = 1_700_000_000_000 + createdNoteCount;
  return {
    id: `note-${createdNoteCount}`,
    body,
    colorId: null,
    folderId: null,
    tagIds: [],
    target: null,
    createdAt: timestamp,
    updatedAt: timestamp,
    ...overrides,
  };
}

function createLabels(labelIds) {
  return [...new Set(labelIds)].map((id) => ({ id, name: id, createdAt: 1 }));
}

/** Starts the app with `notes` stored. Each folder id and tag id is also that label's name. */
export async function openWithNotes(page, notes) {
  const folders = createLabels(notes.flatMap((note) => note.folderId ?? []));
  const tags = createLabels(notes.flatMap((note) => note.tagIds));
  await page.goto('/');
  await mergeBackup(page, createBackupFile({ notes, folders, tags }));
  await page.goto('/');
}

export const expectTitles = (page, titles) =>
  expect(page.getByTestId('note-title')).toHaveText(titles);

export async function chooseAction(page, title, action) {
  await button(page, `Actions for ${title}`).click();
  await button(page, action).click();
}
