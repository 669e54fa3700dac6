import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../../src/api/startServer';
import { AttemptRepository } from '../../src/db/AttemptRepository';
import { Database } from '../../src/db/Database';
import { SignInRepository } from '../../src/db/SignInRepository';
import { call, plainNote, register, serverForSuite } from '../support/calls';

const server = serverForSuite();

function openDatabase() {
  const db = new Database(server.config);
  onTestFinished(() => db.close());
  return db;
}

/** A way to PostgreSQL that can be cut, as a restart cuts it. */
async function startRelay(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const sockets = [];
  const relay = createServer((near) => {
    const far = host.startsWith('/')
      ? connect(`${host}/.s.PGSQL.${port}`)
      : connect(port, host);
    for (const socket of [near, far])
      sockets.push(socket.on('error', () => {}));
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${relay.address().port}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    cut() {
      relay.close();
      for (const socket of sockets) socket.destroy();
    },
    mend: () => once(relay.listen(Number(url.port), '127.0.0.1'), 'listening'),
  };
}

test('the server answers 503 while the database is away, then carries on', async () => {
  const relay = await startRelay(server.database.url);
  onTestFinished(relay.cut);
  const copy = await startServer({
    ...server.config,
    databaseUrl: relay.url,
    logLevel: 'silent',
  });
  onTestFinished(copy.stop);
  const me = await register(copy);
  await me.call('PUT /notes/a', plainNote('a', 'before'));

  relay.cut();
  expect((await call(copy, 'GET /health')).status).toBe(503);
  expect((await me.call('GET /notes')).body.code).toBe('unavailable');
  const { refreshToken } = me;
  expect(
    (await call(copy, 'POST /auth/refresh', { refreshToken })).status,
  ).toBe(503);

  await relay.mend();
  expect((await call(copy, 'GET /health')).status).toBe(200);
  expect((await me.call('GET /notes')).body.notes).toMatchObject([
    { body: 'before' },
  ]);
});

test('a transaction whose connection is ended changes nothing', async () => {
  const db = openDatabase();
  const before = await db.query('TABLE server_epoch');
  const ended = db.transaction(async (query) => {
    await query('DELETE FROM server_epoch');
    await query('SELECT pg_terminate_backend(pg_backend_pid())');
  });
  await expect(ended).rejects.toMatchObject({ code: 'unavailable' });
  expect(await db.query('TABLE server_epoch')).toEqual(before);
});

test('a sweep removes lapsed sign-ins and counters, and no live one', async () => {
  const db = openDatabase();
  await register(server);
  await server.expireSignIns();
  const live = await register(server);
  const attempts = new AttemptRepository(db);
  await attempts.add(Buffer.from('lapsed'), 0);

  await attempts.sweep();
  await new SignInRepository(db, server.config).sweep();
  expect(await db.query('SELECT account_id FROM sign_ins')).toEqual([
    { account_id: live.accountId },
  ]);
  expect(
    await db.query('SELECT resets_at > now() AS live FROM attempts'),
  ).toEqual([{ live: true }]);
});
