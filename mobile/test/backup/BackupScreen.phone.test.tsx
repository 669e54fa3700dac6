import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { unzipSync } from 'fflate';
import { useSyncConnected } from '@/sync/hooks/useSyncConnected';
import {
  willPick,
  willPickFolder,
  willRefuseFolder,
} from '../support/phoneFiles';
import { renderApp } from '../support/renderApp';
import { typedBackup } from './typedBackup';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));
jest.mock('@/sync/hooks/useSyncConnected', () => ({
  useSyncConnected: jest.fn(() => false),
}));

const PATIENCE = { timeout: 30_000 };
const press = async (name) =>
  userEvent.press(await screen.findByRole('button', { name }, PATIENCE));
const expectText = async (text) =>
  expect(await screen.findByText(text, {}, PATIENCE)).toBeOnTheScreen();

async function chooseTypedBackup() {
  willPick({ 'backup.json': JSON.stringify(typedBackup()) });
  await press(/^Restore,/);
}

beforeEach(async () => {
  await renderApp();
  await press('Settings');
  await press('Backup and restore');
});

test('imported notes go into a backup and a zip', async () => {
  willPick({ 'a.txt': '\ufeff제주 🍊', 'b.md': new Uint8Array([0xbe, 0xc8]) });
  await press(/^Import text files/);
  await expectText(/It is not UTF-8 text/);
  await press('Done');

  let folder = willPickFolder();
  await press(/^Create backup/);
  await press('Save to a folder');
  expect((await folder.list()[0].json()).notes).toMatchObject([
    { body: '제주 🍊' },
  ]);

  folder = willPickFolder();
  await press(/^Export all notes/);
  await press('Save to a folder');
  expect(Object.keys(unzipSync(folder.list()[0].bytesSync()))).toEqual([
    '제주 🍊.txt',
  ]);
});

test('a backup that the system refuses can be copied instead', async () => {
  willRefuseFolder();
  await press(/^Create backup/);
  await press('Save to a folder');
  await press('Copy instead');
  expect(JSON.parse(setStringAsync.mock.lastCall[0]).format).toBe(
    'notes-backup',
  );
});

test('while sync is connected, Replace all says that it reaches every device', async () => {
  await press('Back');
  useSyncConnected.mockReturnValue(true);
  await press('Backup and restore');
  await chooseTypedBackup();
  await press('Replace all');
  await expectText(/this reaches every device/);
  await press('Cancel');
  useSyncConnected.mockReturnValue(false);
});

test('a failed restore says why, and a failed Undo can be tried again', async () => {
  const whileDiskIsFull = (work) =>
    AsyncStorage.multiSet.withImplementation(
      () => Promise.reject(new Error('SQLITE_FULL')),
      async () => {
        await work();
        await expectText(/run out of storage/);
        await press('Close');
      },
    );

  await chooseTypedBackup();
  await whileDiskIsFull(() => press('Merge'));
  await expectText('0 notes on this device');

  await chooseTypedBackup();
  await press('Merge');
  await expectText(/2 notes added/);
  await whileDiskIsFull(() => press('Undo restore'));
  await press('Undo restore');
  await expectText('Restore undone');
  await expectText('0 notes on this device');
});
