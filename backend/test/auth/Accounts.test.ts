import { describe, expect, test } from 'vitest';
import {
  call,
  deviceOf,
  everyRow,
  login,
  PASSWORD,
  plainNote,
  register,
  serverForSuite,
} from '../support/calls';

const server = serverForSuite();
const newPassword = 'a new password';

const works = async (device) =>
  (await device.call('GET /notes')).status === 200;
const refresh = async ({ refreshToken }) =>
  deviceOf(
    server,
    (await call(server, 'POST /auth/refresh', { refreshToken })).body,
  );
const recover = ({ username }, recoveryCode) =>
  call(server, 'POST /auth/recover', { username, recoveryCode, newPassword });

test('the database holds an Argon2id hash, and no password, token or code', async () => {
  const me = await register(server);
  const rows = await everyRow(server);
  expect(rows).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
  for (const secret of [
    PASSWORD,
    me.accessToken,
    me.refreshToken,
    me.recoveryCode,
  ]) {
    expect(rows).not.toContain(secret);
    expect(rows).not.toContain(Buffer.from(secret).toString('hex'));
  }
});

test('a wrong name and a wrong password look the same', async () => {
  const { username } = await register(server);
  const seen = async (name) => {
    const { status, text, headers } = await call(server, 'POST /auth/login', {
      username: name,
      password: 'x',
    });
    return { status, text, headers: [...headers.keys()] };
  };
  expect(await seen(username)).toEqual({
    ...(await seen('nobody')),
    status: 401,
  });
});

test('names ignore case and Unicode form, and passwords ignore form', async () => {
  const password = '비밀번호는 여덟 자';
  const signUp = (username) =>
    call(server, 'POST /auth/register', { username, password });
  await signUp('Kim작가');
  const respelled = 'kIM작가'.normalize('NFD');
  expect((await signUp(respelled)).body.code).toBe('usernameTaken');
  const me = await login(server, respelled, password.normalize('NFD'));
  expect(me.accountLabel).toBe('Kim작가');
});

test.each([
  ['a b', PASSWORD, 'username'],
  ['a\u0000b', PASSWORD, 'username'],
  ['x'.repeat(65), PASSWORD, 'username'],
  ['fine', 'short', 'password'],
])(
  'signing up as %j is refused with the field',
  async (username, password, field) => {
    const { status, body } = await call(server, 'POST /auth/register', {
      username,
      password,
    });
    expect(status).toBe(400);
    expect(body.message).toContain(field);
  },
);

describe('refresh', () => {
  test('survives any number of lost answers, in bounded room', async () => {
    const me = await register(server);
    for (let lost = 0; lost < 15; lost++) await refresh(me);
    expect(await works(await refresh(me))).toBe(true);
    const pairs = await server.database.query(
      'SELECT FROM token_pairs JOIN sign_ins s ON s.id = sign_in_id WHERE account_id = $1',
      [me.accountId],
    );
    expect(pairs).toHaveLength(11);
  });

  test('survives an abandoned request that arrives after its retry', async () => {
    const me = await register(server);
    const retried = await refresh(me);
    await refresh(me);
    expect(await works(await refresh(retried))).toBe(true);
  });

  test('retires a token once its successor is used', async () => {
    const first = await register(server);
    const lost = await refresh(first);
    await refresh(await refresh(first));
    expect((await refresh(first)).code).toBe('signedOut');
    expect((await refresh(lost)).code).toBe('signedOut');
  });

  test('renews an expired access token, but not an expired sign-in', async () => {
    const me = await register(server);
    await server.expireAccessTokens();
    expect(await works(me)).toBe(false);
    const renewed = await refresh(me);
    expect(await works(renewed)).toBe(true);
    await server.expireSignIns();
    expect((await refresh(renewed)).code).toBe('signedOut');
  });
});

test("logging out ends only this device's sign-in", async () => {
  const phone = await register(server);
  const tablet = await login(server, phone.username);
  await phone.call('POST /auth/logout');
  expect((await refresh(phone)).code).toBe('signedOut');
  expect([await works(phone), await works(tablet)]).toEqual([false, true]);
});

test('a change of password ends other sign-ins, also ones made meanwhile', async () => {
  const phone = await register(server);
  const others = [await login(server, phone.username)];
  let changed = false;
  const keepSigningIn = async (next) => {
    while (!changed) others.push(await next());
  };
  await Promise.all([
    keepSigningIn(() => login(server, phone.username)),
    keepSigningIn(() => refresh(others[0])),
    phone
      .call('POST /auth/change-password', { password: PASSWORD, newPassword })
      .then(() => (changed = true)),
  ]);

  for (const other of others) expect(await works(other)).toBe(false);
  expect(await works(phone)).toBe(true);
  expect(await works(await login(server, phone.username, newPassword))).toBe(
    true,
  );
});

describe('the recovery code', () => {
  test('works as copied by hand, and ends other sign-ins', async () => {
    const me = await register(server);
    const copied = me.recoveryCode
      .toLowerCase()
      .replaceAll('-', ' ')
      .replaceAll('0', 'o')
      .replaceAll('1', 'l');
    const { body } = await recover(me, copied);
    expect(await works(deviceOf(server, body))).toBe(true);
    expect(await works(me)).toBe(false);
    expect((await login(server, me.username)).code).toBe('wrongCredentials');
    expect((await recover(me, body.recoveryCode)).status).toBe(200);
  });

  test('works once, also when sent twice at once', async () => {
    const me = await register(server);
    const answers = await Promise.all(
      [1, 2].map(() => recover(me, me.recoveryCode)),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  test('opens no other account', async () => {
    const [me, other] = [await register(server), await register(server)];
    expect((await recover(other, me.recoveryCode)).body.code).toBe(
      'wrongCredentials',
    );
  });
});

test('deleting an account removes every row of it', async () => {
  const me = await register(server);
  await me.call('PUT /notes/a', plainNote('a', 'last words'));
  await me.call('PUT /tags/a', { id: 'a', name: 'last-tag' });
  const traces = new RegExp(`${me.accountId}|${me.username}|last.(words|tag)`);

  expect(
    (await me.call('POST /auth/delete-account', { password: 'x' })).status,
  ).toBe(403);
  expect(await everyRow(server)).toMatch(traces);
  await me.call('POST /auth/delete-account', { password: PASSWORD });
  expect(await everyRow(server)).not.toMatch(traces);
  expect(await works(me)).toBe(false);
});
