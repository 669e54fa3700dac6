// Writes mobile/assets/fonts from the whole Noto KR fonts, which weigh 26 MB.
// The system's font draws whatever a subset lacks: Hanja, emoji, other scripts.
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';
import { typefaces } from '@/design-system/tokens/typography';

const { resolve } = createRequire(import.meta.url);
const output = new URL('../mobile/assets/fonts/', import.meta.url);

function range(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

const letters = (first: number, last: number): string =>
  String.fromCodePoint(...range(first, last));

const latinAndSigns = [
  letters(0x20, 0x24f),
  letters(0x300, 0x36f),
  letters(0x1e00, 0x1eff),
  letters(0x2010, 0x203b),
  letters(0x20a0, 0x20bf),
  letters(0x2190, 0x2193),
  letters(0x2460, 0x2473),
  letters(0x3000, 0x301f),
  letters(0x3131, 0x318e),
].join('');
const everySyllable = letters(0xac00, 0xd7a3);
/** The 2,350 syllables of KS X 1001, which cover nearly all modern Korean. */
const commonSyllables = new TextDecoder('euc-kr').decode(
  Uint8Array.from(
    range(0xb0, 0xc8).flatMap((row) =>
      range(0xa1, 0xfe).flatMap((cell) => [row, cell]),
    ),
  ),
);

const subsets = [
  // The editor's font: composing passes through rare syllables too.
  [
    typefaces.sans,
    'noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf',
    everySyllable,
  ],
  [
    typefaces.strong,
    'noto-sans-kr/700Bold/NotoSansKR_700Bold.ttf',
    commonSyllables,
  ],
  [
    typefaces.serif,
    'noto-serif-kr/500Medium/NotoSerifKR_500Medium.ttf',
    commonSyllables,
  ],
];

const read = (path: string): Promise<Buffer> =>
  readFile(resolve(`@expo-google-fonts/${path}`));

for (const [name, path, hangul] of subsets) {
  const font = await subsetFont(await read(path), latinAndSigns + hangul, {
    // The licence and its address.
    preserveNameIds: [13, 14],
  });
  await writeFile(new URL(`${name}.ttf`, output), font);
  console.log(`${name}: ${(font.length / 1e6).toFixed(2)} MB`);
}
await writeFile(
  new URL('OFL-NotoSansKR.txt', output),
  await read('noto-sans-kr/LICENSE_FONT'),
);
await writeFile(
  new URL('OFL-NotoSerifKR.txt', output),
  await read('noto-serif-kr/LICENSE_FONT'),
);
