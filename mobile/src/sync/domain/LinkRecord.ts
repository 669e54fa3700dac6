import { NO_REVISION, revisionSchema } from '@inktally/contract';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { KeyValueStore } from '@/device/types';
import { StorageError } from '@/notes/domain/errors';
import {
  decodeValue,
  encodeValue,
  readValues,
} from '@/notes/domain/storedValue';

const LINK_KEY = 'sync:link';

const accountSchema = z.object({
  serverUrl: z.string(),
  accountId: z.string(),
  accountLabel: z.string(),
  epoch: z.string(),
});

const linkSchema = z.object({
  /** Whether the notes here have ever been an account's. */
  claimed: z.boolean(),
  /** That account, with the epoch that the cursor and revisions come from. */
  owner: accountSchema.nullable(),
  signedIn: accountSchema.nullable(),
  cursor: revisionSchema,
  /** The notes' revisions are from before `owner`, and yet to be forgotten. */
  staleRevisions: z.boolean(),
  /** The unreadable records for whose sake the account was last pulled whole. */
  refetched: z.array(z.string()),
  lastSyncAt: z.number().nullable(),
});
export type Link = z.infer<typeof linkSchema>;

const NO_LINK: Link = {
  claimed: false,
  owner: null,
  signedIn: null,
  cursor: NO_REVISION,
  staleRevisions: false,
  refetched: [],
  lastSyncAt: null,
};

/** What ties this device's notes to an account. It changes in one write. */
export class LinkRecord {
  value = NO_LINK;
  private readonly mutex = new Mutex();

  constructor(private readonly storage: KeyValueStore) {}

  /** An unreadable record leaves the notes claimed, by someone unknown. */
  read(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const [text] = await readValues(this.storage, [LINK_KEY]);
      const link = decodeValue(text, linkSchema);
      this.value =
        typeof link === 'string'
          ? { ...NO_LINK, claimed: text !== null }
          : link;
    });
  }

  update(change: Partial<Link>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const link = { ...this.value, ...change };
      try {
        await this.storage.setMany([[LINK_KEY, encodeValue(link)]]);
      } catch (cause) {
        throw new StorageError(cause);
      }
      this.value = link;
    });
  }
}
