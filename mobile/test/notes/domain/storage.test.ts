import { MAX_NOTE_UNITS } from '@inktally/contract';
import { describe, expect, test, vi } from 'vitest';
import { createNotesStore } from '@/notes/domain/createNotesStore';
import { createMemoryStorage } from '../../support/memoryStorage';
import {
  bodiesOf,
  killAtEachWrite,
  notesOf,
  openTestStore,
  reopen,
  testCrypto,
} from '../../support/testStore';

const keysOf = (storage, part) =>
  [...storage.values.keys()].filter((key) => key.includes(part));

describe('long and unusual text', () => {
  test('ten full Korean notes and one of emoji reopen whole', async () => {
    const { store, storage } = await openTestStore();
    const bodies = [
      ...[...'가나다라마바사아자차'].map((syllable) =>
        syllable.repeat(500_000),
      ),
      '👍🏽'.repeat(500_000),
    ];
    for (const body of bodies) await store.save({ base: null, body });

    const reopened = bodiesOf(await reopen(storage));
    expect(reopened.length).toBe(11);
    expect(bodies.every((body) => reopened.includes(body))).toBe(true);
  });

  test.each([
    ['U+0000 and lone surrogates', 'a\0b\ud83d c\udc4d\r\n\u2028'],
    ['an emoji across two pieces', `a${'😀'.repeat(70_000)}`],
    ['text that JSON makes six times as long', '\0'.repeat(500_000)],
  ])('keeps %s', async (_, body) => {
    const { store, storage } = await openTestStore();
    await store.save({ base: null, body });
    expect(bodiesOf(await reopen(storage))[0] === body).toBe(true);
  });

  test('an id stays an id', async () => {
    const { store, storage } = await openTestStore();
    const ids = ['__proto__', 'a:0:b', '노트 1'];
    for (const newId of ids) {
      await store.save({ base: null, newId, body: 'x'.repeat(70_000) });
    }
    const reopened = await openTestStore({ storage: storage.restart() });
    expect(
      notesOf(await reopen(reopened.storage))
        .map(({ id }) => id)
        .sort(),
    ).toEqual(ids);
  });

  test('refuses a note that it could not read again', async () => {
    const { store, storage } = await openTestStore();
    const body = 'x'.repeat(MAX_NOTE_UNITS + 1);
    await expect(store.save({ base: null, body })).rejects.toThrow();
    expect(storage.values.size).toBe(0);
  });

  test('typing at the end of a long note rewrites only its last piece', async () => {
    const { store, storage } = await openTestStore();
    const [base] = await store.addNotes([{ body: '가'.repeat(499_000) }]);
    const before = storage.writes;
    await store.save({ base, body: `${base.body}!` });
    // The new piece, the record, and the old piece's removal.
    expect(storage.writes - before).toBe(3);
  });
});

describe.each([
  ['short to long', 10, 200_000],
  ['long to long', 150_000, 200_000],
  ['long to short', 200_000, 10],
])('a save from %s', (_, oldLength, newLength) => {
  const [oldBody, newBody] = ['옛'.repeat(oldLength), '새'.repeat(newLength)];

  test('killed at each write leaves the old text or the new, and no stray piece', async () => {
    const { store, storage } = await openTestStore();
    const [base] = await store.addNotes([{ body: oldBody }]);
    const outcomes = await killAtEachWrite(storage, (doomed) =>
      doomed.save({ base, body: newBody }),
    );
    const firstLetters = outcomes.map((after) => {
      const [body, ...others] = bodiesOf(after.store);
      expect(others).toEqual([]);
      expect(body === oldBody || body === newBody).toBe(true);
      expect(after.storage.contains(body === oldBody ? '새' : '옛')).toBe(
        false,
      );
      return body[0];
    });
    expect(firstLetters.join('')).toMatch(/^옛+새+$/);
  });
});

describe('a failed write', () => {
  test('on a full disk says so, loses nothing and can be repeated', async () => {
    const { store, storage } = await openTestStore();
    const [base] = await store.addNotes([{ body: 'one' }, { body: 'two' }]);
    const used = storage.usedBytes();
    storage.capacityBytes = used + 100_000;
    const request = { base, body: 'x'.repeat(200_000) };

    await expect(store.save(request)).rejects.toMatchObject({
      reason: 'diskFull',
    });
    expect(bodiesOf(store)).toEqual(['one', 'two']);
    expect(storage.usedBytes()).toBe(used);

    storage.capacityBytes = Infinity;
    await store.save(request);
    expect(bodiesOf(await reopen(storage))).toEqual(['two', request.body]);
  });

  test.each([
    [
      [
        new Error(
          'Failed to write value.Error Domain=NSCocoaErrorDomain Code=640 ""',
        ),
      ],
      'diskFull',
    ],
    [new DOMException('', 'QuotaExceededError'), 'diskFull'],
    [new Error('disk I/O error'), 'other'],
  ])('names the cause of %s', async (error, reason) => {
    const { store, storage } = await openTestStore();
    vi.spyOn(storage, 'setMany').mockRejectedValue(error);
    await expect(store.save({ base: null, body: 'a' })).rejects.toMatchObject({
      reason,
    });
  });

  test('that got halfway is taken back on disk too', async () => {
    const { store, storage } = await openTestStore();
    storage.capacityBytes = 2500;
    const notes = ['a', 'b', 'c'].map((body) => ({ body }));
    await expect(store.addNotes(notes)).rejects.toThrow();
    expect(bodiesOf(store)).toEqual([]);
    expect(bodiesOf(await reopen(storage))).toEqual([]);
  });

  test('succeeds once plug-ins have given up enough, and no more', async () => {
    const spare = ['a', 'b', 'c', 'd'];
    const storage = createMemoryStorage(
      spare.map((key) => [key, 'x'.repeat(2000)]),
    );
    const makeRoom = async () => storage.values.delete(spare.pop()!);
    const { store } = await openTestStore({ storage, plugins: [{ makeRoom }] });
    storage.capacityBytes = storage.usedBytes();
    await store.save({ base: null, body: 'y'.repeat(3000) });
    expect(spare).toEqual(['a', 'b']);
  });

  test('never stops a deletion from making room', async () => {
    const { store, storage } = await openTestStore();
    const [{ id }] = await store.addNotes([{ body: 'x'.repeat(5000) }]);
    storage.capacityBytes = storage.usedBytes();
    await store.deleteNote(id);
    expect(storage.usedBytes()).toBeLessThan(storage.capacityBytes);
  });
});

describe('an unreadable record', () => {
  async function damaged(damage, part = 'notes:notes:') {
    const { store, storage } = await openTestStore();
    const [hurt] = await store.addNotes([
      { body: 'x'.repeat(70_000) },
      { body: 'sound' },
    ]);
    const backup = await store.snapshot();
    const key = keysOf(storage, part).find((one) => one.endsWith(hurt.id));
    storage.values.set(key, damage(storage.values.get(key)));
    const kept = [...storage.values].filter(([one]) => one.endsWith(hurt.id));
    const opened = await openTestStore({ storage: storage.restart() });
    return { ...opened, hurt, backup, kept: expect.arrayContaining(kept) };
  }

  test.each([
    ['is cut off', 'damaged', (text) => text.slice(0, 40), undefined],
    ['is too large to read', 'damaged', (text) => text.padEnd(3e6), undefined],
    [
      'has a wrong field',
      'damaged',
      (text) => text.replace('"tagIds":[]', '"tagIds":1'),
      undefined,
    ],
    ['has a damaged piece', 'damaged', () => '', 'notes:piece:'],
    [
      'is of a later format',
      'newer',
      (text) => text.replace('"version":1', '"version":2'),
      undefined,
    ],
  ])(
    'that %s is reported and left untouched',
    async (_, reason, damage, part) => {
      const { store, storage, hurt, kept } = await damaged(damage, part);
      expect(bodiesOf(store)).toEqual(['sound']);
      expect(store.state.getState().unreadable).toEqual([
        { kind: 'notes', id: hurt.id, reason },
      ]);
      expect(store.fateOf(hurt.id)).toBe('unreadable');
      expect([...storage.values]).toEqual(kept);
    },
  );

  test('stays untouched when its note is restored, and goes when it is deleted', async () => {
    const { store, storage, hurt, backup, kept } = await damaged(() => '{');
    await store.restore(backup, 'merge');
    expect(store.state.getState().unreadable).toEqual([]);

    const again = await openTestStore({ storage: storage.restart() });
    expect([...again.storage.values]).toEqual(kept);
    expect(bodiesOf(again.store)).toEqual(['sound', hurt.body]);
    expect(again.store.state.getState().unreadable).toEqual([]);

    await again.store.deleteNote(hurt.id);
    const last = await openTestStore({ storage: again.storage.restart() });
    expect(last.storage.contains('xxx')).toBe(false);
  });

  test('that reads again later keeps its text beside the restored one', async () => {
    const { store, storage } = await openTestStore();
    const [base] = await store.addNotes([{ body: 'first' }]);
    const backup = await store.snapshot();
    await store.save({ base, body: 'second' });
    const [key] = keysOf(storage, base.id);
    const sound = storage.values.get(key)!;

    storage.values.set(key, '{');
    const hurt = await openTestStore({ storage: storage.restart() });
    await hurt.store.restore(backup, 'merge');
    hurt.storage.values.set(key, sound);
    expect(bodiesOf(await reopen(hurt.storage))).toEqual(['first', 'second']);
  });
});

describe('starting', () => {
  test('shows the pinned and latest notes, labelled, before listing the rest', async () => {
    let time = 0;
    const { store, storage } = await openTestStore({ now: () => ++time });
    const { id: folderId } = await store.createFolder('Trips');
    const notes = await store.addNotes(
      Array.from({ length: 600 }, (_, at) => ({ body: `${at}`, folderId })),
    );
    await store.setLabels(notes[3].id, { pinned: true });
    await store.save({ base: notes[5], body: 'edited' });
    for (const { id } of notes.slice(570)) await store.deleteNote(id);

    const next = storage.restart();
    const opening = createNotesStore({ storage: next, crypto: testCrypto });
    let seen;
    vi.spyOn(next, 'keys').mockImplementationOnce(async () => {
      seen = { ...opening.state.getState(), rows: notesOf(opening) };
      return [...next.values.keys()];
    });
    await opening.load();

    const latest = notes.slice(548, 570).map(({ body }) => body);
    expect(seen.phase).toBe('partial');
    expect(seen.rows.map(({ body }) => body).sort()).toEqual([
      '3',
      ...latest,
      'edited',
    ]);
    expect(seen.rows[0].folderId).toBe(folderId);
    expect(opening.state.getState().phase).toBe('ready');
    expect(notesOf(opening)).toHaveLength(570);
  });

  test('writes nothing while the storage does not answer, and can be tried again', async () => {
    const storage = createMemoryStorage();
    const keys = vi
      .spyOn(storage, 'keys')
      .mockRejectedValue(new Error('locked'));
    const store = createNotesStore({ storage, crypto: testCrypto });
    await expect(store.save({ base: null, body: 'a' })).rejects.toThrow(
      'locked',
    );
    expect([store.state.getState().phase, storage.writes]).toEqual([
      'failed',
      0,
    ]);
    keys.mockRestore();
    await store.load();
    expect(store.state.getState().phase).toBe('ready');
  });
});
