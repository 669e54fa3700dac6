import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { share, sweepSharedCopies } from '@/device/expo/share';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const MINUTE = 60_000;
const outbox = new Directory(Paths.cache, 'outbox');
const copies = () =>
  outbox
    .list()
    .flatMap((folder) => folder.list().map((file) => file.textSync()));
const sharePlan = (text) =>
  share.shareFile({
    name: 'Plan.md',
    mimeType: 'text/markdown',
    bytes: new TextEncoder().encode(text),
  });

beforeEach(() => {
  shareAsync.mockReset();
  if (outbox.exists) outbox.delete();
});

test('text goes to the system dialog, which may be dismissed', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await share.shareText('제주 🍊');
  expect(Share.share).toHaveBeenCalledWith({ message: '제주 🍊' });
});

test('a shared file stays for ten minutes after its dialog, beside a later one of its name', async () => {
  shareAsync.mockImplementationOnce(async () =>
    jest.advanceTimersByTime(30 * MINUTE),
  );
  await sharePlan('First');
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^file:.*\/Plan\.md$/),
    { mimeType: 'text/markdown' },
  );
  jest.advanceTimersByTime(9 * MINUTE);
  await sharePlan('Second');
  expect(copies()).toEqual(['First', 'Second']);
  jest.advanceTimersByTime(MINUTE);
  expect(copies()).toEqual(['Second']);
});

test('the next start deletes old copies at once, and recent ones in their time', async () => {
  sweepSharedCopies();
  await sharePlan('Old');
  jest.setSystemTime(Date.now() + 60 * MINUTE);
  await sharePlan('Recent');
  // A restart loses the timers.
  jest.useFakeTimers({ now: Date.now() });

  sweepSharedCopies();
  jest.advanceTimersByTime(0);
  expect(copies()).toEqual(['Recent']);
  jest.advanceTimersByTime(10 * MINUTE);
  expect(copies()).toEqual([]);
});

test('a refusal leaves no copy', async () => {
  shareAsync.mockRejectedValue(new Error('Refused'));
  await expect(sharePlan('Text')).rejects.toThrow('Refused');
  expect(copies()).toEqual([]);
});

test('a file that the disk cut short is not shared', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {});
  await expect(sharePlan('Text')).rejects.toThrow('No space left');
  expect(shareAsync).not.toHaveBeenCalled();
});
