import type { OutgoingFile } from '@/device/types';
import type { TextFormat } from '../types';
import { exportName } from './exportName';

// Android adds the type's own extension to a name that lacks it.
const MIME_TYPES = { txt: 'text/plain', md: 'text/markdown' };

/** The body as it is, in UTF-8. `time` names a note whose first line cannot. */
export function noteFile(
  body: string,
  format: TextFormat,
  time: number,
): OutgoingFile {
  return {
    name: `${exportName(body, time)}.${format}`,
    mimeType: MIME_TYPES[format],
    bytes: new TextEncoder().encode(body),
  };
}
