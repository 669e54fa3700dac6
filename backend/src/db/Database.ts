import pg from 'pg';
import type { Config } from '../core/config';
import { Refusal } from '../core/Refusal';

/** Runs one statement. One with a name is planned once per connection. */
export type Query = <Row extends object>(
  statement: string | { name: string; text: string },
  values?: unknown[],
) => Promise<Row[]>;

/** SQLSTATE classes for a lost connection, a lack of resources and a shutdown. */
const OUTAGE_STATES = /^(08|53|57)/;

function rethrow(cause: unknown): never {
  const isOutage =
    !(cause instanceof pg.DatabaseError) ||
    cause.severity === 'FATAL' ||
    OUTAGE_STATES.test(cause.code ?? '');
  throw isOutage ? new Refusal('unavailable', { cause }) : cause;
}

function queryOn(client: pg.Pool | pg.PoolClient): Query {
  return (statement, values) =>
    client.query(statement, values).then(({ rows }) => rows, rethrow);
}

export class Database {
  readonly query: Query;
  private readonly pool: pg.Pool;

  constructor(config: Config) {
    this.pool = new pg.Pool({
      connectionString: config.databaseUrl,
      max: config.databaseConnections,
      connectionTimeoutMillis: 5_000,
      query_timeout: 60_000,
      keepAlive: true,
    });
    // A broken connection fails its own query and leaves the pool. It also
    // emits an error, which would end the process if nothing listened.
    const ignore = (): void => {};
    this.pool.on('error', ignore);
    this.pool.on('connect', (client) => client.on('error', ignore));
    this.query = queryOn(this.pool);
  }

  async transaction<T>(work: (query: Query) => Promise<T>): Promise<T> {
    const client = await this.pool.connect().catch(rethrow);
    const query = queryOn(client);
    try {
      await query('BEGIN');
      const result = await work(query);
      await query('COMMIT');
      client.release();
      return result;
    } catch (error) {
      // Closing the connection rolls back, whatever state it is in.
      client.release(true);
      throw error;
    }
  }

  close(): Promise<void> {
    return this.pool.end();
  }
}
