import type { OutgoingFile } from '@/device/types';

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

export function download({ name, mimeType, bytes }: OutgoingFile): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(
    new Blob([bytes as BlobPart], { type: mimeType }),
  );
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_STARTS_WITHIN_MS);
}
