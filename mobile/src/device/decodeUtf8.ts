/** On a phone `TextDecoder` is written in JavaScript, so a large file goes in pieces. */
const PIECE_BYTES = 256 * 1024;

export interface DecodedText {
  /** Without the byte order mark. */
  text: string;
  /** The bytes end in the middle of a character. */
  cutShort: boolean;
}

/** Null unless the bytes are UTF-8. */
export async function decodeUtf8(
  bytes: Uint8Array,
  onProgress?: (done: number, total: number) => unknown,
): Promise<DecodedText | null> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const decode = (piece?: Uint8Array): string | null => {
    try {
      return decoder.decode(piece, { stream: piece !== undefined });
    } catch {
      return null;
    }
  };

  const pieces: string[] = [];
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
    await onProgress?.(at, bytes.length);
    const piece = decode(bytes.subarray(at, at + PIECE_BYTES));
    if (piece === null) return null;
    pieces.push(piece);
  }
  return { text: pieces.join(''), cutShort: decode() === null };
}
