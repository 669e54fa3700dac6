import { expect, test } from 'vitest';
import { PAGE_ROWS } from '../../src/db/RecordRepository';
import { plainNote, register, serverForSuite } from '../support/calls';

const server = serverForSuite({ DATABASE_CONNECTIONS: '20' });

const times = (length, make) =>
  Promise.all(Array.from({ length }, (_, n) => make(n)));

async function pagesOf(me, since = '0') {
  const { body } = await me.call(`GET /notes?since=${since}`);
  return body.hasMore ? [body, ...(await pagesOf(me, body.cursor))] : [body];
}

test.each(['a stored note', 'a new note'])(
  'of 20 concurrent writes on one revision of %s, exactly one wins',
  async (kind) => {
    const me = await register(server);
    if (kind === 'a stored note')
      await me.call('PUT /notes/a', plainNote('a', 'base'));
    const headers = kind === 'a stored note' ? { 'if-match': '1' } : {};
    const answers = await times(20, (n) =>
      me.call('PUT /notes/a', plainNote('a', `writer ${n}`), headers),
    );

    const statuses = answers.map(({ status }) => status);
    expect([...statuses].sort()).toEqual([200, ...Array(19).fill(409)]);
    const [{ notes }] = await pagesOf(me);
    expect(notes).toMatchObject([{ body: `writer ${statuses.indexOf(200)}` }]);
    for (const { status, body } of answers) {
      if (status === 409) expect(body.note).toEqual(notes[0]);
    }
  },
);

test('a paging reader misses nothing under concurrent writers', async () => {
  const me = await register(server);
  const written = new Map();
  let writing = true;
  const writers = times(8, async (writer) => {
    for (let n = 0; n < 130; n++) {
      const id = `${writer}-${n % 100}`;
      const { body } = await me.call(
        `PUT /notes/${id}`,
        plainNote(id, `${n}`),
        { 'if-match': written.get(id) ?? '0' },
      );
      written.set(id, body.revision);
    }
  }).finally(() => (writing = false));

  const read = new Map();
  let cursor = '0';
  for (let last = false; !last;) {
    last = !writing;
    for (const page of await pagesOf(me, cursor)) {
      for (const note of page.notes) read.set(note.id, note.remoteRevision);
      cursor = page.cursor;
    }
  }
  await writers;

  expect(cursor).toBe('1040');
  expect(read).toEqual(written);
  expect((await pagesOf(me)).map(({ notes }) => notes.length)).toEqual([
    PAGE_ROWS,
    800 - PAGE_ROWS,
  ]);
});

test('a page ends with the note that passes its size', async () => {
  const me = await register(server);
  for (const [id, size] of [1_500_000, 600_000, 600_000, 1].entries()) {
    await me.call(`PUT /notes/${id}`, plainNote(`${id}`, 'x'.repeat(size)));
  }
  const ids = (await pagesOf(me)).map(({ notes }) => notes.map(({ id }) => id));
  expect(ids).toEqual([['0'], ['1', '2'], ['3']]);
  expect(await pagesOf(me, '4')).toMatchObject([
    { notes: [], cursor: '4', hasMore: false },
  ]);
});
