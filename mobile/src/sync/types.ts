import type {
  ApiErrorCode,
  ChangePasswordRequest,
  ChangesPage,
  CreatedNote,
  Credentials,
  LabelCollection,
  NoteContent,
  NoteDeletion,
  PasswordProof,
  RecoverRequest,
  RemoteLabel,
  RemoteNote,
} from '@inktally/contract';

/** Whose notes a call is about, and the epoch that its revisions come from. */
export interface SyncScope {
  serverUrl: string;
  accountId: string;
  epoch: string;
}

export interface Account extends SyncScope {
  accountLabel: string;
}

export interface AccountWithCode {
  account: Account;
  recoveryCode: string;
}

export type WriteResult =
  | { status: 'stored'; revision: string }
  /** `current` may be a marker, and is null if the server never held the note. */
  | { status: 'conflict'; current: RemoteNote | null };

export type SyncErrorCode =
  | ApiErrorCode
  | 'unreachable'
  | 'timeout'
  /** Something answered, but not as an Inktally server does. */
  | 'badAnswer';

/** After a failure that the server did not word, a write may yet have happened. */
export class SyncError extends Error {
  constructor(
    readonly code: SyncErrorCode,
    /** With `reset`: the epoch to use from now on. */
    readonly epoch?: string,
  ) {
    super(`Sync failed: ${code}`);
    this.name = 'SyncError';
  }

  /** The server refused this one record, and may well take the others. */
  get refusesRecord(): boolean {
    return ['invalid', 'tooLarge', 'storageFull'].includes(this.code);
  }
}

/**
 * One device's way to a sync server. It holds at most one sign-in and renews
 * its tokens itself. Calls reject with a `SyncError`; one whose scope is not
 * the signed-in account's rejects with `signedOut` and sends nothing.
 */
export interface SyncClient {
  register(serverUrl: string, request: Credentials): Promise<AccountWithCode>;
  login(serverUrl: string, request: Credentials): Promise<Account>;
  recover(serverUrl: string, request: RecoverRequest): Promise<AccountWithCode>;
  changePassword(request: ChangePasswordRequest): Promise<void>;
  replaceRecoveryCode(request: PasswordProof): Promise<string>;
  deleteAccount(request: PasswordProof): Promise<void>;
  /** Drops the sign-in at once, then tells the server if it can be reached. */
  logout(): Promise<void>;
  /** Drops the sign-in with no request. */
  forget(): Promise<void>;

  /** One page of what changed after `since`: each record once, as it is now. */
  pull(scope: SyncScope, since: string): Promise<ChangesPage>;
  /** `revision` is null for a note that the server is not known to hold. */
  push(
    scope: SyncScope,
    note: NoteContent,
    revision: string | null,
  ): Promise<WriteResult>;
  /** Stores `notes` in one request, skipping each whose id exists on the server. */
  createNotes(scope: SyncScope, notes: NoteContent[]): Promise<CreatedNote[]>;
  /** Leaves a marker, also for a note that the server never held. */
  remove(
    scope: SyncScope,
    deletion: NoteDeletion,
    revision: string | null,
  ): Promise<WriteResult>;
  /** Resolves to the record that stands: the server's, unless this is newer. */
  pushLabel<C extends LabelCollection>(
    scope: SyncScope,
    collection: C,
    label: RemoteLabel<C>,
  ): Promise<RemoteLabel<C>>;
}
