import { expect, test } from 'vitest';
import { serverAddressSchema } from '@/sync/serverAddress';

test.each([
  [' HTTPS://Sync.Example.com:443/ ', 'https://sync.example.com'],
  ['sync.example.com/inktally/', 'https://sync.example.com/inktally'],
  ['localhost:4000', 'http://localhost:4000'],
  ['http://[::1]:4000', 'http://[::1]:4000'],
  ['192.168.0.12:4000', 'http://192.168.0.12:4000'],
  ['http://172.16.0.1', 'http://172.16.0.1'],
  ['http://desk.local', 'http://desk.local'],
])('%s is %s', (typed, address) => {
  expect(serverAddressSchema.parse(typed)).toBe(address);
});

test.each([
  ['', 'too_small'],
  ['not an address', 'invalid_format'],
  ['ftp://example.com', 'invalid_format'],
  ['https://example.com/?q=1', 'invalid_format'],
  ['http://localhost@example.com', 'invalid_format'],
  ['http://example.com', 'custom'],
  ['http://172.32.0.1', 'custom'],
  ['http://localhost.example.com', 'custom'],
  ['http://10.0.0.1.example.com', 'custom'],
])('%j is refused', (typed, code) => {
  expect(serverAddressSchema.safeParse(typed).error.issues).toMatchObject([
    { code },
  ]);
});
