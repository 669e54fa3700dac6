import fc from 'fast-check';

export const SEEDED = { seed: 20270107, numRuns: 1500 };

/** One or more of every kind that segmentation, whitespace, links and headings tell apart. */
// prettier-ignore
const ATOMS = [
  'a', 'word', 'a plain run of text ', '가', '각', '자기소개서를 쓴다', '努', 'é', '€', '{', '1', '©',
  ' ', ' ', '  ', '\t', '\u00a0', '\u3000', '\ufeff', '\u2000', '\n', '\n', '\n\n', '\r', '\r\n', '\u2028', '\u2029',
  '\0', '\u200b', '\u200c', '\u200d', '\u0301', '\u0903', '\u0600', '\ufe0f', '\u20e3',
  '\u1100', '\u1161', '\u11a8', 'क', '्', 'ि', 'ष',
  '😀', '👍', '🏽', '❤', '👨‍👩‍👧', '🇰', '🇷', '🇬🇧', '🧦', '\u{e0067}', '\u{20000}', '\ud83c', '\udde6',
  'https://', 'example.com', '.', '/path', '@name', '@',
  '#', '# ', '\n# ', '\n# Q (5자)\n', '\n# Q (2-9 words)\n', ' (30byte, 공백 제외)', '(', ')',
];

export const awkwardText = (maxLength = 40) =>
  fc
    .array(fc.constantFrom(...ATOMS), { maxLength, size: 'max' })
    .map((atoms) => atoms.join(''));

/** A text and what it becomes, edit after edit. Edits fall anywhere, even inside a surrogate pair. */
export const editedTexts = fc
  .tuple(
    awkwardText(80),
    fc.array(
      fc.tuple(fc.nat(), fc.constantFrom(0, 0, 1, 2, 5, 40), awkwardText(3)),
      { minLength: 1, maxLength: 8 },
    ),
  )
  .map(([first, edits]) => {
    const texts = [first];
    for (const [place, removed, inserted] of edits) {
      const text = texts[texts.length - 1];
      const at = place % (text.length + 1);
      texts.push(text.slice(0, at) + inserted + text.slice(at + removed));
    }
    return texts;
  });
