import { expect, onTestFinished, test, vi } from 'vitest';
import { call } from '../../../backend/test/support/calls';
import { createScratchDatabase } from '../../../backend/test/support/scratchDatabase';
import { freePort } from '../../launcher/freePort';
import { startSync } from '../../launcher/startSync';
import { TEST_LOGIN } from '../../launcher/testLogin';

const origin = 'http://localhost:8081';

function useDatabase(url) {
  vi.stubEnv('DATABASE_URL', url).stubEnv('PORT', '0');
  onTestFinished(() => void vi.unstubAllEnvs());
}

test('it creates the database and the test login, and finds them on the next run', async () => {
  const database = await createScratchDatabase();
  await database.drop();
  onTestFinished(database.drop);
  useDatabase(database.url);

  for (let run = 0; run < 2; run++) {
    const server = await startSync([origin]);
    const { status, headers } = await call(
      server,
      'POST /auth/login',
      TEST_LOGIN,
      { origin },
    );
    await server.stop();
    expect(status).toBe(200);
    expect(headers.get('access-control-allow-origin')).toBe(origin);
  }
});

test('where PostgreSQL does not answer, one line says what to do', async () => {
  useDatabase(`postgres://postgres@127.0.0.1:${await freePort(0)}/inktally`);
  await expect(startSync([origin])).rejects.toThrow(
    /^PostgreSQL did not answer .* set DATABASE_URL .*$/,
  );
});
