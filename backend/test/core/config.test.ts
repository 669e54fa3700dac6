import { expect, test } from 'vitest';
import { readConfig } from '../../src/core/config';

const DATABASE_URL = 'postgres://localhost/inktally';

test('by default the server trusts no origin or proxy, and listens on loopback', () => {
  expect(readConfig({ DATABASE_URL, PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 4000,
    corsOrigins: [],
    trustedProxies: [],
  });
});

test('lists are split at commas', () => {
  const CORS_ORIGINS = 'https://a.example, http://localhost:8081';
  expect(readConfig({ DATABASE_URL, CORS_ORIGINS }).corsOrigins).toEqual([
    'https://a.example',
    'http://localhost:8081',
  ]);
});

test.each([
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'inktally.db'],
  ['PORT', 'eighty'],
  ['CORS_ORIGINS', '*'],
  ['CORS_ORIGINS', 'https://a.example/'],
  ['ACCOUNT_STORAGE_MB', '0'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readConfig({ DATABASE_URL, [name]: value })).toThrow(
    `${name}: `,
  );
});
