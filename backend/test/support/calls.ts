import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll } from 'vitest';
import { startTestServer, type TestServer } from './testServer';

export const PASSWORD = 'correct horse battery';

/** A server that lasts for the enclosing file or `describe`. */
export function serverForSuite(settings = {}) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(settings));
  });
  afterAll(() => server.stop?.());
  return server;
}

/** `route` is a method and a path. A string body is sent as it is. */
export async function call(server, route, body = undefined, headers = {}) {
  const [method, path] = route.split(' ');
  const answer = await fetch(server.url + path, {
    method,
    headers: {
      ...(body && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: typeof body === 'object' ? JSON.stringify(body) : body,
  });
  const text = await answer.text();
  return {
    status: answer.status,
    headers: answer.headers,
    text,
    body: text && JSON.parse(text),
  };
}

/** A sign-in's answer, with a `call` that bears its token. */
export function deviceOf(server, signIn) {
  return {
    ...signIn,
    call: (route, body = undefined, headers = {}) =>
      call(server, route, body, {
        authorization: `Bearer ${signIn.accessToken}`,
        ...headers,
      }),
  };
}

export async function register(server, username = `u-${randomUUID()}`) {
  const { body } = await call(server, 'POST /auth/register', {
    username,
    password: PASSWORD,
  });
  return deviceOf(server, { ...body, username });
}

export async function login(server, username, password = PASSWORD) {
  const { body } = await call(server, 'POST /auth/login', {
    username,
    password,
  });
  return deviceOf(server, body);
}

/** A note with none of the optional fields. */
export function plainNote(id, body, fields = {}) {
  return {
    id,
    body,
    colorId: null,
    folderId: null,
    tagIds: [],
    target: null,
    createdAt: 1_700_000_000_000,
    updatedAt: 1_700_000_000_000,
    ...fields,
  };
}

/** Every row of every table, as text. */
export async function everyRow({ database }) {
  const tables = await database.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const rows = await database.query(
    tables
      .map(({ tablename }) => `SELECT t::text AS row FROM ${tablename} t`)
      .join(' UNION ALL '),
  );
  return rows.map(({ row }) => row).join('\n');
}
