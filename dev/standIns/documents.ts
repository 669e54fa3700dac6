import type { Documents, PickedFile } from '@/device/types';
import { download } from './download';

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    release: async () => undefined,
  };
}

/** Saving is a download, and picking is the browser's file chooser. */
export const documents: Documents = {
  async save(file) {
    download(file);
    return 'saved';
  },
  pick: ({ multiple }) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.multiple = multiple;
      input.hidden = true;
      input.onchange = input.oncancel = () => {
        resolve(Array.from(input.files ?? [], toPickedFile));
        input.remove();
      };
      document.body.append(input);
      input.click();
    }),
};
