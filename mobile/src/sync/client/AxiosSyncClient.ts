import {
  API_ERROR_STATUS,
  changesPageSchema,
  conflictAnswerSchema,
  createNotesResponseSchema,
  doneAnswerSchema,
  EPOCH_HEADER,
  labelAnswerSchemas,
  NO_REVISION,
  recoveryCodeAnswerSchema,
  signInAnswerSchema,
  signInWithCodeAnswerSchema,
  storedAnswerSchema,
  type ChangePasswordRequest,
  type ChangesPage,
  type CreatedNote,
  type Credentials,
  type LabelCollection,
  type NoteContent,
  type NoteDeletion,
  type PasswordProof,
  type RecoverRequest,
  type RemoteLabel,
  type SignInAnswer,
} from '@inktally/contract';
import { Mutex } from 'async-mutex';
import type { Services } from '@/device/types';
import {
  SyncError,
  type Account,
  type AccountWithCode,
  type SyncClient,
  type SyncScope,
  type WriteResult,
} from '../types';
import { bodyOf, request, type Answer, type Call } from './request';
import { SignInVault, type SignIn } from './SignInVault';

/** Longer notes go one at a time: sharing a slow link, none would finish. */
const LONG_NOTE_UNITS = 20_000;

function post(path: string, data: object): Call {
  return { method: 'POST', path, data };
}

function sendAs(signIn: SignIn, call: Call): Promise<Answer> {
  return request(signIn.serverUrl, {
    ...call,
    headers: { ...call.headers, Authorization: `Bearer ${signIn.accessToken}` },
  });
}

export class AxiosSyncClient implements SyncClient {
  private readonly vault: SignInVault;
  private readonly renewals = new Map<SignIn, Promise<void>>();
  private readonly longUploads = new Mutex();

  constructor(device: Pick<Services, 'secrets' | 'storage'>) {
    this.vault = new SignInVault(device);
    // Reading clears a token that an earlier install left behind.
    void this.vault.current();
  }

  register(serverUrl: string, data: Credentials): Promise<AccountWithCode> {
    return this.signInWithCode(serverUrl, post('/auth/register', data));
  }

  async login(serverUrl: string, data: Credentials): Promise<Account> {
    const answer = await request(serverUrl, post('/auth/login', data));
    return this.keep(serverUrl, bodyOf(answer, signInAnswerSchema));
  }

  recover(serverUrl: string, data: RecoverRequest): Promise<AccountWithCode> {
    return this.signInWithCode(serverUrl, post('/auth/recover', data));
  }

  async changePassword(data: ChangePasswordRequest): Promise<void> {
    const answer = await this.send(post('/auth/change-password', data));
    bodyOf(answer, doneAnswerSchema);
  }

  async replaceRecoveryCode(data: PasswordProof): Promise<string> {
    const answer = await this.send(post('/auth/recovery-code', data));
    return bodyOf(answer, recoveryCodeAnswerSchema).recoveryCode;
  }

  async deleteAccount(data: PasswordProof): Promise<void> {
    const answer = await this.send(post('/auth/delete-account', data));
    bodyOf(answer, doneAnswerSchema);
    await this.forget();
  }

  async logout(): Promise<void> {
    const signIn = await this.vault.current();
    await this.forget();
    if (!signIn) return;
    const call = post('/auth/logout', {});
    try {
      const { status } = await sendAs(signIn, call);
      if (status !== API_ERROR_STATUS.signedOut) return;
      await this.renew(signIn);
      await sendAs(signIn, call);
    } catch {
      // No device holds these tokens now, and they lapse on the server in time.
    }
  }

  forget(): Promise<void> {
    return this.vault.replace(null);
  }

  async pull(scope: SyncScope, since: string): Promise<ChangesPage> {
    const path = `/notes?since=${encodeURIComponent(since)}`;
    const answer = await this.send({ method: 'GET', path }, scope);
    return bodyOf(answer, changesPageSchema);
  }

  push(
    scope: SyncScope,
    note: NoteContent,
    revision: string | null,
  ): Promise<WriteResult> {
    const path = `/notes/${encodeURIComponent(note.id)}`;
    const write = (): Promise<WriteResult> =>
      this.write({ method: 'PUT', path, data: note }, scope, revision);
    return note.body.length > LONG_NOTE_UNITS
      ? this.longUploads.runExclusive(write)
      : write();
  }

  async createNotes(
    scope: SyncScope,
    notes: NoteContent[],
  ): Promise<CreatedNote[]> {
    const response = await this.send(post('/notes', { notes }), scope);
    return bodyOf(response, createNotesResponseSchema).createdNotes;
  }

  remove(
    scope: SyncScope,
    { id, deletedAt, lineage }: NoteDeletion,
    revision: string | null,
  ): Promise<WriteResult> {
    // In the query, since some proxies refuse a DELETE that has a body.
    const query = new URLSearchParams({ deletedAt: String(deletedAt) });
    for (const saveId of lineage) query.append('lineage', saveId);
    const path = `/notes/${encodeURIComponent(id)}?${query.toString()}`;
    return this.write({ method: 'DELETE', path }, scope, revision);
  }

  async pushLabel<C extends LabelCollection>(
    scope: SyncScope,
    collection: C,
    label: RemoteLabel<C>,
  ): Promise<RemoteLabel<C>> {
    const path = `/${collection}/${encodeURIComponent(label.id)}`;
    const answer = await this.send({ method: 'PUT', path, data: label }, scope);
    const { record } = bodyOf(answer, labelAnswerSchemas[collection]);
    return record as RemoteLabel<C>;
  }

  private async signInWithCode(
    serverUrl: string,
    call: Call,
  ): Promise<AccountWithCode> {
    const { recoveryCode, ...answer } = bodyOf(
      await request(serverUrl, call),
      signInWithCodeAnswerSchema,
    );
    return { account: await this.keep(serverUrl, answer), recoveryCode };
  }

  private async keep(
    serverUrl: string,
    { accountLabel, epoch, ...tokens }: SignInAnswer,
  ): Promise<Account> {
    await this.vault.replace({ serverUrl, ...tokens });
    return { serverUrl, accountId: tokens.accountId, accountLabel, epoch };
  }

  private async write(
    call: Call,
    scope: SyncScope,
    revision: string | null,
  ): Promise<WriteResult> {
    const headers = { 'If-Match': revision ?? NO_REVISION };
    const answer = await this.send({ ...call, headers }, scope);
    if (answer.status !== API_ERROR_STATUS.conflict) {
      return { status: 'stored', ...bodyOf(answer, storedAnswerSchema) };
    }
    const { note } = bodyOf(answer, conflictAnswerSchema, answer.status);
    return { status: 'conflict', current: note };
  }

  /** The address comes from the sign-in, so its token can reach no other server. */
  private async send(call: Call, scope?: SyncScope): Promise<Answer> {
    const signIn = await this.vault.current();
    const owner = scope ?? signIn;
    if (
      !signIn ||
      signIn.serverUrl !== owner?.serverUrl ||
      signIn.accountId !== owner.accountId
    ) {
      throw new SyncError('signedOut');
    }
    const scoped = scope
      ? { ...call, headers: { ...call.headers, [EPOCH_HEADER]: scope.epoch } }
      : call;

    const { accessToken } = signIn;
    const answer = await sendAs(signIn, scoped);
    if (answer.status !== API_ERROR_STATUS.signedOut) return answer;
    if (signIn.accessToken === accessToken) await this.renew(signIn);
    if (!this.vault.holds(signIn)) throw new SyncError('signedOut');
    return sendAs(signIn, scoped);
  }

  /**
   * Calls that find the token expired together share one renewal. If its
   * answer is lost the old tokens stay, and the server takes them again.
   */
  private renew(signIn: SignIn): Promise<void> {
    const renewal =
      this.renewals.get(signIn) ??
      this.trade(signIn).finally(() => this.renewals.delete(signIn));
    this.renewals.set(signIn, renewal);
    return renewal;
  }

  private async trade(signIn: SignIn): Promise<void> {
    const call = post('/auth/refresh', { refreshToken: signIn.refreshToken });
    const { accessToken, refreshToken } = bodyOf(
      await request(signIn.serverUrl, call),
      signInAnswerSchema,
    );
    Object.assign(signIn, { accessToken, refreshToken });
    if (this.vault.holds(signIn)) await this.vault.replace(signIn);
  }
}
