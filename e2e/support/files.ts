import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { button, expect } from './app';

export const SAMPLE_BACKUP_PATH = 'dev/sampleNotes.json';

interface FilePayload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Locates a `Row` that has a detail line: its accessible name is "label, detail". */
export function getRowButton(page: Page, label: string): Locator {
  return page.getByRole('button', { name: `${label},` });
}

export function createFilePayload(
  name: string,
  content: string | Uint8Array,
): FilePayload {
  return {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  };
}

/** Creates an empty version 1 backup file, with `overrides` applied to its top-level keys. */
export function createBackupFile(overrides: object): FilePayload {
  const backup = {
    format: 'notes-backup',
    version: 1,
    exportedAt: Date.UTC(2027, 0, 1),
    settings: {},
    folders: [],
    tags: [],
    palette: [],
    notes: [],
    ...overrides,
  };
  return createFilePayload('backup.json', JSON.stringify(backup));
}

/** Clicks the row named `rowLabel` and submits `files` to the file chooser. */
export async function uploadFiles(
  page: Page,
  rowLabel: string,
  files: string | FilePayload | FilePayload[],
): Promise<void> {
  const chooserEvent = page.waitForEvent('filechooser');
  await getRowButton(page, rowLabel).click();
  const fileChooser = await chooserEvent;
  await fileChooser.setFiles(files);
}

/** Clicks `trigger` and returns the downloaded file. */
export async function downloadFile(trigger: Locator): Promise<FilePayload> {
  const downloadEvent = trigger.page().waitForEvent('download');
  await trigger.click();
  const download = await downloadEvent;
  const content = await readFile(await download.path());
  return createFilePayload(download.suggestedFilename(), content);
}

/** Navigates from the note list to the backup screen. */
export async function openBackupScreen(page: Page): Promise<void> {
  await button(page, 'Settings').click();
  await button(page, 'Backup and restore').click();
}

/** Navigates from the backup screen to the note list. */
export async function closeBackupScreen(page: Page): Promise<void> {
  await button(page, 'Back').click();
  await expect(getRowButton(page, 'Create backup')).toBeHidden();
  await button(page, 'Back').click();
}

/** Restores `file` in Merge mode. Starts and ends on the note list. */
export async function mergeBackup(
  page: Page,
  file: string | FilePayload,
): Promise<void> {
  await openBackupScreen(page);
  await uploadFiles(page, 'Restore', file);
  await button(page, 'Merge').click();
  await expect(page.getByText('Backup restored')).toBeVisible();
  await closeBackupScreen(page);
}

/** Selects Replace all in the restore preview and accepts the confirmation. */
export async function confirmReplaceAll(page: Page): Promise<void> {
  await button(page, 'Replace all').click();
  await button(page.getByRole('alertdialog'), 'Replace all').click();
}

/** Loads the app, then disables the network. */
export async function loadAppOffline(page: Page): Promise<void> {
  await page.goto('/');
  await expect(button(page, 'New note')).toBeVisible();
  await page.context().setOffline(true);
}
