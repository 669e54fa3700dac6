import type { Replica } from '@/notes/domain/entries';
import type { SyncClient, SyncScope } from '../types';
import type { LinkRecord } from './LinkRecord';
import type { Refusals } from './Refusals';

/** What one sync works with. */
export interface Exchange {
  client: SyncClient;
  scope: SyncScope;
  replica: Replica;
  link: LinkRecord;
  refusals: Refusals;
  /** Every request and write goes through this, which refuses after Disconnect. */
  step<T>(work: () => Promise<T>): Promise<T>;
}
