import { timingSafeEqual } from 'node:crypto';
import type {
  Credentials,
  RecoverRequest,
  SignInAnswer,
  SignInWithCodeAnswer,
} from '@inktally/contract';
import { Refusal } from '../core/Refusal';
import type { AccountRepository, AccountRow } from '../db/AccountRepository';
import type {
  AccountSummary,
  Caller,
  SignInRepository,
  TokenHashes,
} from '../db/SignInRepository';
import {
  digest,
  digestRecoveryCode,
  hashPassword,
  newRecoveryCode,
  newToken,
  passwordMatches,
} from './secrets';

async function issueTokens(
  store: (hashes: TokenHashes) => Promise<AccountSummary | undefined>,
): Promise<SignInAnswer | undefined> {
  const accessToken = newToken();
  const refreshToken = newToken();
  const summary = await store({
    access: digest(accessToken),
    refresh: digest(refreshToken),
  });
  return summary && { accessToken, refreshToken, ...summary };
}

/** Who may sign in, and what a signed-in device may do to its account. */
export class Accounts {
  constructor(
    private readonly accounts: AccountRepository,
    private readonly signIns: SignInRepository,
  ) {}

  async register({
    username,
    password,
  }: Credentials): Promise<SignInWithCodeAnswer> {
    const recoveryCode = newRecoveryCode();
    const account = await this.accounts.create(username, {
      passwordHash: await hashPassword(password),
      recoveryHash: digestRecoveryCode(recoveryCode),
    });
    if (!account) throw new Refusal('usernameTaken');
    return { ...(await this.admit(account)), recoveryCode };
  }

  async login({ username, password }: Credentials): Promise<SignInAnswer> {
    const account = await this.accounts.named(username);
    const matches = await passwordMatches(account?.passwordHash, password);
    return this.admit(matches ? account : undefined);
  }

  /** A code works once, so the answer brings the next. */
  async recover(request: RecoverRequest): Promise<SignInWithCodeAnswer> {
    const account = await this.accounts.named(request.username);
    const offered = digestRecoveryCode(request.recoveryCode);
    if (!account || !timingSafeEqual(account.recoveryHash, offered)) {
      throw new Refusal('wrongCredentials');
    }
    const recoveryCode = newRecoveryCode();
    const recovered = await this.accounts.replaceSecrets(account, {
      passwordHash: await hashPassword(request.newPassword),
      recoveryHash: digestRecoveryCode(recoveryCode),
    });
    return { ...(await this.admit(recovered)), recoveryCode };
  }

  async refresh(refreshToken: string): Promise<SignInAnswer> {
    const answer = await issueTokens((hashes) =>
      this.signIns.renew(digest(refreshToken), hashes),
    );
    if (!answer) throw new Refusal('signedOut');
    return answer;
  }

  async identify(accessToken: string | undefined): Promise<Caller> {
    const caller =
      accessToken && (await this.signIns.callerOf(digest(accessToken)));
    if (!caller) throw new Refusal('signedOut');
    return caller;
  }

  logout(caller: Caller): Promise<void> {
    return this.signIns.end(caller.signInId);
  }

  /** The calls below take the account that this returns. */
  async confirm(caller: Caller, password: string): Promise<AccountRow> {
    const account = await this.accounts.withId(caller.accountId);
    if (!account) throw new Refusal('signedOut');
    if (!(await passwordMatches(account.passwordHash, password))) {
      throw new Refusal('wrongPassword');
    }
    return account;
  }

  async changePassword(
    account: AccountRow,
    newPassword: string,
    keptSignInId: string,
  ): Promise<void> {
    const changed = await this.accounts.replaceSecrets(
      account,
      { passwordHash: await hashPassword(newPassword) },
      keptSignInId,
    );
    if (!changed) throw new Refusal('wrongPassword');
  }

  async replaceRecoveryCode(account: AccountRow): Promise<string> {
    const recoveryCode = newRecoveryCode();
    const changed = await this.accounts.replaceSecrets(account, {
      recoveryHash: digestRecoveryCode(recoveryCode),
    });
    if (!changed) throw new Refusal('wrongPassword');
    return recoveryCode;
  }

  remove(account: AccountRow): Promise<void> {
    return this.accounts.remove(account.id);
  }

  private async admit(account: AccountRow | undefined): Promise<SignInAnswer> {
    const answer =
      account &&
      (await issueTokens((hashes) => this.signIns.begin(account, hashes)));
    if (!answer) throw new Refusal('wrongCredentials');
    return answer;
  }
}
