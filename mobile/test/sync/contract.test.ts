import { noteContentSchema, noteMarker } from '@inktally/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { AxiosSyncClient } from '@/sync/client/AxiosSyncClient';
import { PASSWORD, plainNote } from '../../../backend/test/support/calls';
import { startTestServer } from '../../../backend/test/support/testServer';
import { FakeServer } from './FakeServer';
import { FakeSyncClient } from './FakeSyncClient';
import { memoryDevice } from './memoryDevice';

function fakeWorld() {
  const server = new FakeServer();
  return {
    url: server.url,
    newClient: () => new FakeSyncClient(server),
    expireSignIns: (accountId) => server.endSignIns(accountId),
    backUp() {
      const snapshot = server.snapshot();
      return () => server.rollBack(snapshot);
    },
    stop() {},
  };
}

async function realWorld() {
  return {
    ...(await startTestServer()),
    newClient: () => new AxiosSyncClient(memoryDevice()),
  };
}

const note = (id, body, fields = {}) =>
  noteContentSchema.parse(plainNote(id, body, fields));
const failsWith = (promise, code) =>
  expect(promise).rejects.toMatchObject({ name: 'SyncError', code });
const newPassword = 'a new password';

describe.each([
  ['the fake', fakeWorld],
  ['the axios client with the real server', realWorld],
])('%s', (_name, makeWorld) => {
  let world;
  beforeAll(async () => {
    world = await makeWorld();
  });
  afterAll(() => world?.stop());

  async function twoDevices() {
    const login = { username: `u-${crypto.randomUUID()}`, password: PASSWORD };
    const [phone, tablet] = [world.newClient(), world.newClient()];
    const { account, recoveryCode } = await phone.register(world.url, login);
    expect(await tablet.login(world.url, login)).toEqual(account);
    return { phone, tablet, account, login, recoveryCode };
  }

  test('refuses a taken name, a wrong name and a wrong password', async () => {
    const { phone, account, login } = await twoDevices();
    expect(account).toMatchObject({
      serverUrl: world.url,
      accountLabel: login.username,
    });
    await failsWith(
      phone.register(world.url, {
        ...login,
        username: login.username.toUpperCase(),
      }),
      'usernameTaken',
    );
    for (const wrong of [{ username: 'nobody' }, { password: 'wrong' }]) {
      await failsWith(
        phone.login(world.url, { ...login, ...wrong }),
        'wrongCredentials',
      );
    }
    expect((await phone.pull(account, '0')).cursor).toBe('0');
  });

  test('createNotes stores only the notes whose ids are new', async () => {
    const { phone, account } = await twoDevices();
    await phone.push(account, note('a', 'existing'), null);

    const createdNotes = await phone.createNotes(account, [
      note('a', 'replacement'),
      note('b', 'new'),
    ]);

    expect(createdNotes).toEqual([{ id: 'b', revision: '2' }]);
    const { notes } = await phone.pull(account, '0');
    expect(notes).toMatchObject([{ body: 'existing' }, { body: 'new' }]);
  });

  test('createNotes rejects more than 250 notes', async () => {
    const { phone, account } = await twoDevices();
    const notes = Array.from({ length: 251 }, (_, index) =>
      note(`note-${index}`, 'body'),
    );

    await failsWith(phone.createNotes(account, notes), 'invalid');
  });

  test('createNotes rejects a deleted note', async () => {
    const { phone, account } = await twoDevices();
    const notes = [note('a', 'body', { deletedAt: 1 })];

    await failsWith(phone.createNotes(account, notes), 'invalid');
  });

  test('carries every field of a note to another device', async () => {
    const { phone, tablet, account } = await twoDevices();
    const full = note('a/b 글', `${'가'.repeat(499_997)}\u0000\ud83d\ufeff`, {
      colorId: 'red',
      folderId: 'f',
      tagIds: ['t', '__proto__'],
      target: {
        value: 1500,
        min: 500,
        unit: 'utf8Bytes',
        breakCost: 2,
        scope: 'sections',
        presetId: 'neis',
      },
      contentHash: 'abc',
      pinned: true,
      conflictOf: 'b',
      lineage: ['s1', 's2'],
    });
    expect(
      await phone.push(account, { ...full, syncState: 'pending' }, null),
    ).toEqual({ status: 'stored', revision: '1' });
    const empty = {
      notes: [],
      folders: [],
      tags: [],
      palette: [],
      cursor: '1',
      hasMore: false,
    };
    expect(await tablet.pull(account, '0')).toEqual({
      ...empty,
      notes: [{ ...full, remoteRevision: '1' }],
    });
    expect(await tablet.pull(account, '1')).toEqual(empty);
  });

  test('answers a write on another revision with the current note', async () => {
    const { phone, tablet, account } = await twoDevices();
    await phone.push(account, note('a', 'one'), null);
    await phone.push(account, note('a', 'two'), '1');
    const conflict = {
      status: 'conflict',
      current: { ...note('a', 'two'), remoteRevision: '2' },
    };
    for (const revision of ['1', null]) {
      expect(await tablet.push(account, note('a', 'other'), revision)).toEqual(
        conflict,
      );
      expect(
        await tablet.remove(
          account,
          { id: 'a', deletedAt: 1, lineage: ['s'] },
          revision,
        ),
      ).toEqual(conflict);
    }
    expect(await tablet.push(account, note('b', 'x'), '2')).toEqual({
      status: 'conflict',
      current: null,
    });
  });

  test.each([['1'], [null]])(
    'removing at revision %s leaves a marker that an edit can replace',
    async (revision) => {
      const { phone, tablet, account } = await twoDevices();
      if (revision) await phone.push(account, note('a', 'text'), null);
      const deletion = {
        id: 'a',
        deletedAt: 9,
        lineage: revision ? ['s1', 'a+b&c='] : ['s1'],
      };
      const removed = await phone.remove(account, deletion, revision);
      expect((await tablet.pull(account, '0')).notes).toEqual([
        { ...noteMarker(deletion), remoteRevision: removed.revision },
      ]);
      expect(
        (await tablet.push(account, note('a', 'edit'), removed.revision))
          .status,
      ).toBe('stored');
    },
  );

  test('keeps the newer of two labels, deletions and aliases included', async () => {
    const { phone, tablet, account } = await twoDevices();
    const folder = { id: 'a', name: '학교', createdAt: 1, updatedAt: 5 };
    const alias = { id: 'a', updatedAt: 1, deleted: true, aliasOf: 'b' };
    const color = {
      id: 'a',
      hex: '#12AB34',
      label: '',
      isDefault: false,
      order: 8,
      updatedAt: 0,
    };
    expect(await phone.pushLabel(account, 'folders', folder)).toEqual(folder);
    expect(await tablet.pushLabel(account, 'folders', alias)).toEqual(folder);
    expect(
      await tablet.pushLabel(account, 'folders', { ...folder, name: 'tie' }),
    ).toEqual(folder);
    await phone.pushLabel(account, 'tags', alias);
    await phone.pushLabel(account, 'palette', color);
    expect(await tablet.pull(account, '0')).toMatchObject({
      folders: [folder],
      tags: [alias],
      palette: [color],
      cursor: '3',
    });
  });

  test('pages a long list of changes', async () => {
    const { phone, account } = await twoDevices();
    for (let n = 1; n <= 501; n++)
      await phone.push(account, note(`${n}`, 'x'), null);
    expect(await phone.pull(account, '0')).toMatchObject({
      cursor: '500',
      hasMore: true,
    });
    expect(await phone.pull(account, '500')).toMatchObject({
      notes: [{ id: '501' }],
      hasMore: false,
    });
  });

  test('refuses one bad note as that note alone', async () => {
    const { phone, account } = await twoDevices();
    await expect(
      phone.push(account, { ...note('a', 'x'), createdAt: -1 }, null),
    ).rejects.toHaveProperty('refusesRecord', true);
  });

  test("sends nothing for another account's or server's scope", async () => {
    const mine = await twoDevices();
    const theirs = await twoDevices();
    for (const scope of [
      theirs.account,
      { ...mine.account, serverUrl: `${world.url}/other` },
    ]) {
      await failsWith(
        mine.phone.push(scope, note('a', 'x'), null),
        'signedOut',
      );
    }
    for (const { phone, account } of [mine, theirs]) {
      expect((await phone.pull(account, '0')).notes).toEqual([]);
    }
  });

  test('gives the new epoch after a restore', async () => {
    const { phone, account, login } = await twoDevices();
    const restore = await world.backUp();
    await phone.push(account, note('a', 'after the backup'), null);
    await restore();

    const now = await phone.login(world.url, login);
    expect(now.epoch).not.toBe(account.epoch);
    const reset = { code: 'reset', epoch: now.epoch };
    await expect(
      phone.push(account, note('a', 'x'), '1'),
    ).rejects.toMatchObject(reset);
    await expect(phone.pull(now, '1')).rejects.toMatchObject(reset);
    expect((await phone.pull(now, '0')).notes).toEqual([]);
  });

  test('is signed out by logout and by an expired sign-in', async () => {
    const { phone, tablet, account } = await twoDevices();
    await phone.logout();
    await failsWith(phone.pull(account, '0'), 'signedOut');
    await tablet.pull(account, '0');
    await world.expireSignIns(account.accountId);
    await failsWith(tablet.pull(account, '0'), 'signedOut');
  });

  test('changes the password and signs other devices out', async () => {
    const { phone, tablet, account } = await twoDevices();
    await failsWith(
      phone.changePassword({ password: 'wrong', newPassword }),
      'wrongPassword',
    );
    await phone.changePassword({ password: PASSWORD, newPassword });
    await phone.pull(account, '0');
    await failsWith(tablet.pull(account, '0'), 'signedOut');
  });

  test('recovers with the latest code only', async () => {
    const { phone, tablet, account, login, recoveryCode } = await twoDevices();
    const latest = await phone.replaceRecoveryCode({ password: PASSWORD });
    const recover = (code) =>
      tablet.recover(world.url, {
        username: login.username,
        recoveryCode: code,
        newPassword,
      });
    await failsWith(recover(recoveryCode), 'wrongCredentials');
    expect((await recover(latest)).account).toEqual(account);
    await failsWith(recover(latest), 'wrongCredentials');
    await failsWith(phone.pull(account, '0'), 'signedOut');
  });

  test('deletes the account, so that its name starts afresh', async () => {
    const { phone, tablet, account, login } = await twoDevices();
    await phone.push(account, note('a', 'x'), null);
    await phone.deleteAccount({ password: PASSWORD });
    await failsWith(tablet.pull(account, '0'), 'signedOut');
    const again = await phone.register(world.url, login);
    expect(again.account.accountId).not.toBe(account.accountId);
    expect((await phone.pull(again.account, '0')).notes).toEqual([]);
  });
});
