// The writer's side of the system pickers. A test that uses `willPick` mocks expo-document-picker.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

export function willPickFolder() {
  const folder = new Directory(Paths.document, 'chosen');
  folder.create({ overwrite: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValueOnce(folder);
  return folder;
}

export function willRefuseFolder() {
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockRejectedValueOnce(new Error('Refused'));
}

export function willPick(files) {
  const assets = Object.entries(files).map(([name, content]) => {
    const file = new File(Paths.cache, name);
    file.write(content);
    return { name, size: file.size, uri: file.uri };
  });
  getDocumentAsync.mockResolvedValueOnce({ assets });
}
