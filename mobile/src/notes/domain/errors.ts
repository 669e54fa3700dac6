export type StorageFailure = 'diskFull' | 'other';

/** How SQLite, Foundation, POSIX and IndexedDB each say that there is no room. */
const DISK_FULL =
  /SQLITE_FULL|disk is full|Code=640\b|ENOSPC|No space left|QuotaExceeded/i;

/** The device's storage refused a read or a write. */
export class StorageError extends Error {
  readonly reason: StorageFailure;

  constructor(cause: unknown) {
    super(String(cause), { cause });
    this.name = 'StorageError';
    this.reason = DISK_FULL.test(this.message) ? 'diskFull' : 'other';
  }
}

/** Why a write failed, for wording it. */
export function storageFailureOf(error: unknown): StorageFailure {
  return new StorageError(error).reason;
}

export type NameProblem = 'empty' | 'tooLong' | 'hasSpace' | 'taken';

/** A folder, tag or colour cannot have the name that it was given. */
export class NameError extends Error {
  readonly problem: NameProblem;

  constructor(problem: NameProblem) {
    super(`The name cannot be used: ${problem}`);
    this.name = 'NameError';
    this.problem = problem;
  }
}

/** Runs work that the caller can do without, and tells whether it got done. */
export async function succeeds(work: () => unknown): Promise<boolean> {
  try {
    await work();
    return true;
  } catch {
    return false;
  }
}
