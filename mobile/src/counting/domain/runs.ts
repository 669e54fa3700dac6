export interface Run {
  /** Where the run that goes on at `index` ends; `index` if there is none. */
  end: (text: string, index: number) => number;
  /** Where the run that reaches `index` starts; `index` if there is none. */
  start: (text: string, index: number) => number;
}

/**
 * Finds the ends of runs of one character class. Hermes runs a greedy class
 * natively, many times faster than it loops over units or searches for a match.
 */
export function runOf(characterClass: string): Run {
  const pattern = new RegExp(`${characterClass}*`, 'y');

  function end(text: string, index: number): number {
    pattern.lastIndex = index;
    return pattern.test(text) ? pattern.lastIndex : text.length;
  }

  function start(text: string, index: number): number {
    let found = index;
    for (let size = 1; size > 0 && found > 0;) {
      const piece = text.substring(found - size, found);
      if (end(piece, 0) < piece.length) {
        size >>= 1;
      } else {
        found -= piece.length;
        size *= 2;
      }
    }
    return found;
  }

  return { start, end };
}
