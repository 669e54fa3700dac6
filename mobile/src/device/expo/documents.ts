import {
  getDocumentAsync,
  type DocumentPickerAsset,
} from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { distinctNames } from '../distinctNames';
import type { Documents, PickedFile } from '../types';
import { discard } from './discard';

/** The folder picker rejects when it is cancelled: on Android, and on iOS. */
const CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLED.includes((error as { code: string }).code)) return null;
    throw error;
  }
}

function freeName(folder: Directory, name: string): string {
  // Android always makes a new document, and numbers a taken name itself.
  if (Platform.OS === 'android') return name;
  const taken = folder
    .list()
    // iCloud lists a file that is not downloaded as ".name.icloud".
    .map((entry) => entry.name.replace(/^\.(.+)\.icloud$/, '$1'));
  return distinctNames(taken)(name);
}

function toPickedFile({ name, size, uri }: DocumentPickerAsset): PickedFile {
  const file = new File(uri);
  return {
    name,
    size: size ?? 0,
    readBytes: () => file.bytes(),
    async release() {
      // iOS hands over a copy, and Android the writer's own file.
      if (Platform.OS === 'ios') discard(file);
    },
  };
}

export const documents: Documents = {
  async save({ name, mimeType, bytes }) {
    const folder = await pickFolder();
    if (!folder) return 'cancelled';
    const file = folder.createFile(freeName(folder, name), mimeType);
    try {
      file.write(bytes);
    } catch (error) {
      discard(file);
      throw error;
    }
    return 'saved';
  },

  async pick({ mimeTypes, multiple }) {
    const { assets } = await getDocumentAsync({
      type: mimeTypes,
      multiple,
      // Android would copy a file of any size on its main thread, and iOS
      // would make a second copy and hide where the first one is.
      copyToCacheDirectory: false,
    });
    return assets?.map(toPickedFile) ?? [];
  },
};
