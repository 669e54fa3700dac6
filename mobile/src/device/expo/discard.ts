import type { Directory, File } from 'expo-file-system';

/** Deletes a leftover. */
export function discard(leftover: Directory | File): void {
  try {
    leftover.delete();
  } catch {
    // The system clears caches too, and may have been first.
  }
}
