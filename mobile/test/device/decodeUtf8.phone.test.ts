import { Buffer } from 'node:buffer';
import { decodeUtf8 } from '@/device/decodeUtf8';

const decode = (...content) =>
  decodeUtf8(new Uint8Array(Buffer.from(...content)));

test('these tests run on the decoder that Expo gives a phone', () => {
  expect(TextDecoder[Symbol.for('expo.builtin')]).toBe(true);
});

test.each([0, 1, 2, 3])(
  'characters that straddle two pieces come out whole, shifted by %i',
  async (shift) => {
    const text = 'a'.repeat(shift) + '가🍊\ufeffé'.repeat(30_000);
    const decoded = await decode(`\ufeff${text}`);
    expect([decoded.text === text, decoded.cutShort]).toEqual([true, false]);
  },
);

test.each([
  ['EUC-KR', 'bec8b3e7'],
  ['UTF-16', 'fffe4800'],
  ['an overlong form', 'c0af'],
  ['a surrogate', 'eda080'],
])('%s is refused', async (_, hex) => {
  expect(await decode(hex, 'hex')).toBeNull();
});

test('bytes that end inside a character are cut short', async () => {
  expect(await decode('61eab0', 'hex')).toEqual({ text: 'a', cutShort: true });
});
