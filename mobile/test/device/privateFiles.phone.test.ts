/** Loads the module anew, as a start of the app does, on a disk that holds `files`. */
function start(files = new Map()) {
  jest.resetModules();
  const { disk } = require('../support/legacyFileSystem');
  disk.files = new Map(files);
  return { disk, ...require('@/device/expo/privateFiles') };
}

test('files are written, listed, read and removed in the private folder', async () => {
  const { privateFiles, disk } = start();
  await privateFiles.write('a.1', '안녕');
  expect([...disk.files.keys()]).toEqual([
    'file:///documents/private/a.1.json',
  ]);
  expect(await privateFiles.list()).toEqual(['a.1']);
  expect(await privateFiles.read('a.1')).toBe('안녕');

  await privateFiles.remove('a.1');
  await privateFiles.remove('a.1');
  expect(await privateFiles.list()).toEqual([]);
});

test('a kill at any step of a write leaves the old text or the new, and no scrap', async () => {
  const { privateFiles, disk } = start();
  await privateFiles.write('a', 'old text');
  const kills = [];
  disk.onStep = () => kills.push(new Map(disk.files));
  await privateFiles.write('a', 'new text');

  const found = [];
  for (const files of kills) {
    const next = start(files);
    expect(await next.privateFiles.list()).toEqual(['a']);
    found.push(...next.disk.files.values());
  }
  expect(found).toEqual(['old text', 'old text', 'new text']);
});

test('a write that fails says why and leaves the old text', async () => {
  const { privateFiles, disk } = start();
  await privateFiles.write('a', 'old text');
  disk.onStep = () => {
    throw new Error('ENOSPC');
  };
  await expect(privateFiles.write('a', 'new text')).rejects.toThrow('ENOSPC');
  expect(await privateFiles.list()).toEqual(['a']);
  expect(await privateFiles.read('a')).toBe('old text');
});
