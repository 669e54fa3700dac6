import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

/** Copies that start together wait their turn on an advisory lock. */
export async function migrate(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: 10_000,
    },
    dir: fileURLToPath(new URL('migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: () => {},
  });
}
