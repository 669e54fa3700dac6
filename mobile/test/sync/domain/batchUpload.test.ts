import { beforeEach, expect, test } from 'vitest';
import { goOffline, holdAnswer, sync, twoDevices, write } from './twoDevices';

const EXPECTED_BODIES = ['first', 'second', 'shared'];

let device;
let getServerBodies;
let firstNoteId;

beforeEach(async () => {
  ({ a: device, onServer: getServerBodies } = await twoDevices());
  goOffline(device);
  const newNotes = await device.store.addNotes([
    { body: 'first' },
    { body: 'second' },
  ]);
  firstNoteId = newNotes[0].id;
  device.client.calls.length = 0;
});

function getUploadCalls() {
  return device.client.calls.filter((callName) => callName !== 'pull');
}

test('new notes are uploaded in one request', async () => {
  await sync(device);

  expect(getUploadCalls()).toEqual(['createNotes']);
  expect(getServerBodies()).toEqual(EXPECTED_BODIES);
});

test('a long note is uploaded separately', async () => {
  await device.store.addNotes([{ body: 'x'.repeat(5001) }]);
  await sync(device);

  expect(getUploadCalls()).toEqual(['createNotes', 'push']);
});

test.each(['tooLarge', 'timeout', 'lostResponse'])(
  'after a batch fails with %s, each note is stored exactly once',
  async (fault) => {
    device.client.failNext(fault, 'createNotes');
    await sync(device);

    expect(getServerBodies()).toEqual(EXPECTED_BODIES);
    expect(device.store.replica.unsentNotes()).toEqual([]);
  },
);

test('an edit made while the batch is in flight is uploaded too', async () => {
  const releaseResponse = holdAnswer(device, 'createNotes');
  const syncResult = sync(device);
  await expect.poll(getServerBodies).toEqual(EXPECTED_BODIES);

  await write(device, firstNoteId, 'edited');
  await releaseResponse();
  await syncResult;

  expect(getServerBodies()).toEqual(['edited', 'second', 'shared']);
});
