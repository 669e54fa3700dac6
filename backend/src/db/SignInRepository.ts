import type { Config } from '../core/config';
import type { AccountRow } from './AccountRepository';
import type { Database, Query } from './Database';

export interface TokenHashes {
  access: Buffer;
  refresh: Buffer;
}

/** Who holds an access token. */
export interface Caller {
  signInId: string;
  accountId: string;
  epoch: string;
}

export interface AccountSummary {
  accountId: string;
  accountLabel: string;
  epoch: string;
}

/** How many answers to one refresh token stay good while none has been used. */
const UNUSED_PAIRS = 10;

export const FIND_CALLER = {
  name: 'findCaller',
  text: `SELECT s.id AS "signInId", s.account_id AS "accountId",
           (SELECT epoch FROM server_epoch)
         FROM token_pairs t JOIN sign_ins s ON s.id = t.sign_in_id
         WHERE t.access_hash = $1 AND t.access_expires_at > now()`,
};

export class SignInRepository {
  constructor(
    private readonly db: Database,
    private readonly config: Config,
  ) {}

  async callerOf(accessHash: Buffer): Promise<Caller | undefined> {
    const [caller] = await this.db.query<Caller>(FIND_CALLER, [accessHash]);
    return caller;
  }

  /** Undefined if the password changed since `account` was read. */
  begin(
    account: AccountRow,
    tokens: TokenHashes,
  ): Promise<AccountSummary | undefined> {
    return this.db.transaction(async (query) => {
      const [signIn] = await query<{ id: string }>(
        `INSERT INTO sign_ins (account_id, expires_at)
         SELECT id, now() + make_interval(days => $3) FROM accounts
         WHERE id = $1 AND password_hash = $2 FOR SHARE
         RETURNING id`,
        [account.id, account.passwordHash, this.config.signInIdleDays],
      );
      return signIn && this.addPair(query, signIn.id, tokens, null);
    });
  }

  /**
   * A refresh token stays good until one that it was traded for is used, so a
   * device whose answer was lost can ask again.
   */
  renew(
    refreshHash: Buffer,
    tokens: TokenHashes,
  ): Promise<AccountSummary | undefined> {
    return this.db.transaction(async (query) => {
      const [signIn] = await query<{ id: string }>(
        `UPDATE sign_ins SET expires_at = now() + make_interval(days => $2)
         WHERE id = (SELECT sign_in_id FROM token_pairs WHERE refresh_hash = $1)
           AND expires_at > now()
         RETURNING id`,
        [refreshHash, this.config.signInIdleDays],
      );
      // Another renewal may have retired the token while this one waited its turn.
      const [stillGood] = await query(
        'SELECT FROM token_pairs WHERE refresh_hash = $1',
        [refreshHash],
      );
      if (!signIn || !stillGood) return undefined;
      await query(
        `DELETE FROM token_pairs
         WHERE sign_in_id = $1 AND refresh_hash <> $2 AND access_hash NOT IN (
           SELECT access_hash FROM token_pairs
           WHERE sign_in_id = $1 AND parent_hash = $2
           ORDER BY access_expires_at DESC LIMIT $3)`,
        [signIn.id, refreshHash, UNUSED_PAIRS - 1],
      );
      return this.addPair(query, signIn.id, tokens, refreshHash);
    });
  }

  async end(signInId: string): Promise<void> {
    await this.db.query('DELETE FROM sign_ins WHERE id = $1', [signInId]);
  }

  async sweep(): Promise<void> {
    await this.db.query('DELETE FROM sign_ins WHERE expires_at <= now()');
  }

  private async addPair(
    query: Query,
    signInId: string,
    { access, refresh }: TokenHashes,
    parentHash: Buffer | null,
  ): Promise<AccountSummary> {
    await query(
      `INSERT INTO token_pairs
         (access_hash, refresh_hash, parent_hash, sign_in_id, access_expires_at)
       VALUES ($1, $2, $3, $4, now() + make_interval(secs => $5))`,
      [access, refresh, parentHash, signInId, this.config.accessTokenSeconds],
    );
    const [summary] = await query<AccountSummary>(
      `SELECT a.id AS "accountId", a.label AS "accountLabel",
         (SELECT epoch FROM server_epoch)
       FROM sign_ins s JOIN accounts a ON a.id = s.account_id WHERE s.id = $1`,
      [signInId],
    );
    return summary;
  }
}
