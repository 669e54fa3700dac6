import type { Database } from './Database';

export interface AttemptCount {
  current: number;
  /** Milliseconds until the count starts again. */
  ttl: number;
}

const COUNT = `count AS current,
  ceil(extract(epoch FROM resets_at - now()) * 1000)::float8 AS ttl`;

/** Rate-limit counters, which every copy of the server shares. */
export class AttemptRepository {
  constructor(private readonly db: Database) {}

  async add(keyHash: Buffer, windowMs: number): Promise<AttemptCount> {
    const [count] = await this.db.query<AttemptCount>(
      `INSERT INTO attempts AS a (key_hash, count, resets_at)
       VALUES ($1, 1, now() + $2 * interval '1 millisecond')
       ON CONFLICT (key_hash) DO UPDATE SET
         count = CASE WHEN a.resets_at > now() THEN a.count + 1 ELSE 1 END,
         resets_at = CASE WHEN a.resets_at > now()
           THEN a.resets_at ELSE excluded.resets_at END
       RETURNING ${COUNT}`,
      [keyHash, windowMs],
    );
    return count;
  }

  async takeBack(keyHash: Buffer): Promise<AttemptCount> {
    const [count] = await this.db.query<AttemptCount>(
      `UPDATE attempts SET count = greatest(count - 1, 0) WHERE key_hash = $1
       RETURNING ${COUNT}`,
      [keyHash],
    );
    return count ?? { current: 0, ttl: 0 };
  }

  async sweep(): Promise<void> {
    await this.db.query('DELETE FROM attempts WHERE resets_at <= now()');
  }
}
