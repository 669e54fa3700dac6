import { expect, test } from 'vitest';
import {
  call,
  PASSWORD,
  plainNote,
  register,
  serverForSuite,
} from '../support/calls';

const server = serverForSuite();

const OPEN_ROUTES = [
  'GET /health',
  'POST /auth/login',
  'POST /auth/recover',
  'POST /auth/refresh',
  'POST /auth/register',
];

/** Read from the server's own list, so a new route is tested without an edit here. */
async function guardedRoutes() {
  const { paths } = (await call(server, 'GET /docs/json')).body;
  return Object.entries(paths)
    .flatMap(([path, methods]) =>
      Object.keys(methods).map(
        (method) => `${method.toUpperCase()} ${path.replace('{id}', 'a')}`,
      ),
    )
    .filter((route) => !OPEN_ROUTES.includes(route));
}

/** A body that every route accepts. */
const bodyFor = (route, text, updatedAt) =>
  /^(PUT|POST)/.test(route)
    ? plainNote('a', text, {
        updatedAt,
        notes: [plainNote('a', text)],
        name: text,
        label: text,
        hex: '#12AB34',
        isDefault: false,
        order: 8,
        password: PASSWORD,
        newPassword: 'another password',
      })
    : undefined;

test('every route but the open ones needs a live access token', async () => {
  const me = await register(server);
  await server.expireAccessTokens();
  const routes = await guardedRoutes();
  expect(routes).toContain('PUT /notes/a');
  for (const route of routes) {
    for (const token of ['', 'made-up', me.accessToken, me.refreshToken]) {
      const { status } = await call(server, route, bodyFor(route, 'x', 1), {
        authorization: `Bearer ${token}`,
      });
      expect([route, status]).toEqual([route, 401]);
    }
  }
});

test("no call reads or changes another account's data", async () => {
  const routes = await guardedRoutes();
  const owner = await register(server);
  for (const route of routes.filter((name) => name.startsWith('PUT'))) {
    await owner.call(route, bodyFor(route, 'private', 1));
  }
  const ownersData = async () => ({
    page: (await owner.call('GET /notes')).body,
    account: await server.database.query(
      'SELECT * FROM accounts WHERE id = $1',
      [owner.accountId],
    ),
  });
  const before = await ownersData();
  expect(before.page.cursor).toBe('4');

  for (const route of routes) {
    for (const headers of [
      {},
      { 'if-match': before.page.notes[0].remoteRevision },
    ]) {
      const other = await register(server);
      const body = bodyFor(route, 'theirs', 2);
      const { accountId, username } = owner;
      const answer = await other.call(
        route,
        body && { ...body, accountId, username },
        headers,
      );
      expect([200, 409]).toContain(answer.status);
      expect(answer.text).not.toContain('private');
    }
  }
  expect(await ownersData()).toEqual(before);
});
