import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { willPickFolder, willRefuseFolder } from '../support/phoneFiles';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));

async function openSheetOn(text) {
  await renderApp();
  await pressButton('New note');
  fireEvent.changeText(await screen.findByLabelText('Note text'), text);
  await pressButton('Export and share');
}

// A shared file's copy is deleted by a timer that would outlast the test.

test('text that is not saved yet is exported as it stands', async () => {
  await openSheetOn('Plan\n제주');
  const folder = willPickFolder();
  await pressButton('Save as .txt, Plan.txt');
  expect(new File(folder, 'Plan.txt').textSync()).toBe('Plan\n제주');

  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await pressButton('Export and share');
  await pressButton('Share with another app');
  expect(Share.share).toHaveBeenCalledWith({ message: 'Plan\n제주' });
});

test('a refused save offers Copy instead', async () => {
  await openSheetOn('Plan');
  willRefuseFolder();
  await pressButton('Save as .md, Plan.md');
  await pressButton('Copy instead');
  expect(setStringAsync).toHaveBeenCalledWith('Plan');
});

test('a long note is shared as a file', async () => {
  const text = `Novel\n${'가'.repeat(50_000)}`;
  await openSheetOn(text);
  await pressButton(/^Share with another app, This note is long/);
  expect(new File(shareAsync.mock.lastCall[0]).textSync()).toBe(text);
});
