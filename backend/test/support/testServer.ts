import { startServer } from '../../src/api/startServer';
import { readConfig, type Environment } from '../../src/core/config';
import { beginEpoch } from '../../src/db/beginEpoch';
import { Database } from '../../src/db/Database';
import { createScratchDatabase } from './scratchDatabase';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on a free port and a database of its own. */
export async function startTestServer(settings: Environment = {}) {
  const database = await createScratchDatabase();
  const config = readConfig({
    DATABASE_URL: database.url,
    // Test files run in parallel, and the default `max_connections` is 100.
    DATABASE_CONNECTIONS: '4',
    PORT: '0',
    SIGN_IN_LIMIT: '100000',
    SIGN_UP_LIMIT: '100000',
    ...settings,
  });
  const log: string[] = [];
  const server = await startServer(config, {
    write: (line) => log.push(line),
  }).catch(async (error) => {
    await database.drop();
    throw error;
  });

  return {
    url: server.url,
    config,
    database,
    log,

    async expireAccessTokens() {
      await database.query('UPDATE token_pairs SET access_expires_at = now()');
    },

    async expireSignIns() {
      await this.expireAccessTokens();
      await database.query('UPDATE sign_ins SET expires_at = now()');
    },

    /** Resolves to a function that restores this moment, with a new epoch. */
    async backUp() {
      await database.query(
        `DROP SCHEMA IF EXISTS backup CASCADE; CREATE SCHEMA backup;
         CREATE TABLE backup.accounts AS TABLE accounts;
         CREATE TABLE backup.records AS TABLE records`,
      );
      return async () => {
        await database.query(
          `DELETE FROM accounts;
           INSERT INTO accounts TABLE backup.accounts;
           INSERT INTO records TABLE backup.records`,
        );
        const db = new Database(config);
        await beginEpoch(db);
        await db.close();
      };
    },

    async stop() {
      await server.stop();
      await database.drop();
    },
  };
}
