import {
  noteContentSchema,
  noteMarker,
  usernameKey,
  type ChangesPage,
  type Credentials,
  type LabelCollection,
  type NoteContent,
  type RecoverRequest,
  type RemoteLabel,
  type RemoteNote,
} from '@inktally/contract';
import { SyncError, type Account, type WriteResult } from '@/sync/types';

interface StoredRecord {
  collection: 'notes' | LabelCollection;
  revision: number;
  record: NoteContent | RemoteLabel;
}

interface StoredAccount extends Credentials {
  id: string;
  recoveryCode: string;
  revision: number;
  /** In order of revision. */
  records: Map<string, StoredRecord>;
}

export type ServerSnapshot = ReadonlyMap<string, StoredAccount>;

/** One device's sign-in, which the server can end. */
export interface FakeSignIn {
  account: Account;
}

const overTheWire = <T>(value: T): T => JSON.parse(JSON.stringify(value));

const copyAccounts = (accounts: ServerSnapshot) =>
  new Map(
    [...accounts].map(([id, account]) => [
      id,
      { ...account, records: new Map(account.records) },
    ]),
  );

const asRemoteNote = ({ record, revision }: StoredRecord) =>
  overTheWire({ ...record, remoteRevision: String(revision) }) as RemoteNote;

/** The sync server in memory. Devices reach it through `FakeSyncClient`. */
export class FakeServer {
  pageRows = 500;
  private restores = 0;
  private serial = 0;
  private accounts = new Map<string, StoredAccount>();
  private signIns = new Set<FakeSignIn>();

  constructor(readonly url = 'https://sync.example') {}

  get epoch() {
    return `epoch-${this.restores}`;
  }

  snapshot(): ServerSnapshot {
    return copyAccounts(this.accounts);
  }

  /** A database restore. `keepEpoch` is one whose last step was forgotten. */
  rollBack(snapshot: ServerSnapshot, { keepEpoch = false } = {}) {
    this.accounts = copyAccounts(snapshot);
    if (!keepEpoch) this.restores++;
  }

  endSignIns(accountId: string, except?: FakeSignIn) {
    for (const signIn of this.signIns) {
      if (signIn.account.accountId === accountId && signIn !== except) {
        this.signIns.delete(signIn);
      }
    }
  }

  /** An account's notes and markers, for assertions. */
  notesOf(accountId: string) {
    return [...(this.accounts.get(accountId)?.records.values() ?? [])]
      .filter(({ collection }) => collection === 'notes')
      .map(asRemoteNote);
  }

  register(credentials: Credentials) {
    if (this.named(credentials.username)) throw new SyncError('usernameTaken');
    const account: StoredAccount = {
      ...credentials,
      id: `account-${++this.serial}`,
      recoveryCode: `code-${this.serial}`,
      revision: 0,
      records: new Map(),
    };
    this.accounts.set(account.id, account);
    return { signIn: this.admit(account), recoveryCode: account.recoveryCode };
  }

  login({ username, password }: Credentials) {
    const account = this.named(username);
    if (account?.password !== password) throw new SyncError('wrongCredentials');
    return this.admit(account);
  }

  recover({ username, recoveryCode, newPassword }: RecoverRequest) {
    const account = this.named(username);
    if (account?.recoveryCode !== recoveryCode) {
      throw new SyncError('wrongCredentials');
    }
    account.password = newPassword;
    account.recoveryCode = `code-${++this.serial}`;
    this.endSignIns(account.id);
    return { signIn: this.admit(account), recoveryCode: account.recoveryCode };
  }

  logout(signIn: FakeSignIn) {
    this.signIns.delete(signIn);
  }

  changePassword(signIn: FakeSignIn, password: string, newPassword: string) {
    const account = this.confirmed(signIn, password);
    account.password = newPassword;
    this.endSignIns(account.id, signIn);
  }

  replaceRecoveryCode(signIn: FakeSignIn, password: string) {
    const account = this.confirmed(signIn, password);
    account.recoveryCode = `code-${++this.serial}`;
    return account.recoveryCode;
  }

  deleteAccount(signIn: FakeSignIn, password: string) {
    const { id } = this.confirmed(signIn, password);
    this.endSignIns(id);
    this.accounts.delete(id);
  }

  pull(signIn: FakeSignIn, epoch: string, since: string): ChangesPage {
    const account = this.inEpoch(signIn, epoch);
    if (Number(since) > account.revision) {
      throw new SyncError('reset', this.epoch);
    }
    const changed = [...account.records.values()].filter(
      ({ revision }) => revision > Number(since),
    );
    const rows = changed.slice(0, this.pageRows);
    const rowsOf = (name: string) =>
      rows.filter(({ collection }) => collection === name);
    const labels = <C extends LabelCollection>(name: C) =>
      rowsOf(name).map(({ record }) => overTheWire(record) as RemoteLabel<C>);
    return {
      notes: rowsOf('notes').map(asRemoteNote),
      folders: labels('folders'),
      tags: labels('tags'),
      palette: labels('palette'),
      cursor: String(rows.at(-1)?.revision ?? since),
      hasMore: changed.length > rows.length,
    };
  }

  writeNote(
    signIn: FakeSignIn,
    epoch: string,
    note: NoteContent,
    revision: string | null,
  ): WriteResult {
    const account = this.inEpoch(signIn, epoch);
    const { data } = noteContentSchema.safeParse(note);
    if (!data) throw new SyncError('invalid');
    const stored = account.records.get(`notes/${note.id}`);
    if ((stored?.revision ?? 0) !== Number(revision)) {
      return {
        status: 'conflict',
        current: stored ? asRemoteNote(stored) : null,
      };
    }
    const { deletedAt } = data;
    const kept = deletedAt === null ? data : noteMarker({ ...data, deletedAt });
    return { status: 'stored', revision: this.store(account, 'notes', kept) };
  }

  writeLabel<C extends LabelCollection>(
    signIn: FakeSignIn,
    epoch: string,
    collection: C,
    label: RemoteLabel<C>,
  ) {
    const account = this.inEpoch(signIn, epoch);
    const stored = account.records.get(`${collection}/${label.id}`)?.record;
    if (stored && stored.updatedAt >= label.updatedAt) {
      return overTheWire(stored) as RemoteLabel<C>;
    }
    this.store(account, collection, overTheWire(label));
    return overTheWire(label);
  }

  private store(
    account: StoredAccount,
    collection: StoredRecord['collection'],
    record: StoredRecord['record'],
  ) {
    const key = `${collection}/${record.id}`;
    const revision = ++account.revision;
    account.records.delete(key);
    account.records.set(key, { collection, revision, record });
    return String(revision);
  }

  private named(username: string) {
    return [...this.accounts.values()].find(
      (account) => usernameKey(account.username) === usernameKey(username),
    );
  }

  private admit({ id, username }: StoredAccount) {
    const signIn = {
      account: {
        serverUrl: this.url,
        accountId: id,
        accountLabel: username,
        epoch: this.epoch,
      },
    };
    this.signIns.add(signIn);
    return signIn;
  }

  private signedIn(signIn: FakeSignIn) {
    const account = this.accounts.get(signIn.account.accountId);
    if (!account || !this.signIns.has(signIn)) throw new SyncError('signedOut');
    return account;
  }

  private confirmed(signIn: FakeSignIn, password: string) {
    const account = this.signedIn(signIn);
    if (account.password !== password) throw new SyncError('wrongPassword');
    return account;
  }

  private inEpoch(signIn: FakeSignIn, epoch: string) {
    const account = this.signedIn(signIn);
    if (epoch !== this.epoch) throw new SyncError('reset', this.epoch);
    return account;
  }
}
