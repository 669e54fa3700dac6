import type { ShareDialog } from '@/device/types';
import { download } from './download';

/**
 * Text goes to the browser's share dialog, and is refused where it has none.
 * Browsers share no JSON or zip files, so a file is downloaded.
 */
export const share: ShareDialog = {
  async shareText(text) {
    try {
      await navigator.share({ text });
    } catch (error) {
      if ((error as Error).name !== 'AbortError') throw error;
    }
  },
  shareFile: async (file) => download(file),
};
