import axios from 'axios';
import { afterEach, expect, test, vi } from 'vitest';
import { AxiosSyncClient } from '@/sync/client/AxiosSyncClient';
import {
  PASSWORD,
  serverForSuite,
} from '../../../../backend/test/support/calls';
import { memoryDevice } from '../memoryDevice';

const server = serverForSuite();
const otherServer = serverForSuite();

const send = axios.request;
const requests = vi.spyOn(axios, 'request');
afterEach(() => void requests.mockReset());

const sentTo = (prefix) =>
  requests.mock.calls
    .map(([config]) => config)
    .filter(({ url }) => url.startsWith(prefix));
const newLogin = () => ({ username: crypto.randomUUID(), password: PASSWORD });
const signedOut = { code: 'signedOut' };

/** Runs `act` once the server has answered a refresh, before the client hears. */
function duringRefresh(act) {
  requests.mockImplementation(async (config) => {
    const answer = await send(config);
    if (config.url.endsWith('/auth/refresh')) await act();
    return answer;
  });
}

async function connected() {
  const device = memoryDevice();
  const client = new AxiosSyncClient(device);
  const { account } = await client.register(server.url, newLogin());
  return { device, client, account };
}

test('tokens outlast a restart, in the secure store alone', async () => {
  const { device, account } = await connected();
  for (let restart = 0; restart < 3; restart++) {
    await server.expireAccessTokens();
    await new AxiosSyncClient(device).pull(account, '0');
  }
  expect([...device.keychain.values()].join().length).toBeLessThan(2_000);
  expect(await device.storage.getMany(await device.storage.keys())).toEqual([
    'true',
  ]);
});

test('a first run clears the token of an earlier install, with no request', async () => {
  const { device, account } = await connected();
  requests.mockClear();
  const reinstalled = new AxiosSyncClient(memoryDevice(device.keychain));
  await vi.waitFor(() => expect(device.keychain.size).toBe(0));
  await expect(reinstalled.pull(account, '0')).rejects.toMatchObject(signedOut);
  expect(requests).not.toHaveBeenCalled();
});

test('a secure store that fails once is read again', async () => {
  const { device, account } = await connected();
  vi.spyOn(device.secrets, 'get').mockRejectedValueOnce(new Error('locked'));
  expect((await new AxiosSyncClient(device).pull(account, '0')).cursor).toBe(
    '0',
  );
});

test('calls that meet an expired token share one refresh', async () => {
  const { client, account } = await connected();
  await server.expireAccessTokens();
  await Promise.all([1, 2, 3, 4, 5, 6].map(() => client.pull(account, '0')));
  expect(sentTo(`${server.url}/auth/refresh`)).toHaveLength(1);
});

test('a lost answer to a refresh does not sign the device out', async () => {
  const { client, account } = await connected();
  await server.expireAccessTokens();
  duringRefresh(() => Promise.reject(new Error('Network Error')));
  await expect(client.pull(account, '0')).rejects.toMatchObject({
    code: 'unreachable',
  });
  requests.mockReset();
  expect((await client.pull(account, '0')).cursor).toBe('0');
});

test('a refresh that is answered after a disconnect brings no sign-in back', async () => {
  const { client, device, account } = await connected();
  await server.expireAccessTokens();
  duringRefresh(() => client.forget());
  await expect(client.pull(account, '0')).rejects.toMatchObject(signedOut);
  expect(device.keychain.size).toBe(0);
  expect(sentTo(`${server.url}/notes`)).toHaveLength(1);
});

test('logout revokes the sign-in although its access token has expired', async () => {
  const { client, account } = await connected();
  await server.expireAccessTokens();
  await client.logout();
  expect(
    await server.database.query('SELECT FROM sign_ins WHERE account_id = $1', [
      account.accountId,
    ]),
  ).toEqual([]);
});

test("one server's tokens never go to another", async () => {
  const { client, device, account } = await connected();
  const { accessToken, refreshToken } = JSON.parse(
    [...device.keychain.values()][0],
  );
  await expect(
    client.pull({ ...account, serverUrl: otherServer.url }, '0'),
  ).rejects.toMatchObject(signedOut);
  const moved = await client.register(otherServer.url, newLogin());
  await client.pull(moved.account, '0');

  expect(sentTo(otherServer.url)).toHaveLength(2);
  expect(JSON.stringify(sentTo(otherServer.url))).not.toMatch(
    new RegExp(`${accessToken}|${refreshToken}`),
  );
});
