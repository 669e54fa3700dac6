import { describe, expect, test, vi } from 'vitest';
import { findEdit } from '@/counting/domain/findEdit';
import { createDraftVersions } from '@/history/domain/draftVersions';
import { WRITING_INTERVAL_MS } from '@/history/domain/History';
import { NOTE_BUDGET_BYTES } from '@/history/domain/thinning';
import { UNDO_DELETE_MS } from '@/notes/domain/deletion';
import { openSafeStore } from '../../support/safeStore';
import { bodiesOf } from '../../support/testStore';

const ESSAY = 'We left before sunrise. 바람이 세서 모자를 잃어버릴 뻔했다.';

describe('a version is kept', () => {
  test('before a large removal, wherever a kill strikes the save', async () => {
    for (let writes = 0; writes < 5; writes++) {
      const app = await openSafeStore();
      const note = await app.write(null, ESSAY);
      app.disk.killAfter(writes);
      await app.write(note, 'x').catch(() => undefined);

      const next = await app.restart();
      expect([
        ...bodiesOf(next.store),
        ...(await next.textsOf(note.id)),
      ]).toContain(ESSAY);
    }
  });

  test('at the first edit and then every few minutes, with no save waiting for it', async () => {
    const app = await openSafeStore();
    let note = await app.write(null, ESSAY);
    await app.pass();
    const written = vi.spyOn(app.files, 'write');
    note = await app.write(note, `${ESSAY} 1`);
    note = await app.write(note, `${ESSAY} 12`);
    expect(written).not.toHaveBeenCalled();

    await app.pass(WRITING_INTERVAL_MS);
    await app.write(note, `${ESSAY} 123`);
    await app.pass();
    expect(await (await app.restart()).textsOf(note.id)).toEqual([
      `${ESSAY} 12`,
      ESSAY,
    ]);
  });

  test('before a pulled change and before a restore', async () => {
    const { store, history, write, textsOf } = await openSafeStore();
    const note = await write(null, 'first');
    const backup = await store.snapshot();
    const edited = await write(note, 'first, edited');
    await store.replica.receiveNotes([
      {
        ...edited,
        body: 'pulled',
        contentHash: '',
        lineage: [...edited.lineage, 'next'],
        remoteRevision: '1',
      },
    ]);
    await store.restore(backup, 'replace');

    expect(await textsOf(note.id)).toEqual([
      'pulled',
      'first, edited',
      'first',
    ]);
    expect(await history.versionsOf(note.id)).toMatchObject([
      { reason: 'restore', charsWithSpaces: 6 },
      { reason: 'pull', charsWithSpaces: 13, charsNoSpaces: 12 },
      { reason: 'writing' },
    ]);
  });

  test('once for equal texts, under the weightier reason', async () => {
    const { history, write, pass } = await openSafeStore();
    const note = await write(null, ESSAY);
    history.keep(note.id, ESSAY, 'left');
    await pass();
    await write(note, 'x');
    history.keep(note.id, ESSAY, 'left');
    expect(await history.versionsOf(note.id)).toMatchObject([
      { reason: 'removal' },
    ]);
  });

  test.each(['__proto__', '../A/b.c', '가'.repeat(100)])(
    'whole, for the id %s',
    async (id) => {
      const app = await openSafeStore();
      const body = 'nul \0, half a pair \ud83d, breaks \r\n\u2028';
      const note = { ...(await app.write(null, body)), id };
      await app.store.restore(
        { notes: [note], folders: [], tags: [], palette: [] },
        'merge',
      );
      await app.write(note, 'x');
      expect(await (await app.restart()).textsOf(id)).toEqual([body]);
    },
  );
});

describe('a draft', () => {
  async function openDraft() {
    const app = await openSafeStore();
    const note = await app.write(null, 'Saved.');
    const draft = createDraftVersions(app.history, note.id);
    const wipe = (text) => draft.edited(text, findEdit(text, 'x'));
    return { ...app, note, draft, wipe };
  }

  test('keeps text that was typed and wiped between two saves', async () => {
    const { note, draft, wipe, write, textsOf } = await openDraft();
    wipe(`Saved. ${ESSAY}`);
    draft.saved(await write(note, 'x'));
    draft.leave();
    expect(await textsOf(note.id)).toEqual(['x', `Saved. ${ESSAY}`, 'Saved.']);
  });

  test('keeps nothing of discarded edits', async () => {
    const { draft, wipe, pass, disk } = await openDraft();
    wipe(ESSAY);
    draft.hold(`${ESSAY}  `, 'cleanUp');
    await pass();
    draft.discard();
    draft.leave();
    await pass();
    expect(disk.contains('sunrise')).toBe(false);
  });

  test('keeps nothing of a note that was only read', async () => {
    const { note, draft, textsOf } = await openDraft();
    draft.leave();
    expect(await textsOf(note.id)).toEqual([]);
  });
});

describe('room', () => {
  test('a note’s versions stay within their budget, and the latest remain', async () => {
    const { history, write } = await openSafeStore();
    const { id } = await write(null, 'x');
    for (let n = 0; n < 14; n++)
      history.keep(id, '가'.repeat(490_000 + n), 'left');
    const versions = await history.versionsOf(id);
    expect(versions).toHaveLength(11);
    expect(versions[0].charsWithSpaces).toBe(490_013);
    expect(versions.reduce((sum, { bytes }) => sum + bytes, 0)).toBeLessThan(
      NOTE_BUDGET_BYTES,
    );
  });

  test('history gives way to a save on a full disk, oldest first', async () => {
    const { history, write, pass, disk, store, textsOf } =
      await openSafeStore();
    const note = await write(null, 'x');
    for (let n = 0; n < 8; n++)
      history.keep(note.id, String(n).repeat(10_000), 'left');
    await pass();
    disk.capacityBytes = disk.usedBytes();

    await write(note, 'x'.repeat(35_000));
    expect(bodiesOf(store)).toEqual(['x'.repeat(35_000)]);
    expect((await textsOf(note.id)).map((text) => text[0])).toEqual([
      '7',
      '6',
      '5',
      '4',
    ]);
  });

  test('a removal on a full disk is kept in the room that it frees', async () => {
    const app = await openSafeStore();
    const note = await app.write(null, ESSAY.repeat(100));
    await app.pass();
    app.disk.capacityBytes = app.disk.usedBytes() + 2000;
    await app.write(note, 'x');
    await app.pass();
    expect(await (await app.restart()).textsOf(note.id)).toEqual([note.body]);
  });
});

describe('deleting', () => {
  async function deleted() {
    const first = await openSafeStore();
    const note = await first.write(null, `secret ${ESSAY}`);
    await first.files.write(`history.${note.id}.2.newer`, 'secret');
    const app = await first.restart();
    await app.write(note, 'secret');
    await app.pass();
    await app.store.deleteNote(note.id);
    return { ...app, note };
  }

  test('leaves the text in no value or file once Undo is over', async () => {
    const { disk, pass, history, note } = await deleted();
    await pass(UNDO_DELETE_MS - 1);
    history.keep(note.id, 'secret, still waiting', 'left');
    await pass(1);
    expect(disk.contains('secret')).toBe(false);

    history.keep(note.id, 'secret, from an editor left open', 'left');
    await pass();
    expect(disk.contains('secret')).toBe(false);
  });

  test('is finished at the next start after a kill', async () => {
    const { disk } = await (await deleted()).restart();
    expect(disk.contains('secret')).toBe(false);
  });

  test('spares the history while it can be undone', async () => {
    const { store, pass, note, textsOf } = await deleted();
    await pass(UNDO_DELETE_MS - 1);
    await store.undoDelete(note.id);
    await pass(UNDO_DELETE_MS);
    expect(await textsOf(note.id)).toEqual([`secret ${ESSAY}`]);
  });
});

test('a file of a newer format is neither listed nor removed for room', async () => {
  const { history, files, write } = await openSafeStore();
  const { id } = await write(null, 'x');
  const name = `history.${id}.2.1.left.4096.1.1.abc`;
  await files.write(name, '"x"');
  await history.makeRoom();
  expect(await history.versionsOf(id)).toEqual([]);
  expect(await files.list()).toContain(name);
});
