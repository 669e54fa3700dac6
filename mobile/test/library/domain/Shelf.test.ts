import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { NO_FILTER, pruneFilter } from '@/library/domain/filter';
import { NoteOrder } from '@/library/domain/NoteOrder';
import { Shelf } from '@/library/domain/Shelf';
import { collectionOf, makeNote } from '../../support/makeNote';
import { notesOf, openTestStore } from '../../support/testStore';

const VIEW = {
  query: '',
  filter: NO_FILTER,
  sortBy: 'edited',
  unit: 'charsWithSpaces',
};

function shelfOf(store, view) {
  const shelf = new Shelf(store);
  shelf.connect();
  shelf.show({ ...VIEW, ...view });
  return shelf;
}

async function open(notes, view = {}) {
  const { store } = await openTestStore({ schedule: () => () => undefined });
  await store.restore(collectionOf(notes), 'merge');
  return { store, shelf: shelfOf(store, view) };
}

const listed = (shelf) => shelf.listing.getState().rows.map(({ body }) => body);

/** Each look at the clock finds it a millisecond on, as on a slow phone. */
function slowDown() {
  let now = Date.now();
  vi.spyOn(Date, 'now').mockImplementation(() => now++);
}

vi.useFakeTimers();
afterEach(() => vi.restoreAllMocks());

test.each([
  [{ sortBy: 'edited' }, ['zebra', '가', 'Éclair', 'day 10', 'Day   2']],
  [{ sortBy: 'created' }, ['zebra', 'Day   2', 'day 10', 'Éclair', '가']],
  [{ sortBy: 'title' }, ['zebra', 'Day   2', 'day 10', 'Éclair', '가']],
  [
    { sortBy: 'length', unit: 'charsNoSpaces' },
    ['zebra', 'Éclair', 'day 10', 'Day   2', '가'],
  ],
])('orders by %j, pinned notes first', async (view, expected) => {
  const notes = ['zebra', 'Day   2', 'day 10', 'Éclair', '가'].map((body, n) =>
    makeNote(body, { pinned: n === 0, createdAt: 100 - n }),
  );
  expect(listed((await open(notes, view)).shelf)).toEqual(expected);
});

test('orders numbers in titles by their value', async () => {
  const { shelf } = await open([makeNote('Day 2'), makeNote('Day 10')], {
    sortBy: 'title',
  });
  expect(listed(shelf)).toEqual(['Day 2', 'Day 10']);
});

test.each([
  [{ folderId: 'work' }, ['b', 'a']],
  [{ folderId: null }, ['c']],
  [{ tagIds: ['x', 'y'] }, ['b']],
  [{ colorIds: ['red', 'blue'] }, ['c', 'a']],
  [{ folderId: 'work', colorIds: ['blue'] }, []],
])('filters by %j', async (filter, expected) => {
  const notes = [
    makeNote('a', { folderId: 'work', tagIds: ['x'], colorId: 'red' }),
    makeNote('b', { folderId: 'work', tagIds: ['x', 'y'] }),
    makeNote('c', { colorId: 'blue' }),
  ];
  const { shelf } = await open(notes, { filter: { ...NO_FILTER, ...filter } });
  expect(listed(shelf)).toEqual(expected);
});

test('a filter lets go of labels that were deleted', () => {
  const labels = { folders: [], tags: [{ id: 'x' }], palette: [] };
  for (const folderId of ['gone', null]) {
    expect(
      pruneFilter(
        { folderId, tagIds: ['x', 'gone'], colorIds: ['gone'] },
        labels,
      ),
    ).toEqual({ ...NO_FILTER, tagIds: ['x'] });
  }
});

test('a save enters or leaves the results without a new sort or search', async () => {
  const { store, shelf } = await open(
    [makeNote('plan', { id: 'a' }), makeNote('budget', { id: 'b' })],
    { query: 'budget' },
  );
  const sort = vi.spyOn(NoteOrder.prototype, 'sort');
  const search = vi.spyOn(shelf.index, 'search');
  const { notes } = store.state.getState();

  await store.save({ base: notes.get('a'), body: 'plan a budget' });
  expect(listed(shelf)).toEqual(['plan a budget', 'budget']);
  await store.save({ base: notes.get('b'), body: 'spent' });
  expect(listed(shelf)).toEqual(['plan a budget']);
  expect(sort).not.toHaveBeenCalled();
  expect(search).not.toHaveBeenCalled();
});

test('a slow search shows its first rows early, and takes in changes made meanwhile', async () => {
  const { store, shelf } = await open(
    Array.from({ length: 300 }, (_, n) =>
      makeNote(`${n % 2 ? 'odd' : 'even'} ${n}`),
    ),
  );
  slowDown();
  shelf.show({ ...VIEW, query: 'even' });
  shelf.show({ ...VIEW, query: 'odd' });
  for (let slices = 0; slices < 10; slices++) vi.advanceTimersToNextTimer();
  expect(shelf.listing.getState().isPartial).toBe(true);
  expect(listed(shelf)[0]).toBe('odd 299');

  await store.save({ base: null, body: 'odd one out' });
  vi.runAllTimers();
  expect(shelf.listing.getState().isPartial).toBe(false);
  expect(listed(shelf)).toHaveLength(151);
  expect(listed(shelf)[0]).toBe('odd one out');
});

test('after any changes, it lists what a fresh shelf would', async () => {
  const body = fc.string({
    unit: fc.constantFrom(...'ab '),
    minLength: 1,
    maxLength: 4,
  });
  const colorId = fc.constantFrom('red', null);
  const step = fc.record({
    action: fc.constantFrom('add', 'edit', 'label', 'delete', 'restore'),
    bodies: fc.array(body, { minLength: 1, maxLength: 5 }),
    labels: fc.record({ colorId, pinned: fc.boolean() }),
    pick: fc.nat(),
  });
  const view = fc.record({
    query: fc.constantFrom('', 'a', 'ab'),
    sortBy: fc.constantFrom('edited', 'created', 'title', 'length'),
    filter: fc.constantFrom(NO_FILTER, { ...NO_FILTER, colorIds: ['red'] }),
  });
  await fc.assert(
    fc.asyncProperty(
      view,
      fc.array(step, { minLength: 12 }),
      async (shown, steps) => {
        const { store, shelf } = await open([], shown);
        for (const { action, bodies, labels, pick } of steps) {
          const notes = notesOf(store);
          const note = notes[pick % notes.length];
          if (!note || action === 'add')
            await store.addNotes(bodies.map((body) => ({ body, ...labels })));
          else if (action === 'edit')
            await store.save({ base: note, body: bodies[0] });
          else if (action === 'label') await store.setLabels(note.id, labels);
          else if (action === 'delete') await store.deleteNote(note.id);
          else {
            const kept = notes
              .slice(1)
              .map(({ id }, n) =>
                makeNote(bodies[n % bodies.length], { id, ...labels }),
              );
            await store.restore(collectionOf(kept), 'replace');
          }
          expect(shelf.listing.getState().rows).toEqual(
            shelfOf(store, shown).listing.getState().rows,
          );
        }
      },
    ),
    { seed: 5, numRuns: 80 },
  );
});
