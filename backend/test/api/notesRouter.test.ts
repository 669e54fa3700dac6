import { MAX_NOTE_UNITS } from '@inktally/contract';
import { describe, expect, test } from 'vitest';
import { NOTE_REQUEST_BYTES } from '../../src/api/notesRouter';
import {
  call,
  deviceOf,
  everyRow,
  login,
  plainNote,
  register,
  serverForSuite,
} from '../support/calls';
import { startUpload } from '../support/startUpload';

const server = serverForSuite();

test('the six basic calls work for a client that sends no optional field', async () => {
  const { username } = await register(server);
  const { refreshToken, accountLabel } = await login(server, username);
  expect(accountLabel).toBe(username);
  const renewed = await call(server, 'POST /auth/refresh', { refreshToken });
  const me = deviceOf(server, renewed.body);
  const json = { 'content-type': 'application/json' };

  const first = await me.call('PUT /notes/a', plainNote('a', 'one'));
  const ifMatch = { 'if-match': first.body.revision };
  const second = await me.call('PUT /notes/a', plainNote('a', 'two'), ifMatch);
  const stale = await me.call('PUT /notes/a', plainNote('a', 'lost'), ifMatch);
  expect([first.status, second.status, stale.status]).toEqual([200, 200, 409]);
  expect((await me.call('GET /notes?since=0')).body.notes).toMatchObject([
    { id: 'a', body: 'two', remoteRevision: second.body.revision },
  ]);

  expect((await me.call('DELETE /notes/a', undefined, json)).status).toBe(200);
  const { body } = await me.call(`GET /notes?since=${second.body.revision}`);
  expect(body.notes).toMatchObject([
    { body: '', deletedAt: expect.any(Number) },
  ]);

  expect((await me.call('POST /auth/logout', undefined, json)).status).toBe(
    200,
  );
  expect((await me.call('GET /notes?since=0')).status).toBe(401);
});

test.each([
  ['500,000 Korean characters', '가나다라마'.repeat(100_000)],
  ['500,000 emoji with a skin tone', '👍🏽'.repeat(500_000)],
  ['U+0000', 'a\u0000b'],
  ['a lone surrogate', 'a\ud83db\udc4d'],
  ['the longest note of escapes', '\u0000'.repeat(MAX_NOTE_UNITS)],
  [
    'breaks, marks and decomposed Hangul',
    '\ufeff a\r\n\u2028\u1112\u1161\\\ufeff ',
  ],
  ['SQL and JSON', `'); DROP TABLE records; -- $1 {"__proto__":1} \\u0000`],
])('%s comes back unchanged', async (_name, text) => {
  const me = await register(server);
  expect((await me.call('PUT /notes/a', plainNote('a', text))).status).toBe(
    200,
  );
  const page = await me.call('GET /notes');
  expect(page.body.notes[0].body === text).toBe(true);
  expect(page.text.includes('\ufeff')).toBe(false);
});

test.each(['__proto__', 'a/b?c#d%20', '글'.repeat(100)])(
  'the id %s stays an id',
  async (id) => {
    const me = await register(server);
    await me.call(`PUT /notes/${encodeURIComponent(id)}`, plainNote(id, 'x'));
    expect((await me.call('GET /notes')).body.notes).toMatchObject([{ id }]);
  },
);

test('a conflict brings the current note, or null for one never held', async () => {
  const me = await register(server);
  const put = (id, headers = {}) =>
    me.call(`PUT /notes/${id}`, plainNote(id, 'new'), headers);
  await me.call('PUT /notes/a', plainNote('a', 'kept'));
  const kept = {
    status: 409,
    body: { note: { body: 'kept', remoteRevision: '1' } },
  };

  expect(await put('a')).toMatchObject(kept);
  expect(await put('a', { 'if-match': 'nonsense' })).toMatchObject(kept);
  expect(
    await me.call('DELETE /notes/a', undefined, { 'if-match': '0' }),
  ).toMatchObject(kept);
  expect(await put('b', { 'if-match': '1' })).toMatchObject({
    status: 409,
    body: { note: null },
  });
  expect((await put('a', { 'if-match': '"1"' })).body).toEqual({
    revision: '2',
  });
});

test.each([
  ['DELETE /notes/a?deletedAt=7&lineage=s1&lineage=s2', undefined],
  [
    'PUT /notes/a',
    plainNote('a', 'a private line', { deletedAt: 7, lineage: ['s1', 's2'] }),
  ],
])('%s leaves a marker with lineage and no text', async (route, body) => {
  const me = await register(server);
  const note = plainNote('a', 'a private line', { contentHash: 'its-digest' });
  await me.call('PUT /notes/a', note);
  await me.call(route, body, { 'if-match': '1' });

  expect((await me.call('GET /notes')).body.notes).toMatchObject([
    { id: 'a', body: '', deletedAt: 7, lineage: ['s1', 's2'] },
  ]);
  expect(/a private line|its-digest/.test(await everyRow(server))).toBe(false);
});

test('another epoch, or a cursor ahead of the account, gives 410', async () => {
  const me = await register(server);
  const old = { 'x-sync-epoch': 'before-the-restore' };
  for (const answer of [
    await me.call('GET /notes', undefined, old),
    await me.call('PUT /notes/a', plainNote('a', 'x'), old),
    await me.call('DELETE /notes/a', undefined, old),
    await me.call('PUT /tags/a', { id: 'a', name: 'x' }, old),
    await me.call('GET /notes?since=1'),
  ]) {
    expect(answer).toMatchObject({ status: 410, body: { epoch: me.epoch } });
  }
});

describe('refusals', () => {
  test.each([
    ['PUT /notes/a', plainNote('a', 5), 'body/body'],
    ['PUT /notes/a', plainNote('b', 'x'), 'body/id'],
    ['PUT /notes/a', plainNote('a', 'x'.repeat(MAX_NOTE_UNITS + 1)), '2000000'],
    ['PUT /notes/a', '{"body": "cut', 'JSON'],
    ['PUT /notes/a', undefined, 'body'],
    ['PUT /notes/a%00', plainNote('a', 'x'), 'params/id'],
    ['DELETE /notes/%E0%A4%A', undefined, 'url'],
    ['DELETE /notes/a?deletedAt=soon', undefined, 'deletedAt'],
    ['GET /notes?since=-1', undefined, 'since'],
    ['GET /notes?since=99999999999999999999', undefined, 'since'],
  ])('%#: %s names what is wrong', async (route, body, cause) => {
    const me = await register(server);
    const answer = await me.call(route, body);
    expect(answer.status).toBe(400);
    expect(answer.body.message).toContain(cause);
    expect((await me.call('GET /notes')).body.notes).toEqual([]);
  });

  test('a request past the limit is refused before it is read', async () => {
    const me = await register(server);
    const { answer } = startUpload(server, me, NOTE_REQUEST_BYTES + 1);
    expect(await answer).toEqual({
      status: 413,
      body: {
        code: 'tooLarge',
        message: 'This call takes at most 12100000 bytes.',
      },
    });
  });
});

describe('an account of 1 MB', () => {
  const small = serverForSuite({ ACCOUNT_STORAGE_MB: '1' });

  test('refuses to grow when full, and can still delete', async () => {
    const me = await register(small);
    const put = (id, size) =>
      me.call(`PUT /notes/${id}`, plainNote(id, 'x'.repeat(size)));
    await put('short', 1);
    expect((await put('long', 999_100)).status).toBe(200);
    expect(await put('more', 1)).toMatchObject({
      status: 413,
      body: { code: 'storageFull', message: expect.stringContaining('1 MB') },
    });

    const heavyMarker = `lineage=${'s'.repeat(32)}&`.repeat(32);
    expect((await me.call(`DELETE /notes/short?${heavyMarker}`)).status).toBe(
      200,
    );
    await me.call('DELETE /notes/long');
    expect((await put('more', 900_000)).status).toBe(200);
  });
});
