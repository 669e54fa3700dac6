const STRIDES = [1, 4, 16, 64];

/**
 * Counts the pieces that a pattern cuts a text into, from an offset to its
 * end. The pattern must match everywhere, and match nothing only at the end.
 *
 * On Hermes each call into a pattern costs as much as reading forty units
 * with it, so one call takes many pieces.
 */
export function pieceCounter(
  piece: string,
): (text: string, start: number) => number {
  const patterns = STRIDES.map(
    (stride) => new RegExp(piece.repeat(stride), 'y'),
  );

  return (text, start) => {
    if (start >= text.length) return 0;
    let count = 0;
    let at = start;
    let top = patterns.length - 1;
    for (let tier = 0; tier >= 0;) {
      const pattern = patterns[tier];
      pattern.lastIndex = at;
      pattern.test(text);
      if (pattern.lastIndex < text.length) {
        count += STRIDES[tier];
        at = pattern.lastIndex;
        if (tier < top) tier++;
      } else {
        // At the end some of the stride may have matched nothing: try a shorter one.
        top = --tier;
      }
    }
    return count + 1;
  };
}
