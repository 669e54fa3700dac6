import {
  createNotesRequestSchema,
  noteMarker,
  type ChangePasswordRequest,
  type Credentials,
  type LabelCollection,
  type NoteContent,
  type NoteDeletion,
  type PasswordProof,
  type RecoverRequest,
  type RemoteLabel,
} from '@inktally/contract';
import {
  SyncError,
  type SyncClient,
  type SyncErrorCode,
  type SyncScope,
} from '@/sync/types';
import type { FakeServer, FakeSignIn } from './FakeServer';

export type CallName = Exclude<keyof SyncClient, 'forget'>;

/** With `lostResponse` the server acts and the device sees a timeout. */
export type Fault = SyncErrorCode | 'lostResponse';

/**
 * Stands between a device and the server. `deliver` makes the server act and
 * returns or throws its answer, so a test can hold, drop or delay either leg.
 */
export type Network = <T>(call: CallName, deliver: () => T) => Promise<T>;

/** One device's `SyncClient`, on any number of fake servers. */
export class FakeSyncClient implements SyncClient {
  /** Every request made, whether or not it arrived. */
  readonly calls: CallName[] = [];
  offline = false;
  network: Network = async (_call, deliver) => deliver();

  private readonly servers: FakeServer[];
  private faults: { fault: Fault; call?: CallName }[] = [];
  private signIn: FakeSignIn | null = null;

  constructor(...servers: FakeServer[]) {
    this.servers = servers;
  }

  /** Fails the next request, or the next one named `call`. */
  failNext(fault: Fault, call?: CallName) {
    this.faults.push({ fault, call });
  }

  async register(serverUrl: string, request: Credentials) {
    const { signIn, recoveryCode } = await this.send(
      'register',
      serverUrl,
      (server) => server.register(request),
    );
    return { account: this.keep(signIn), recoveryCode };
  }

  async login(serverUrl: string, request: Credentials) {
    return this.keep(
      await this.send('login', serverUrl, (server) => server.login(request)),
    );
  }

  async recover(serverUrl: string, request: RecoverRequest) {
    const { signIn, recoveryCode } = await this.send(
      'recover',
      serverUrl,
      (server) => server.recover(request),
    );
    return { account: this.keep(signIn), recoveryCode };
  }

  changePassword({ password, newPassword }: ChangePasswordRequest) {
    return this.sendAs('changePassword', this.signIn?.account, (server, me) =>
      server.changePassword(me, password, newPassword),
    );
  }

  replaceRecoveryCode({ password }: PasswordProof) {
    return this.sendAs(
      'replaceRecoveryCode',
      this.signIn?.account,
      (server, me) => server.replaceRecoveryCode(me, password),
    );
  }

  async deleteAccount({ password }: PasswordProof) {
    await this.sendAs('deleteAccount', this.signIn?.account, (server, me) =>
      server.deleteAccount(me, password),
    );
    this.signIn = null;
  }

  async logout() {
    const told = this.sendAs('logout', this.signIn?.account, (server, me) =>
      server.logout(me),
    );
    this.signIn = null;
    await told.catch(() => undefined);
  }

  async forget() {
    this.signIn = null;
  }

  pull(scope: SyncScope, since: string) {
    return this.sendAs('pull', scope, (server, me) =>
      server.pull(me, scope.epoch, since),
    );
  }

  push(scope: SyncScope, note: NoteContent, revision: string | null) {
    return this.sendAs('push', scope, (server, me) =>
      server.writeNote(me, scope.epoch, note, revision),
    );
  }

  createNotes(scope: SyncScope, notes: NoteContent[]) {
    return this.sendAs('createNotes', scope, (server, signIn) => {
      if (!createNotesRequestSchema.safeParse({ notes }).success) {
        throw new SyncError('invalid');
      }
      return notes.flatMap((note) => {
        const result = server.writeNote(signIn, scope.epoch, note, null);
        return result.status === 'stored'
          ? [{ id: note.id, revision: result.revision }]
          : [];
      });
    });
  }

  remove(scope: SyncScope, deletion: NoteDeletion, revision: string | null) {
    return this.sendAs('remove', scope, (server, me) =>
      server.writeNote(me, scope.epoch, noteMarker(deletion), revision),
    );
  }

  pushLabel<C extends LabelCollection>(
    scope: SyncScope,
    collection: C,
    label: RemoteLabel<C>,
  ) {
    return this.sendAs('pushLabel', scope, (server, me) =>
      server.writeLabel(me, scope.epoch, collection, label),
    );
  }

  private keep(signIn: FakeSignIn) {
    this.signIn = signIn;
    return { ...signIn.account };
  }

  private async sendAs<T>(
    call: CallName,
    scope: SyncScope | undefined,
    handle: (server: FakeServer, me: FakeSignIn) => T,
  ) {
    const me = this.signIn;
    if (
      !me ||
      me.account.serverUrl !== scope?.serverUrl ||
      me.account.accountId !== scope.accountId
    ) {
      throw new SyncError('signedOut');
    }
    return this.send(call, scope.serverUrl, (server) => handle(server, me));
  }

  private async send<T>(
    call: CallName,
    serverUrl: string,
    handle: (server: FakeServer) => T,
  ) {
    this.calls.push(call);
    const server = this.servers.find(({ url }) => url === serverUrl);
    if (!server || this.offline) throw new SyncError('unreachable');
    const due = this.faults.findIndex((next) => (next.call ?? call) === call);
    const fault = due < 0 ? null : this.faults.splice(due, 1)[0].fault;
    if (fault && fault !== 'lostResponse') {
      throw new SyncError(fault, fault === 'reset' ? server.epoch : undefined);
    }
    const answer = await this.network(call, () => handle(server));
    if (fault) throw new SyncError('timeout');
    return answer;
  }
}
