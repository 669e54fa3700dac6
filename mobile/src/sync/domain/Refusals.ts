import type { Entry } from '@/notes/domain/entries';
import { latest } from '@/notes/domain/lineage';
import { SyncError } from '../types';
import type { Refusal } from './status';

function versionOf(entry: Entry): string {
  const version =
    entry.kind === 'notes'
      ? latest(entry.value.lineage)
      : entry.value.updatedAt;
  return `${entry.kind}/${version}/${entry.value.id}`;
}

/** The versions that the server refused, so that each edit does not resend them. */
export class Refusals {
  private byVersion = new Map<string, Refusal>();

  has(entry: Entry): boolean {
    return this.byVersion.size > 0 && this.byVersion.has(versionOf(entry));
  }

  list(): Refusal[] {
    return [...this.byVersion.values()];
  }

  /** Notes an error that concerns `entry` alone, and throws any other. */
  take(entry: Entry, error: unknown): void {
    if (!(error instanceof SyncError && error.refusesRecord)) throw error;
    const refusal = { kind: entry.kind, id: entry.value.id, code: error.code };
    this.byVersion.set(versionOf(entry), refusal);
  }

  keepOnly(unsent: readonly Entry[]): void {
    const versions = new Set(unsent.map(versionOf));
    this.byVersion = new Map(
      [...this.byVersion].filter(([version]) => versions.has(version)),
    );
  }

  clear(): void {
    this.byVersion.clear();
  }
}
