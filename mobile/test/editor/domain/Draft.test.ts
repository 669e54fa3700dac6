import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { Draft, WORTH_KEEPING_UNITS } from '@/editor/domain/Draft';
import { leave } from '@/editor/domain/leave';
import { bodiesOf, notesOf, openTestStore } from '../../support/testStore';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** A draft of a stored note, or with `body: null` of a new one. */
async function setUp({ body = 'old', seconds = 10 } = {}) {
  const { store, storage } = await openTestStore();
  const [note] = await store.addNotes(body === null ? [] : [{ body }]);
  const folder = await store.createFolder('School');
  const versions = {
    edited: vi.fn(),
    hold: vi.fn(),
    saved: vi.fn(),
    discard: vi.fn(),
    leave: vi.fn(),
  };
  const draft = new Draft({
    store,
    versions,
    noteId: note?.id ?? 'fresh',
    folderId: folder.id,
    defaultUnit: 'charsWithSpaces',
  });
  const close = draft.open();
  draft.saveEvery(seconds);
  return {
    store,
    storage,
    note,
    folder,
    versions,
    draft,
    close,
    state: draft.state.getState,
  };
}

function answering(...answers) {
  const next = async () => answers.shift();
  return { unsaved: vi.fn(next), failed: vi.fn(next) };
}

describe('with auto-save on', () => {
  test('a change is saved within the interval, however the typing goes on', async () => {
    const { draft, store } = await setUp();
    const statuses = [];
    draft.state.subscribe(({ status }) => statuses.push(status));
    draft.text.type('old 1');
    await vi.advanceTimersByTimeAsync(9_999);
    draft.text.type('old 12');
    expect(bodiesOf(store)).toEqual(['old']);
    await vi.advanceTimersByTimeAsync(1);
    expect(bodiesOf(store)).toEqual(['old 12']);
    expect([...new Set(statuses)]).toEqual(['unsaved', 'saving', 'saved']);
    expect(draft.text.state.getState().placement).toBeNull();
  });

  test('leaving saves unasked, along with what is typed during the save', async () => {
    const { draft, store } = await setUp();
    draft.text.type('new');
    store.onChange(() => draft.text.type('newer'));
    expect(await leave(draft, answering())).toBe(true);
    expect(bodiesOf(store)).toEqual(['newer']);
  });

  test('an undo during a save is not overwritten by that save', async () => {
    const { draft, store, state } = await setUp();
    draft.text.type('new');
    const saving = draft.save();
    draft.text.undo();
    await saving;
    expect([draft.text.value, state().status]).toEqual(['old', 'unsaved']);
    await draft.save();
    expect(bodiesOf(store)).toEqual(['old']);
  });

  test('an editor that is torn down saves first', async () => {
    const { draft, store, close } = await setUp();
    draft.text.type('new');
    close();
    await draft.idle();
    expect(bodiesOf(store)).toEqual(['new']);
  });

  test('leaving an unchanged note does not touch it', async () => {
    const { draft, store, note } = await setUp();
    draft.text.type('older');
    draft.text.type('old');
    await leave(draft, answering());
    expect(notesOf(store)[0]).toBe(note);
  });

  test('labels are stored at once, also when chosen during a save', async () => {
    const { draft, store, state } = await setUp();
    const target = { value: 10, unit: 'words' };
    draft.relabel({ colorId: 'red' });
    draft.relabel({ target });
    await vi.advanceTimersByTimeAsync(0);
    expect(notesOf(store)).toMatchObject([{ colorId: 'red', target }]);
    expect(state().status).toBe('saved');
    expect(draft.text.state.getState().tally.progress.distance).toBe(9);
  });
});

describe('with auto-save off', () => {
  test.each([
    ['save', true, { body: 'new', colorId: 'red' }],
    ['discard', true, { body: 'old', colorId: null }],
    [null, false, { body: 'old', colorId: null }],
  ])('nothing but the answer %s decides', async (answer, mayLeave, stored) => {
    const { draft, store, close, versions } = await setUp({ seconds: 0 });
    draft.text.type('new');
    draft.relabel({ colorId: 'red' });
    draft.autoSave();
    await vi.advanceTimersByTimeAsync(120_000);
    expect(await leave(draft, answering(answer))).toBe(mayLeave);
    close();
    await draft.idle();
    expect(notesOf(store)).toMatchObject([stored]);
    expect(versions.discard).toHaveBeenCalledTimes(
      answer === 'discard' ? 1 : 0,
    );
  });
});

describe('a new note', () => {
  test('is stored once, under its id, with its folder and labels', async () => {
    const { draft, store, folder } = await setUp({ body: null });
    draft.relabel({ colorId: 'red' });
    draft.text.type('first');
    await Promise.all([draft.save(), draft.save()]);
    expect(notesOf(store)).toMatchObject([
      { id: 'fresh', body: 'first', colorId: 'red', folderId: folder.id },
    ]);
  });

  test.each([0, 10])(
    'is not kept while blank (auto-save %i)',
    async (seconds) => {
      const { draft, store } = await setUp({ body: null, seconds });
      const ask = answering();
      draft.relabel({ colorId: 'red' });
      draft.text.type(' \n');
      expect(await leave(draft, ask)).toBe(true);
      expect(ask.unsaved).not.toHaveBeenCalled();
      expect(notesOf(store)).toEqual([]);
    },
  );

  test.each([
    ['goes if a few saved words were erased', 'oops', []],
    [
      'stays for its history if much was erased',
      'a'.repeat(WORTH_KEEPING_UNITS),
      [''],
    ],
  ])('%s', async (_, written, bodies) => {
    const { draft, store, state } = await setUp({ body: null });
    draft.text.type(written);
    await draft.save();
    draft.text.type('');
    expect(state().settled).toBe(false);
    await leave(draft, answering());
    expect(bodiesOf(store)).toEqual(bodies);
  });

  test('that was saved by hand is not dropped unasked', async () => {
    const { draft, store } = await setUp({ body: null, seconds: 0 });
    draft.text.type('mine');
    await draft.save();
    draft.text.type('');
    await leave(draft, answering('discard'));
    expect(bodiesOf(store)).toEqual(['mine']);
  });
});

describe('on a full disk', () => {
  const LONGER = 'longer than before '.repeat(50);

  async function setUpFull() {
    const parts = await setUp();
    parts.storage.capacityBytes = 0;
    parts.draft.text.type(LONGER);
    return parts;
  }

  test('the draft stays unsaved, says why, and is tried again', async () => {
    const { store, storage, state } = await setUpFull();
    await vi.advanceTimersByTimeAsync(10_000);
    expect(state()).toMatchObject({
      status: 'unsaved',
      failure: { error: { reason: 'diskFull' } },
    });
    storage.capacityBytes = Infinity;
    await vi.advanceTimersByTimeAsync(10_000);
    expect(state()).toMatchObject({ status: 'saved', failure: null });
    expect(bodiesOf(store)).toEqual([LONGER]);
  });

  test('leaving asks after each failure, until the writer stays or discards', async () => {
    const { draft } = await setUpFull();
    const ask = answering('save', null, 'discard');
    expect(await leave(draft, ask)).toBe(false);
    expect(ask.failed).toHaveBeenCalledTimes(2);
    expect(await leave(draft, ask)).toBe(true);
  });
});

describe('when the note changes underneath', () => {
  test('unedited text follows it', async () => {
    const { draft, store, note, state } = await setUp();
    await store.save({ base: note, body: 'theirs' });
    expect([draft.text.value, state().status]).toEqual(['theirs', 'saved']);
    draft.text.type('theirs and mine');
    await draft.save();
    expect(bodiesOf(store)).toEqual(['theirs and mine']);
  });

  test('edited text stays, takes its labels, and conflicts on saving', async () => {
    const { draft, store, note, state } = await setUp();
    draft.text.type('mine');
    await store.save({
      base: note,
      body: 'theirs',
      labels: { colorId: 'blue' },
    });
    expect([draft.text.value, state().labels.colorId]).toEqual([
      'mine',
      'blue',
    ]);
    await draft.save();
    expect(bodiesOf(store)).toEqual(['mine', 'theirs']);
    expect(store.state.getState().notes.get(state().conflictCopyId).body).toBe(
      'theirs',
    );
  });

  test("the writer's own deletion closes the draft, and its Undo brings unsaved text back", async () => {
    const { draft, store, note, state } = await setUp();
    draft.text.type('mine');
    await store.deleteNote(note.id);
    await draft.save();
    expect([state().deletion, bodiesOf(store)]).toEqual(['closed', []]);
    await store.undoDelete(note.id);
    await draft.save();
    expect([state().deletion, bodiesOf(store)]).toEqual([null, ['mine']]);
  });

  test.each([
    ['closes unedited text', 'old', 'closed', []],
    ['spares edited text', 'mine', 'rescuable', ['mine']],
  ])('a deletion by sync %s', async (_, typed, deletion, bodies) => {
    const { store, note, versions } = await setUp();
    const draft = new Draft({
      store: {
        ...store,
        onChange: (listener) =>
          store.onChange((change) => listener({ ...change, origin: 'sync' })),
      },
      versions,
      noteId: note.id,
      defaultUnit: 'charsWithSpaces',
    });
    draft.open();
    draft.text.type(typed);
    await store.deleteNote(note.id);
    expect(draft.state.getState().deletion).toBe(deletion);
    await draft.save();
    expect(bodiesOf(store)).toEqual(bodies);
  });
});
