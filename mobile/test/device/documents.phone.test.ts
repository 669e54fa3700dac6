import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { documents } from '@/device/expo/documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const folder = new Directory(Paths.document, 'chosen');
const plan = {
  name: 'Plan.md',
  mimeType: 'text/markdown',
  bytes: new TextEncoder().encode('제주 🍊'),
};
const failure = (code) => Object.assign(new Error(code), { code });
const pick = () => documents.pick({ mimeTypes: ['text/*'], multiple: true });

beforeEach(() => {
  folder.create({ overwrite: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
});

test('a file is saved into the chosen folder', async () => {
  expect(await documents.save(plan)).toBe('saved');
  const file = new File(folder, 'Plan.md');
  expect([file.textSync(), file.type]).toEqual(['제주 🍊', 'text/markdown']);
});

test('whatever has the same name is left as it is', async () => {
  new File(folder, 'plan.MD').write('Mine');
  new Directory(folder, 'Plan (2).md').create();
  new File(folder, '.Plan (3).md.icloud').write('');
  const createFile = jest.spyOn(folder, 'createFile');
  if (Platform.OS === 'android') {
    // The folder's provider picks a free name.
    createFile.mockReturnValueOnce(new File(folder, 'Plan (1).md'));
  }

  await documents.save(plan);
  const name = Platform.select({ ios: 'Plan (4).md', android: 'Plan (1).md' });
  expect(new File(folder, name).textSync()).toBe('제주 🍊');
  expect(new File(folder, 'plan.MD').textSync()).toBe('Mine');
});

test('cancelling is told apart from a refusal', async () => {
  Directory.pickDirectoryAsync
    .mockRejectedValueOnce(
      failure(
        Platform.select({
          ios: 'ERR_FILE_PICKING_CANCELLED',
          android: 'ERR_PICKER_CANCELLED',
        }),
      ),
    )
    .mockRejectedValueOnce(failure('ERR_MISSING_PERMISSION'));
  expect(await documents.save(plan)).toBe('cancelled');
  await expect(documents.save(plan)).rejects.toThrow('PERMISSION');
});

test('a failed write leaves no half-written file', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw failure('ENOSPC');
  });
  await expect(documents.save(plan)).rejects.toThrow('ENOSPC');
  expect(folder.list()).toEqual([]);
});

test('releasing a picked file deletes the copy on iOS, and never the original on Android', async () => {
  const file = new File(folder, 'picked');
  file.write(plan.bytes);
  getDocumentAsync.mockResolvedValue({
    assets: [{ name: '제주.txt', size: 11, uri: file.uri }],
  });

  const [picked] = await pick();
  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: ['text/*'],
    multiple: true,
    copyToCacheDirectory: false,
  });
  expect(picked).toMatchObject({ name: '제주.txt', size: 11 });
  expect([...(await picked.readBytes())]).toEqual([...plan.bytes]);
  await picked.release();
  await picked.release();
  expect(file.exists).toBe(Platform.OS === 'android');
});

test('a cancelled pick gives no files', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pick()).toEqual([]);
});
