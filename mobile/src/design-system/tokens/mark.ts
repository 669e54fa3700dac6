/** The Inktally mark, a tally of five, as strokes on a 100 by 100 square. */
export const mark = {
  uprights: 'M32 29v42M44 29v42M56 29v42M68 29v42',
  slash: 'M22 62L78 38',
  strokeWidth: 5.5,
} as const;
