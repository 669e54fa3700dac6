import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { startServer } from '../../src/api/startServer';
import { GUESSES_IN_ALL, GUESSES_PER_ADDRESS } from '../../src/api/throttles';
import { call, PASSWORD, register, serverForSuite } from '../support/calls';

const server = serverForSuite({
  TRUSTED_PROXIES: 'loopback',
  SIGN_UP_LIMIT: '2',
  SIGN_IN_LIMIT: '20',
});

const endWindow = () =>
  server.database.query('UPDATE attempts SET resets_at = now()');
beforeEach(async () => {
  await endWindow();
});

async function startCopy(settings = {}) {
  const copy = await startServer({
    ...server.config,
    logLevel: 'silent',
    ...settings,
  });
  onTestFinished(copy.stop);
  return copy;
}

const forwarded = (address) => ({ 'x-forwarded-for': address });
const tryLogin = (to, username, password, address = '192.0.2.1') =>
  call(to, 'POST /auth/login', { username, password }, forwarded(address));
const trySignUp = async (to, address) =>
  (
    await call(
      to,
      'POST /auth/register',
      { username: crypto.randomUUID(), password: PASSWORD },
      forwarded(address),
    )
  ).status;

/** How often each status came of `times` attempts made at once. */
async function tally(times, attempt) {
  const answers = await Promise.all(
    Array.from({ length: times }, (_, n) => attempt(n)),
  );
  const counts = {};
  for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

test('parallel guesses through two copies share one limit, which then lapses', async () => {
  const copies = [server, await startCopy()];
  const { username } = await register(server);
  const spellings = [username, username.toUpperCase(), ` ${username}`];
  expect(
    await tally(15, (n) => tryLogin(copies[n % 2], spellings[n % 3], 'wrong')),
  ).toEqual({ 401: GUESSES_PER_ADDRESS, 429: 5 });

  const refused = await tryLogin(server, username, PASSWORD);
  expect(refused.body.code).toBe('rateLimited');
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(800);
  expect((await tryLogin(server, username, PASSWORD, '192.0.2.2')).status).toBe(
    200,
  );
  await endWindow();
  expect((await tryLogin(server, username, PASSWORD)).status).toBe(200);
});

test('guesses from many addresses are limited too, also at an unknown name', async () => {
  expect(
    await tally(GUESSES_IN_ALL + 2, (n) =>
      tryLogin(server, 'nobody', 'wrong', `192.0.2.${n}`),
    ),
  ).toEqual({ 401: GUESSES_IN_ALL, 429: 2 });
});

test('a right password counts only against its address', async () => {
  const { username } = await register(server);
  for (let n = 0; n < 20; n++) {
    expect((await tryLogin(server, username, PASSWORD)).status).toBe(200);
  }
  expect((await tryLogin(server, 'another', PASSWORD)).status).toBe(429);
});

test('a signed-in device cannot guess at the password without limit', async () => {
  const me = await register(server);
  expect(
    await tally(12, (n) =>
      me.call('POST /auth/delete-account', {
        password: 'wrong',
        username: `name${n}`,
      }),
    ),
  ).toEqual({ 403: GUESSES_PER_ADDRESS, 429: 2 });
});

test('behind a trusted proxy, a caller is the address that the proxy saw', async () => {
  const statuses = [];
  for (const address of [
    '192.0.2.1',
    '192.0.2.1',
    '192.0.2.9, 192.0.2.1',
    '192.0.2.2',
  ]) {
    statuses.push(await trySignUp(server, address));
  }
  expect(statuses).toEqual([200, 200, 429, 200]);
});

test('with no trusted proxy, a forwarded address is ignored', async () => {
  const direct = await startCopy({ trustedProxies: [] });
  const statuses = [];
  for (const n of [1, 2, 3])
    statuses.push(await trySignUp(direct, `192.0.2.${n}`));
  expect(statuses).toEqual([200, 200, 429]);
});
