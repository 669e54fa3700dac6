import { settle } from '../../support/TestClock';
import { FakeServer } from '../FakeServer';
import type { CallName } from '../FakeSyncClient';
import { Device, PASSWORD } from './Device';

/** Two phones on the account "ada", both holding the note "shared". */
export async function twoDevices() {
  const server = new FakeServer();
  const [ada, ben] = ['ada', 'ben'].map(
    (username) =>
      server.register({ username, password: PASSWORD }).signIn.account
        .accountId,
  );
  const [a, b] = [new Device(server), new Device(server)];
  for (const device of [a, b]) {
    await device.restart();
    await device.signIn('ada');
  }
  const [{ id }] = await a.store.addNotes([{ body: 'shared' }]);
  await sync(a, b);
  const onServer = (accountId = ada) =>
    server
      .notesOf(accountId)
      .map(({ body }) => body)
      .sort();
  return { server, a, b, id, ada, ben, onServer };
}

/** Brings each device online and syncs it, in this order. */
export async function sync(...devices: Device[]) {
  await settle();
  for (const { client, engine } of devices) {
    client.offline = false;
    await engine.syncNow();
  }
}

export function goOffline(...devices: Device[]) {
  for (const { client } of devices) client.offline = true;
}

export const noteOn = ({ store }: Device, id: string) =>
  store.state.getState().notes.get(id)!;

export async function write(device: Device, id: string, body: string) {
  await device.store.save({ base: noteOn(device, id), body });
  await settle();
}

/** Lets the server act on the next `held` call, and keeps its answer until released. */
export function holdAnswer({ client }: Device, held: CallName) {
  let release!: () => void;
  let gate: Promise<void> | null = new Promise((open) => (release = open));
  client.network = async (call, deliver) => {
    const answer = deliver();
    if (call === held && gate) {
      const waiting = gate;
      gate = null;
      await waiting;
    }
    return answer;
  };
  return () => {
    release();
    return settle();
  };
}
