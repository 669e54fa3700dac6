import { expect, test } from 'vitest';
import {
  call,
  PASSWORD,
  plainNote,
  register,
  serverForSuite,
} from '../support/calls';

const ORIGIN = 'https://notes.example';
const server = serverForSuite({ CORS_ORIGINS: ORIGIN });

test('CORS allows only the configured origins', async () => {
  const preflight = async (origin) =>
    (
      await call(server, 'OPTIONS /notes/a', undefined, {
        origin,
        'access-control-request-method': 'PUT',
      })
    ).headers;
  const allowed = await preflight(ORIGIN);
  expect(allowed.get('access-control-allow-origin')).toBe(ORIGIN);
  expect(allowed.get('access-control-allow-methods')).toContain('PUT, DELETE');
  expect(allowed.get('access-control-allow-headers')).toContain('if-match');
  const other = await preflight('https://notes.example.other.example');
  expect(other.get('access-control-allow-origin')).toBeNull();
});

test('no answer may be cached', async () => {
  const me = await register(server);
  for (const route of ['GET /notes', 'GET /notes?since=9', 'GET /nothing']) {
    expect((await me.call(route)).headers.get('cache-control')).toBe(
      'no-store',
    );
  }
});

test('a large body is refused on a call that takes no note', async () => {
  const answer = await call(server, 'POST /auth/login', {
    username: 'x'.repeat(20_000),
  });
  expect(answer).toMatchObject({ status: 413, body: { code: 'tooLarge' } });
});

test('/docs is a page', async () => {
  const page = await fetch(`${server.url}/docs`);
  expect(await page.text()).toContain('<title>Inktally sync</title>');
});

test('the log holds no note text, name, password or token', async () => {
  const me = await register(server);
  const text = 'dear diary';
  await me.call('PUT /notes/a', plainNote('a', text));
  await me.call('PUT /notes/a', plainNote('a', text));
  await me.call('PUT /notes/a', `{"body": ${text}`);
  await me.call(`GET /nothing?token=${me.accessToken}`);
  await call(server, 'POST /auth/refresh', { refreshToken: me.refreshToken });
  // PostgreSQL quotes the value in the message of this failure.
  await server.database.query(
    "ALTER TABLE records ADD CHECK (id <> 'b' OR content::int > 0) NOT VALID",
  );
  const failed = await me.call('PUT /notes/b', plainNote('b', text));
  expect(failed.body).toEqual({
    code: 'internal',
    message: 'The server failed.',
  });

  const log = server.log.join('');
  expect(log).toContain('"route":"/notes/:id","status":409');
  expect(log).toContain('"code":"22P02"');
  for (const secret of [
    text,
    PASSWORD,
    me.username,
    me.accessToken,
    me.refreshToken,
    me.recoveryCode,
  ]) {
    expect(log).not.toContain(secret);
  }
});
