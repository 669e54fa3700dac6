import { describe, expect, test, vi } from 'vitest';
import { UNDO_DELETE_MS } from '@/notes/domain/deletion';
import { settle } from '../../support/TestClock';
import { bodiesOf } from '../../support/testStore';
import {
  goOffline,
  holdAnswer,
  noteOn,
  sync,
  twoDevices,
  write,
} from './twoDevices';

describe('the queue', () => {
  test('keeps an offline edit pending across a restart, then sends it', async () => {
    const { a, id, onServer } = await twoDevices();
    goOffline(a);
    await write(a, id, 'offline');
    await a.restart();
    await a.clock.advance(1000);
    expect(noteOn(a, id).syncState).toBe('pending');
    expect(a.status).toMatchObject({ phase: 'failed', error: 'unreachable' });

    await sync(a);
    expect(onServer()).toEqual(['offline']);
    expect(a.status).toMatchObject({
      phase: 'idle',
      error: null,
      lastSyncAt: a.clock.now(),
    });
  });

  test('retries at doubling intervals of at most five minutes', async () => {
    const { a, id } = await twoDevices();
    goOffline(a);
    await write(a, id, 'offline');
    const waits = [];
    for (let seconds = 1; waits.length < 10; seconds++) {
      const { length } = a.client.calls;
      await a.clock.advance(1000);
      if (a.client.calls.length === length) continue;
      waits.push(seconds);
      seconds = 0;
    }
    expect(waits).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  test('an edit costs a pull and a push, and is not downloaded again', async () => {
    const { a, b, id } = await twoDevices();
    a.client.calls.length = b.client.calls.length = 0;
    const pull = vi.spyOn(a.client, 'pull');
    await write(a, id, 'edit');
    await sync(a, b);
    await b.clock.advance(3_600_000);
    expect([a.client.calls, b.client.calls]).toEqual([
      ['pull', 'push', 'pull'],
      ['pull'],
    ]);
    expect(pull.mock.settledResults[1].value.notes).toEqual([]);
  });

  test('runs one sync at a time', async () => {
    const { a } = await twoDevices();
    a.client.calls.length = 0;
    const release = holdAnswer(a, 'pull');
    for (let asks = 0; asks < 5; asks++) void a.engine.syncNow();
    await settle();
    expect(a.client.calls).toEqual(['pull']);
    await release();
    expect(a.client.calls).toEqual(['pull', 'pull']);
  });

  test('goes on past a refused note, and offers it again when asked', async () => {
    const { a, id, onServer } = await twoDevices();
    a.client.failNext('tooLarge', 'createNotes');
    a.client.failNext('tooLarge', 'push');
    const [huge] = await a.store.addNotes([
      { body: 'huge' },
      { body: 'small' },
    ]);
    await write(a, id, 'edit');
    expect(onServer()).toEqual(['edit', 'small']);
    expect(a.status.refused).toEqual([
      { kind: 'notes', id: huge.id, code: 'tooLarge' },
    ]);
    await sync(a);
    expect([onServer().length, a.status.refused]).toEqual([3, []]);
  });

  test('on a full disk still sends its own text, and skips nothing', async () => {
    const { a, b, id, onServer } = await twoDevices();
    goOffline(b);
    await write(b, id, 'mine');
    await a.store.addNotes([{ body: 'x'.repeat(9000) }]);
    b.storage.capacityBytes = b.storage.usedBytes();
    await sync(b);
    expect([b.status.error, onServer()[0]]).toEqual(['diskFull', 'mine']);
    b.storage.capacityBytes = Infinity;
    await sync(b);
    expect(b.notes).toHaveLength(2);
  });

  test('fetches a note again that has become unreadable', async () => {
    const { a, id } = await twoDevices();
    a.storage.values.set(`notes:notes:0:${id}`, '{');
    await a.restart();
    await settle();
    expect(bodiesOf(a.store)).toEqual(['shared']);
  });
});

describe('the connection', () => {
  test('an ended sign-in asks to reconnect, and then carries on', async () => {
    const { server, a, id, ada, onServer } = await twoDevices();
    server.endSignIns(ada);
    await write(a, id, 'waiting');
    a.client.calls.length = 0;
    await a.clock.advance(3_600_000);
    expect([a.status.phase, a.client.calls]).toEqual(['reconnect', []]);
    await a.signIn('ada');
    await settle();
    expect(onServer()).toEqual(['waiting']);
  });

  test('Disconnect drops an answer that is on its way', async () => {
    const { a, b, id } = await twoDevices();
    await write(b, id, 'late');
    const release = holdAnswer(a, 'pull');
    void a.engine.syncNow();
    await settle();
    await a.engine.disconnect();
    await release();
    expect(a.notes).toMatchObject([{ body: 'shared', syncState: 'local' }]);
    expect(a.status).toMatchObject({ phase: 'off', account: null });
  });

  test('a deletion made while disconnected reaches the account later', async () => {
    const { a, id, onServer } = await twoDevices();
    await a.engine.disconnect();
    await a.store.deleteNote(id);
    await a.restart();
    await a.signIn('ada');
    await settle();
    expect([a.notes, onServer()]).toEqual([[], ['']]);
  });
});

describe('another account', () => {
  test('gets nothing until the writer chooses, also after a restart', async () => {
    const { a, id } = await twoDevices();
    await a.signIn('ben');
    a.client.calls.length = 0;
    await a.restart();
    await write(a, id, 'private');
    await sync(a);
    expect(a.client.calls).toEqual([]);
    expect(a.status).toMatchObject({
      phase: 'needsChoice',
      account: { accountLabel: 'ben' },
      owner: { accountLabel: 'ada' },
    });
  });

  test.each([
    ['add', ['shared']],
    ['remove', []],
  ] as const)(
    'after "%s" holds %j, and no deletions',
    async (choice, bodies) => {
      const { a, ben, onServer } = await twoDevices();
      goOffline(a);
      const [gone] = await a.store.addNotes([{ body: 'gone' }]);
      await a.store.deleteNote(gone.id);
      await sync(a);
      await a.signIn('ben');
      await a.engine.choose(choice);
      await a.clock.advance(UNDO_DELETE_MS);
      expect([bodiesOf(a.store), onServer(ben), onServer()]).toEqual([
        bodies,
        bodies,
        ['shared'],
      ]);
    },
  );

  test('is assumed when the record of the owner cannot be read', async () => {
    const { a } = await twoDevices();
    a.storage.values.set('sync:link', '{');
    await a.restart();
    await a.signIn('ben');
    expect(a.status).toMatchObject({ phase: 'needsChoice', owner: null });
  });
});
