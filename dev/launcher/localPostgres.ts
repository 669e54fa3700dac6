import { userInfo } from 'node:os';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';

/** The same server and login, with another database. */
export function withDatabase(url: string, name: string): string {
  const changed = new URL(url);
  changed.pathname = name;
  return changed.href;
}

export async function queryOnce<Row extends object>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 5_000,
  });
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabase(url: string): Promise<void> {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  await queryOnce(
    withDatabase(url, 'postgres'),
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

/**
 * DATABASE_URL, or else a local `inktally` database under one of the two roles
 * that installers make. Throws with the cause where none can be reached.
 */
export async function findDatabase(): Promise<{
  url: string;
  exists: boolean;
}> {
  const candidates = process.env.DATABASE_URL
    ? [process.env.DATABASE_URL]
    : [userInfo().username, 'postgres'].map(
        (role) =>
          `postgres://${encodeURIComponent(role)}@127.0.0.1:5432/inktally`,
      );
  let cause: string | undefined;
  for (const url of candidates) {
    try {
      await queryOnce(url, 'SELECT 1');
      return { url, exists: true };
    } catch (error) {
      const { code, message } = error as pg.DatabaseError;
      if (code === NO_SUCH_DATABASE) return { url, exists: false };
      cause = message || code;
    }
  }
  throw new Error(
    `PostgreSQL did not answer (${cause}). Start it, or set DATABASE_URL to postgres://user:password@host:5432/inktally.`,
  );
}
