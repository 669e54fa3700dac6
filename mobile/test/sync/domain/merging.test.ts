import { describe, expect, test, vi } from 'vitest';
import { UNDO_DELETE_MS } from '@/notes/domain/deletion';
import { bodiesOf } from '../../support/testStore';
import { Device } from './Device';
import {
  goOffline,
  holdAnswer,
  noteOn,
  sync,
  twoDevices,
  write,
} from './twoDevices';

describe('no conflict', () => {
  test('an edit made while the note is on its way is sent too', async () => {
    const { a, id, onServer } = await twoDevices();
    const release = holdAnswer(a, 'push');
    await write(a, id, 'one');
    await write(a, id, 'two');
    await release();
    expect([onServer(), noteOn(a, id).syncState]).toEqual([['two'], 'synced']);
  });

  test('after a lost response', async () => {
    const { a, id, onServer } = await twoDevices();
    a.client.failNext('lostResponse', 'push');
    await write(a, id, 'one');
    await write(a, id, 'two');
    expect(onServer()).toEqual(['two']);
  });

  test('for equal bodies', async () => {
    const { a, b, id, onServer } = await twoDevices();
    await write(a, id, 'same');
    await write(b, id, 'same');
    expect(onServer()).toEqual(['same']);
  });

  test.each([
    ['the text', 0],
    ['the labels', 1],
  ])(
    'between labels and a long spell of typing, when %s sync first',
    async (_, first) => {
      const { a, b, id } = await twoDevices();
      goOffline(a, b);
      await a.store.setLabels(id, { pinned: true });
      for (let saves = 1; saves <= 40; saves++) await write(a, id, `v${saves}`);
      await b.store.setLabels(id, { colorId: 'red' });
      await sync([a, b][first], a, b, a);
      for (const { notes } of [a, b]) {
        expect(notes).toMatchObject([
          { body: 'v40', colorId: 'red', pinned: true },
        ]);
      }
    },
  );

  test('for an old backup restored on a new phone before signing in', async () => {
    const { server, a, id, onServer } = await twoDevices();
    const c = new Device(server);
    await c.restart();
    await c.store.restore(await a.store.snapshot(), 'replace');
    await write(a, id, 'later');
    await c.signIn('ada');
    await sync(c);
    expect([bodiesOf(c.store), onServer()]).toEqual([['later'], ['later']]);
  });
});

describe('a real conflict', () => {
  async function conflicting() {
    const world = await twoDevices();
    const { a, b, id } = world;
    goOffline(b);
    await write(a, id, 'older');
    b.clock.tick(1000);
    await write(b, id, 'newer');
    return world;
  }

  test('keeps the newer text in the note and the other in a copy, everywhere', async () => {
    const { a, b, id } = await conflicting();
    const states = new Set();
    b.store.onChange(() => states.add(noteOn(b, id).syncState));
    const beforeReplace = vi.fn();
    a.store.plugIn({ beforeReplace });
    await sync(b, a);
    expect([...states]).toEqual(['pending', 'conflict', 'synced']);
    expect(beforeReplace.mock.calls).toMatchObject([
      [[{ note: { body: 'older' }, reason: 'pull' }]],
    ]);
    expect(a.notes).toEqual(b.notes);
    expect(a.notes).toMatchObject([
      { id, body: 'newer' },
      { conflictOf: id, body: 'older' },
    ]);
  });

  test('leaves the loser on the server for as long as its copy is refused', async () => {
    const { b, onServer } = await conflicting();
    b.client.failNext('storageFull', 'push');
    await sync(b);
    expect(onServer()).toEqual(['older']);
  });

  test('killed at each write, ends with both texts once', async () => {
    for (let writes = 0, killed = true; killed; writes++) {
      const { b, onServer } = await conflicting();
      b.storage.killAfter(writes);
      await sync(b);
      killed = b.storage.killed;
      await b.restart();
      await sync(b);
      expect(onServer()).toEqual(['newer', 'older']);
    }
  });

  test.each(['delete', 'Replace all'])(
    'survives a %s of a copy that arrived before its winner',
    async (way) => {
      const { a, b, onServer } = await conflicting();
      const backup = await a.store.snapshot();
      b.client.failNext('lostResponse', 'push');
      await sync(b, a);
      expect(bodiesOf(a.store)).toEqual(['older', 'older']);

      if (way === 'delete') await a.store.deleteNote(a.notes[1].id);
      else await a.store.restore(backup, 'replace');
      await a.clock.advance(UNDO_DELETE_MS);
      await sync(b, a);
      expect(onServer()).toEqual(['', 'newer', 'older']);
    },
  );

  test('between two open editors leaves one copy, not one for each save', async () => {
    const { a, b, id } = await twoDevices();
    const bases = [noteOn(a, id), noteOn(b, id)];
    for (let turn = 0; turn < 8; turn++) {
      const side = turn % 2;
      const request = { base: bases[side], body: `draft ${turn}` };
      bases[side] = (await [a, b][side].store.save(request)).note;
      await sync(a, b, a);
    }
    expect(bodiesOf(a.store)).toEqual(['draft 6', 'draft 7']);
  });

  test('keeps an outgrown copy if its later draft is deleted meanwhile', async () => {
    const { a, b, id } = await conflicting();
    const base = noteOn(a, id);
    await sync(b, a);
    goOffline(a);
    await a.store.save({ base, body: 'older still' });
    // The new copy arrives and then the winner, but `a` never gets to tidy up.
    for (let pushes = 0; pushes < 2; pushes++) {
      a.client.failNext('lostResponse', 'push');
      await sync(a, b);
    }
    expect(bodiesOf(b.store)).toEqual(['newer', 'older still']);
    expect(bodiesOf(a.store)).toEqual(['newer', 'older', 'older still']);

    await a.store.deleteNote(id);
    await sync(a, b);
    await a.clock.advance(UNDO_DELETE_MS);
    await sync(a, b);
    expect(bodiesOf(b.store)).toEqual(['newer', 'older']);
  });

  test.each([
    ['sends no lineage', { lineage: [], contentHash: '' }],
    ['sends back the lineage that it read', {}],
  ])('is seen with a client that %s', async (_, fields) => {
    const { a, b, id, onServer } = await twoDevices();
    const note = noteOn(a, id);
    await a.client.push(
      a.status.account!,
      { ...note, ...fields, body: 'foreign' },
      note.remoteRevision,
    );
    await write(b, id, 'ours');
    expect(onServer()).toEqual(['foreign', 'ours']);
  });
});

describe('a deletion', () => {
  test('is sent when its Undo is over, and purges on other devices', async () => {
    const { a, b, id, onServer } = await twoDevices();
    const purged = vi.fn();
    b.store.plugIn({ purged });
    await a.store.deleteNote(id);
    await sync(a);
    expect(onServer()).toEqual(['shared']);
    await a.clock.advance(UNDO_DELETE_MS);
    await sync(b);
    expect([onServer(), b.storage.contains('shared"')]).toEqual([[''], false]);
    expect(purged).toHaveBeenCalledExactlyOnceWith([id]);
  });

  test.each([
    ['deletion', 0],
    ['edit', 1],
  ])('loses to an edit when the %s syncs first', async (_, first) => {
    const { a, b, id } = await twoDevices();
    goOffline(a, b);
    await a.store.deleteNote(id);
    await a.clock.advance(UNDO_DELETE_MS);
    await write(b, id, 'edited');
    await sync([a, b][first], a, b, a);
    expect([...a.notes, ...b.notes]).toMatchObject([
      { id, body: 'edited' },
      { id, body: 'edited' },
    ]);
  });

  test('that is undone outlives an older text restored elsewhere', async () => {
    const { a, b, id, onServer } = await twoDevices();
    const backup = await a.store.snapshot();
    await write(a, id, 'later');
    await sync(b);
    goOffline(b);
    await a.store.restore(backup, 'replace');
    await b.store.deleteNote(id);
    await b.store.undoDelete(id);
    await sync(a, b);
    expect(onServer()).toEqual(['later', 'shared']);
  });

  test('by undoing a restore spares a note that the account had all along', async () => {
    const { a, b, onServer } = await twoDevices();
    goOffline(b);
    await a.store.addNotes([{ body: 'unseen' }]);
    await (await b.store.restore(await a.store.snapshot(), 'merge')).undo();
    await sync(a, b);
    expect(onServer()).toEqual(['shared', 'unseen']);
  });
});

describe('labels', () => {
  test('of the same name merge into the lowest id', async () => {
    const { a, b } = await twoDevices();
    goOffline(a, b);
    const folders = [
      await a.store.createFolder('Work'),
      await b.store.createFolder('work'),
    ];
    const [x] = await a.store.addNotes([
      { body: 'x', folderId: folders[0].id },
    ]);
    const [y] = await b.store.addNotes([
      { body: 'y', folderId: folders[1].id },
    ]);
    await sync(a, b, a);
    const [lowest] = folders.map(({ id }) => id).sort();
    for (const device of [a, b]) {
      expect(device.store.state.getState().folders).toMatchObject([
        { id: lowest },
      ]);
      expect([x, y].map(({ id }) => noteOn(device, id).folderId)).toEqual([
        lowest,
        lowest,
      ]);
    }
  });

  test('take the later change, also from a slower clock', async () => {
    const { a, b } = await twoDevices();
    a.clock.tick(3_600_000);
    await a.store.updateColor('red', { label: 'First' });
    await sync(a, b);
    await b.store.updateColor('red', { label: 'Second' });
    await sync(b, a);
    expect(a.store.state.getState().palette[0].label).toBe('Second');
  });
});

test.each([false, true])(
  'a server rolled back gets everything again (same epoch: %s)',
  async (keepEpoch) => {
    const { server, a, b, id, onServer } = await twoDevices();
    const [doomed] = await a.store.addNotes([{ body: 'doomed' }]);
    await sync(a);
    const snapshot = server.snapshot();
    await write(a, id, 'later');
    await a.store.addNotes([{ body: 'new' }]);
    await a.store.deleteNote(doomed.id);
    await a.clock.advance(UNDO_DELETE_MS);
    server.rollBack(snapshot, { keepEpoch });
    await sync(b, a, b);
    expect(onServer()).toEqual(['', 'later', 'new']);
    expect(bodiesOf(b.store)).toEqual(['later', 'new']);
  },
);
