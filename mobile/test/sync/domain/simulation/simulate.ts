import { isDeepStrictEqual } from 'node:util';
import type { NoteContent } from '@inktally/contract';
import { NameError } from '@/notes/domain/errors';
import { settle } from '../../../support/TestClock';
import { ACTIONS, moveTo } from './actions';
import type { Device } from '../Device';
import { coveredCopies } from './Referee';
import { HOME, WORK, World } from './World';

const STEPS = 80;

async function restartKilled({ devices }: World) {
  await settle();
  for (const device of devices) {
    if (device.storage.killed) await device.restart();
  }
}

async function step(world: World) {
  const { dice, devices, wire } = world;
  const device = dice.pick(devices)!;
  try {
    await dice.weighted(ACTIONS)(world, device);
  } catch (error) {
    if (!device.storage.killed && !(error instanceof NameError)) throw error;
  }
  const elapsedMs = dice.below(1500);
  for (const { clock } of devices) clock.tick(elapsedMs);
  await restartKilled(world);
  for (let moves = dice.below(8); moves > 0 && wire.busy; moves--) {
    wire.moveOne();
    await restartKilled(world);
  }
}

/** Ends the faults, brings every device home, and lets them all sync. */
async function calmDown(world: World) {
  const { devices, wire } = world;
  for (const { storage } of devices) storage.killAfter(Infinity);
  wire.faulty = false;
  while (wire.busy) wire.moveOne();
  for (const device of devices) {
    await device.clock.advance(10_000);
    await moveTo(world, device, HOME, 'add');
  }
  for (let round = 0; round < 3; round++) {
    for (const { engine } of devices) await engine.syncNow();
  }
  // What counts is what is on disk.
  for (const device of devices) {
    device.client.offline = true;
    await device.restart();
  }
}

const byId = <T extends NoteContent>(notes: readonly T[]) =>
  [...notes].sort((a, b) => a.id.localeCompare(b.id));

const texts = (notes: readonly NoteContent[]) =>
  byId(notes).map(({ id, body }) => [id, body]);

function contents({ store, notes }: Device) {
  const { folders, tags, palette, unreadable } = store.state.getState();
  return { notes: byId(notes), folders, tags, palette, unreadable };
}

export async function simulate(seed: number) {
  const world = new World(seed);
  const { devices, referee } = world;
  for (const device of devices) {
    await device.restart();
    await device.signIn(HOME);
  }
  for (let count = 0; count < STEPS; count++) await step(world);
  await calmDown(world);

  const first = contents(devices[0]);
  const { notes } = first;
  const converged =
    devices.every((device) => isDeepStrictEqual(contents(device), first)) &&
    isDeepStrictEqual(texts(notes), texts(world.notesOnServer(HOME))) &&
    notes.every(({ syncState }) => syncState === 'synced');
  const covered = coveredCopies(notes);
  return {
    lost: referee.lostWords([...notes, ...world.notesOnServer(WORK)]),
    back: referee.notesBack(notes),
    leaked: referee.leaked,
    diverged: converged ? [] : ['devices differ'],
    redundant: covered
      .filter((copy) => !referee.isWanted(copy))
      .map(({ id }) => id),
    covered: covered.map(({ id }) => id),
  };
}
