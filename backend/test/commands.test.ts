import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { withDatabase } from '../../dev/launcher/localPostgres';
import { login, plainNote, register, serverForSuite } from './support/calls';
import { startUpload } from './support/startUpload';

const server = serverForSuite();

function run(file, DATABASE_URL) {
  const child = spawn(process.execPath, ['--import', 'tsx', `src/${file}`], {
    cwd: new URL('..', import.meta.url),
    env: { ...process.env, DATABASE_URL, PORT: '0' },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const command = {
    child,
    output: '',
    exitCode: once(child, 'close').then(([code]) => code),
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (text) => (command.output += text));
  }
  return command;
}

test('without DATABASE_URL the server stops with a clear message', async () => {
  const main = run('main.ts', undefined);
  expect(await main.exitCode).toBe(1);
  expect(main.output).toContain(
    "DATABASE_URL: must be set to PostgreSQL's address",
  );
  expect(main.output).not.toContain('    at ');
});

test('with a database that is not there, it stops and says so', async () => {
  const main = run(
    'main.ts',
    withDatabase(server.database.url, 'inktally_absent'),
  );
  expect(await main.exitCode).toBe(1);
  expect(main.output).toContain('inktally_absent');
});

test('on SIGTERM it finishes the request in progress, then exits', async () => {
  const me = await register(server);
  const main = run('main.ts', server.database.url);
  const url = await vi.waitUntil(
    () => /http:[^"]+/.exec(main.output)?.[0],
    60_000,
  );
  const body = JSON.stringify(plainNote('a', 'just in time'));
  const { upload, accepted, answer } = startUpload({ url }, me, body.length);
  await accepted;

  main.child.kill('SIGTERM');
  await vi.waitFor(
    () => expect(fetch(`${url}/health`)).rejects.toThrow(),
    5_000,
  );
  const responded = once(upload.end(body), 'response');

  expect(await answer).toEqual({ status: 200, body: { revision: '1' } });
  expect((await responded)[0].headers.connection).toBe('close');
  expect(await main.exitCode).toBe(0);
});

test('new-epoch ends every sign-in and makes old revisions void', async () => {
  const before = await register(server);
  await before.call('PUT /notes/a', plainNote('a', 'kept'));
  const command = run('newEpoch.ts', server.database.url);
  expect(await command.exitCode).toBe(0);

  expect((await before.call('GET /notes')).status).toBe(401);
  const after = await login(server, before.username);
  expect(command.output).toContain(after.epoch);
  const pull = ({ epoch }) =>
    after.call('GET /notes', undefined, { 'x-sync-epoch': epoch });
  expect((await pull(before)).status).toBe(410);
  expect((await pull(after)).body.notes).toMatchObject([{ body: 'kept' }]);
});
