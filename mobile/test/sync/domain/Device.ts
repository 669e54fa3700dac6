import { createNotesStore } from '@/notes/domain/createNotesStore';
import type { Note, NotesStore, RestoreReceipt } from '@/notes/types';
import { createSyncEngine } from '@/sync/domain/createSyncEngine';
import type { SyncEngine } from '@/sync/domain/status';
import { createMemoryStorage } from '../../support/memoryStorage';
import { TestClock } from '../../support/TestClock';
import { notesOf, testCrypto } from '../../support/testStore';
import type { FakeServer } from '../FakeServer';
import { FakeSyncClient } from '../FakeSyncClient';

export const PASSWORD = 'correct horse';

/** A phone: the real store and engine, on storage that outlives a restart. */
export class Device {
  readonly client: FakeSyncClient;
  storage = createMemoryStorage();
  store!: NotesStore;
  engine!: SyncEngine;

  /** What the writer has on screen, which a restart takes away. */
  screen: {
    editing?: Note;
    deletedId?: string;
    restored?: { receipt: RestoreReceipt; before: Note[]; after: Note[] };
  } = {};

  constructor(
    private readonly server: FakeServer,
    readonly clock = new TestClock(),
    private readonly crypto = testCrypto,
  ) {
    this.client = new FakeSyncClient(server);
  }

  get notes() {
    return notesOf(this.store);
  }

  get status() {
    return this.engine.status.getState();
  }

  /** Kills the app, if it runs, and starts it. */
  async restart() {
    this.engine?.stop();
    this.clock.dropTimers();
    this.screen = {};
    const storage = (this.storage = this.storage.restart());
    const { client, crypto } = this;
    const { now, schedule } = this.clock;
    const store = createNotesStore({ storage, crypto, now, schedule });
    this.store = store;
    this.engine = createSyncEngine({ store, client, storage, now, schedule });
    await Promise.all([store.load(), this.engine.start()]);
  }

  async signIn(username: string) {
    await this.engine.connect(
      await this.client.login(this.server.url, {
        username,
        password: PASSWORD,
      }),
    );
  }
}
