import { usernameKey } from '@inktally/contract';
import type { Database } from './Database';

export interface AccountSecrets {
  passwordHash: string;
  recoveryHash: Buffer;
}

export interface AccountRow extends AccountSecrets {
  id: string;
}

const COLUMNS =
  'id, password_hash AS "passwordHash", recovery_hash AS "recoveryHash"';

export class AccountRepository {
  constructor(private readonly db: Database) {}

  /** Undefined when the name is taken. */
  async create(
    username: string,
    { passwordHash, recoveryHash }: AccountSecrets,
  ): Promise<AccountRow | undefined> {
    const [account] = await this.db.query<AccountRow>(
      `INSERT INTO accounts (username_key, label, password_hash, recovery_hash)
       VALUES ($1, $2, $3, $4)
       ON CONFLICT (username_key) DO NOTHING RETURNING ${COLUMNS}`,
      [usernameKey(username), username, passwordHash, recoveryHash],
    );
    return account;
  }

  async named(username: string): Promise<AccountRow | undefined> {
    const [account] = await this.db.query<AccountRow>(
      `SELECT ${COLUMNS} FROM accounts WHERE username_key = $1`,
      [usernameKey(username)],
    );
    return account;
  }

  async withId(id: string): Promise<AccountRow | undefined> {
    const [account] = await this.db.query<AccountRow>(
      `SELECT ${COLUMNS} FROM accounts WHERE id = $1`,
      [id],
    );
    return account;
  }

  /**
   * Undefined if the secrets changed since `account` was read. A new password
   * ends every sign-in but `keptSignInId`.
   */
  replaceSecrets(
    account: AccountRow,
    secrets: Partial<AccountSecrets>,
    keptSignInId?: string,
  ): Promise<AccountRow | undefined> {
    const next = { ...account, ...secrets };
    return this.db.transaction(async (query) => {
      const [changed] = await query<AccountRow>(
        `UPDATE accounts SET password_hash = $4, recovery_hash = $5
         WHERE id = $1 AND password_hash = $2 AND recovery_hash = $3
         RETURNING ${COLUMNS}`,
        [
          account.id,
          account.passwordHash,
          account.recoveryHash,
          next.passwordHash,
          next.recoveryHash,
        ],
      );
      if (changed && secrets.passwordHash) {
        await query(
          'DELETE FROM sign_ins WHERE account_id = $1 AND id IS DISTINCT FROM $2',
          [account.id, keptSignInId],
        );
      }
      return changed;
    });
  }

  /** Its records, sign-ins and tokens go with it. */
  async remove(id: string): Promise<void> {
    await this.db.query('DELETE FROM accounts WHERE id = $1', [id]);
  }
}
