import type {
  LabelCollection,
  NoteContent,
  RemoteLabel,
} from '@inktally/contract';
import type { Config } from '../core/config';
import { Refusal } from '../core/Refusal';
import type { Database } from './Database';

export type Collection = 'notes' | LabelCollection;
type Content = NoteContent | RemoteLabel;

export interface Stored<T> {
  revision: string;
  content: T;
}

export interface Changes {
  /** The account's latest revision. */
  head: string;
  records: (Stored<Content> & { collection: Collection })[];
}

export type WriteOutcome<T> =
  | { stored: true; revision: string }
  | { stored: false; current: Stored<T> | undefined };

interface Row {
  revision: string;
  content: string;
}

export const PAGE_ROWS = 500;
/** A page ends with the record that passes this size. */
export const PAGE_BYTES = 1_000_000;

/** A marker can outweigh a short note, and a full account must be able to delete. */
const MARKER_HEADROOM = 1.1;

export const WRITE_RECORD = {
  name: 'writeRecord',
  text: 'SELECT * FROM write_record($1, $2, $3, $4, $5, $6, $7)',
};

function parsed<T>({ revision, content }: Row): Stored<T> {
  return { revision, content: JSON.parse(content) as T };
}

function isMarker(content: Content): boolean {
  return 'deletedAt' in content
    ? content.deletedAt !== null
    : 'deleted' in content;
}

/** Notes, folders, tags and colours. Every call is about one account. */
export class RecordRepository {
  constructor(
    private readonly db: Database,
    private readonly config: Config,
  ) {}

  async changes(accountId: string, since: string): Promise<Changes> {
    const rows = await this.db.query<
      Row & { head: string; collection: Collection }
    >(
      {
        name: 'changes',
        text: `SELECT a.revision AS head, r.collection, r.revision, r.content
               FROM accounts a LEFT JOIN (
                 SELECT collection, revision, content,
                   sum(bytes) OVER (ORDER BY revision) - bytes AS bytes_before
                 FROM records WHERE account_id = $1 AND revision > $2
                 ORDER BY revision LIMIT ${PAGE_ROWS}
               ) r ON r.bytes_before < ${PAGE_BYTES}
               WHERE a.id = $1 ORDER BY r.revision`,
      },
      [accountId, since],
    );
    if (rows.length === 0) throw new Refusal('signedOut');
    return {
      head: rows[0].head,
      records: rows
        .filter((row) => row.content)
        .map((row) => ({
          collection: row.collection,
          ...parsed<Content>(row),
        })),
    };
  }

  async note(
    accountId: string,
    id: string,
  ): Promise<Stored<NoteContent> | undefined> {
    const [row] = await this.db.query<Row>(
      `SELECT revision, content FROM records
       WHERE account_id = $1 AND collection = 'notes' AND id = $2`,
      [accountId, id],
    );
    return row && parsed(row);
  }

  /** With no `expectedRevision`, the later `updatedAt` wins. */
  async write<T extends Content>(
    accountId: string,
    collection: Collection,
    content: T,
    expectedRevision?: string,
  ): Promise<WriteOutcome<T>> {
    const { accountBytes } = this.config;
    const [row] = await this.db.query<
      Row & { outcome: 'stored' | 'kept' | 'full' | 'noAccount' }
    >(WRITE_RECORD, [
      accountId,
      collection,
      content.id,
      expectedRevision,
      content.updatedAt,
      JSON.stringify(content),
      Math.round(accountBytes * (isMarker(content) ? MARKER_HEADROOM : 1)),
    ]);
    switch (row.outcome) {
      case 'stored':
        return { stored: true, revision: row.revision };
      case 'kept':
        return {
          stored: false,
          current: row.content ? parsed(row) : undefined,
        };
      case 'full':
        throw new Refusal('storageFull', {
          message: `The account's ${accountBytes / 1_000_000} MB of storage is full.`,
        });
      case 'noAccount':
        throw new Refusal('signedOut');
    }
  }
}
