import {
  startServer,
  type RunningServer,
} from '../../backend/src/api/startServer';
import { readConfig } from '../../backend/src/core/config';
import { freePort } from './freePort';
import { createDatabase, findDatabase } from './localPostgres';
import { addTestLogin } from './testLogin';

/** The real server, open to the app's origins, with the test login in it. */
export async function startSync(origins: string[]): Promise<RunningServer> {
  const { url, exists } = await findDatabase();
  if (!exists) await createDatabase(url);
  const config = readConfig({
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: url,
  });
  const server = await startServer({
    ...config,
    port: await freePort(config.port),
    corsOrigins: [...config.corsOrigins, ...origins],
  });
  try {
    await addTestLogin(server.url);
  } catch (error) {
    await server.stop();
    throw error;
  }
  return server;
}
