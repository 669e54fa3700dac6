import { Buffer } from 'node:buffer';

/** A file as the document picker gives it, which notes what was done with it. */
export function pickedFile(name: string, content: string | Uint8Array) {
  const bytes = Buffer.from(content);
  const file = {
    name,
    size: bytes.length,
    read: false,
    released: false,
    async readBytes() {
      file.read = true;
      return bytes;
    },
    async release() {
      file.released = true;
    },
  };
  return file;
}
