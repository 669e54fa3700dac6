import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { unzipSync } from 'fflate';
import { useSyncConnected } from '@/sync/hooks/useSyncConnected';
import {
  willPick,
  willPickFolder,
  willRefuseFolder,
} from '../support/phoneFiles';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';
import { typedBackup } from './typedBackup';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));
jest.mock('@/sync/hooks/useSyncConnected', () => ({
  useSyncConnected: jest.fn(() => false),
}));

const expectText = async (text) =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

async function chooseTypedBackup() {
  willPick({ 'backup.json': JSON.stringify(typedBackup()) });
  await pressButton(/^Restore,/);
}

beforeEach(async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton('Backup and restore');
});

test('imported notes go into a backup and a zip', async () => {
  willPick({ 'a.txt': '\ufeff제주 🍊', 'b.md': new Uint8Array([0xbe, 0xc8]) });
  await pressButton(/^Import text files/);
  await expectText(/It is not UTF-8 text/);
  await pressButton('Done');

  let folder = willPickFolder();
  await pressButton(/^Create backup/);
  await pressButton('Save to a folder');
  expect((await folder.list()[0].json()).notes).toMatchObject([
    { body: '제주 🍊' },
  ]);

  folder = willPickFolder();
  await pressButton(/^Export all notes/);
  await pressButton('Save to a folder');
  expect(Object.keys(unzipSync(folder.list()[0].bytesSync()))).toEqual([
    '제주 🍊.txt',
  ]);
});

test('a backup that the system refuses can be copied instead', async () => {
  willRefuseFolder();
  await pressButton(/^Create backup/);
  await pressButton('Save to a folder');
  await pressButton('Copy instead');
  expect(JSON.parse(setStringAsync.mock.lastCall[0]).format).toBe(
    'notes-backup',
  );
});

test('while sync is connected, Replace all says that it reaches every device', async () => {
  await pressButton('Back');
  useSyncConnected.mockReturnValue(true);
  await pressButton('Backup and restore');
  await chooseTypedBackup();
  await pressButton('Replace all');
  await expectText(/this reaches every device/);
  await pressButton('Cancel');
  useSyncConnected.mockReturnValue(false);
});

test('a failed restore says why, and a failed Undo can be tried again', async () => {
  const whileDiskIsFull = (work) =>
    AsyncStorage.multiSet.withImplementation(
      () => Promise.reject(new Error('SQLITE_FULL')),
      async () => {
        await work();
        await expectText(/run out of storage/);
        await pressButton('Close');
      },
    );

  await chooseTypedBackup();
  await whileDiskIsFull(() => pressButton('Merge'));
  await expectText('0 notes on this device');

  await chooseTypedBackup();
  await pressButton('Merge');
  await expectText(/2 notes added/);
  await whileDiskIsFull(() => pressButton('Undo restore'));
  await pressButton('Undo restore');
  await expectText('Restore undone');
  await expectText('0 notes on this device');
});
