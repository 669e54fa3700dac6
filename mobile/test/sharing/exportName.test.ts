import fc from 'fast-check';
import { Buffer } from 'node:buffer';
import { expect, test } from 'vitest';
import { countChars } from '@/counting/domain/characters';
import { exportName } from '@/sharing/domain/exportName';
import { noteFile } from '@/sharing/domain/noteFile';

const TIME = new Date(2027, 0, 7, 21, 5).getTime();
const DATED = 'note-20270107-2105';
const FAMILY = '👨‍👩‍👧‍👦';

test.each([
  ['Trip plan', 'Trip plan'],
  ['지원/동기?', '지원동기'],
  ['../../etc', 'etc'],
  ['???', DATED],
  [`${'가'.repeat(39)}👍🏽👍🏽`, `${'가'.repeat(39)}👍🏽`],
  ['', DATED],
  ['   ', DATED],
  ['CON', DATED],
  ['  .hidden  ', 'hidden'],
  ['To be continued...', 'To be continued'],
  ['Monday\tgym', 'Monday gym'],
  ['[초안] 100% #1', '[초안] 100% #1'],
  ['photo\u202egpj.\0\ud83d', 'photogpj'],
  [`${'a'.repeat(39)} b`, 'a'.repeat(39)],
  [FAMILY.repeat(40), FAMILY.repeat(9)],
  ['한'.normalize('NFD').repeat(41), '한'.repeat(40)],
])('a first line of %j gives the name %j', (line, name) => {
  expect(exportName(`${line}\r\nSecond line`, TIME)).toBe(name);
});

test('any first line gives a safe name that can still be numbered within 255 bytes', () => {
  const unit = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 2 }),
    fc.constantFrom(...'./\\: 가\u0301\udc00', FAMILY),
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 150, size: 'max' }), (line) => {
      const name = exportName(line, TIME);
      expect(name).toMatch(/^(?![.\s])[^/\\:*?"<>|\p{Cc}\p{Cs}]+(?<![. ])$/u);
      expect(countChars(name)).toBeLessThanOrEqual(40);
      expect(Buffer.byteLength(`${name} (65000).txt`)).toBeLessThanOrEqual(255);
    }),
    { seed: 8, numRuns: 1000 },
  );
});

test.each(['txt', 'md'])('a .%s file is the body, unchanged', (format) => {
  const body = `Trip plan\r\n\n*제주*  ${'한'.normalize('NFD')} 👍🏽 `;
  const { name, bytes } = noteFile(body, format, TIME);
  expect(name).toBe(`Trip plan.${format}`);
  expect(Buffer.from(bytes)).toEqual(Buffer.from(body));
});
