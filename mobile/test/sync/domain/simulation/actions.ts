import { LINEAGE_LENGTH } from '@inktally/contract';
import type { NoteLabels } from '@/notes/types';
import type { Device } from '../Device';
import { HOME, WORK, type World } from './World';

export type Action = (world: World, device: Device) => unknown;

const NAMES = ['Work', 'work', 'Trips', '여행'];

const openEditor: Action = ({ dice }, device) => {
  device.screen.editing = dice.chance(0.8)
    ? dice.pick(device.notes)
    : undefined;
};

/** Saves over whatever has happened to the note since the editor opened it. */
async function saveWord({ referee, accountOf }: World, device: Device) {
  const { screen, store } = device;
  const base = screen.editing ?? null;
  const word = referee.newWord(accountOf.get(device)!);
  if (base) referee.writing(base.id, word);
  const body = base ? `${base.body} ${word}` : word;
  screen.editing = (await store.save({ base, body })).note;
  referee.confirmSaved(word);
}

const type: Action = (world, device) => {
  if (!device.screen.editing || world.dice.chance(0.3))
    openEditor(world, device);
  return saveWord(world, device);
};

/** Enough saves to push all that other devices know out of the lineage. */
const typeForLong: Action = async (world, device) => {
  for (let saves = 0; saves <= LINEAGE_LENGTH; saves++)
    await saveWord(world, device);
};

const relabel: Action = async ({ dice, referee }, { notes, store }) => {
  const note = dice.pick(notes);
  if (!note) return;
  const { folders, tags, palette } = store.state.getState();
  const labels = dice.pick<Partial<NoteLabels>>([
    { pinned: !note.pinned },
    { colorId: dice.pick(palette)!.id },
    { folderId: dice.pick(folders)?.id ?? null },
    { tagIds: tags.map(({ id }) => id) },
  ])!;
  referee.excuse([note.id]);
  await store.setLabels(note.id, labels);
};

const editLabels: Action = ({ dice }, { store }) => {
  const { folders, tags, palette } = store.state.getState();
  const name = dice.pick(NAMES)!;
  const idIn = (labels: readonly { id: string }[]) =>
    dice.pick(labels)?.id ?? 'none';
  return dice.pick([
    () => store.createFolder(name),
    () => store.createTag(name),
    () => store.createFolder(name),
    () => store.renameFolder(idIn(folders), name),
    () => store.deleteFolder(idIn(folders)),
    () => store.deleteTag(idIn(tags)),
    () => store.addColor(`#12AB3${dice.below(3)}`),
    () => store.updateColor(idIn(palette), { label: name }),
    () => store.deleteColor(idIn(palette)),
  ])!();
};

const deleteNote: Action = async ({ dice, referee, accountOf }, device) => {
  const note = dice.pick(device.notes);
  if (!note) return;
  referee.giveUp([note]);
  await device.store.deleteNote(note.id);
  device.screen.deletedId = note.id;
  if (accountOf.get(device) === HOME) referee.confirmDeleted(note);
};

const undoDelete: Action = async ({ referee }, { screen, store }) => {
  const id = screen.deletedId;
  if (!id) return;
  screen.deletedId = undefined;
  const note = await store.undoDelete(id).catch((error) => {
    referee.excuse([id]);
    throw error;
  });
  if (!note) return;
  referee.excuse([id]);
  referee.recall([note]);
  referee.takeBack(note);
};

const resolve: Action = async ({ dice, referee }, { notes, store }) => {
  const copy = dice.pick(notes.filter(({ conflictOf }) => conflictOf));
  if (!copy) return;
  const original = notes.find(({ id }) => id === copy.conflictOf);
  const keep = original && dice.pick(['original', 'copy', 'both'] as const);
  if (keep === 'original') referee.giveUp([copy], [original!]);
  else if (keep === 'copy') referee.giveUp([original!], [copy]);
  if (keep === 'copy') referee.recall([copy]);
  if (keep !== 'original') referee.excuse([copy.id, copy.conflictOf!]);
  await store.resolveConflict(copy.id, keep ?? 'both');
};

const backUp: Action = async ({ backups }, { store }) => {
  backups.push(await store.snapshot());
};

const restore: Action = async (world, device) => {
  const { dice, referee } = world;
  const backup = dice.pick(world.backups);
  if (!backup) return;
  const mode = dice.chance(0.7) ? 'merge' : 'replace';
  const before = device.notes;
  referee.allow(backup.notes, world.accountOf.get(device)!);
  referee.recall(backup.notes);
  if (mode === 'replace') referee.giveUp(before, [...backup.notes]);
  const receipt = await device.store.restore(backup, mode);
  // A copy that Merge makes is an edit too.
  const known = new Set(before.map(({ id }) => id));
  referee.excuse(
    device.notes.map(({ id }) => id).filter((id) => !known.has(id)),
  );
  device.screen.restored = { receipt, before, after: device.notes };
};

const undoRestore: Action = async ({ referee }, { screen }) => {
  if (!screen.restored) return;
  const { receipt, before, after } = screen.restored;
  screen.restored = undefined;
  referee.giveUp(after, before);
  referee.recall(before);
  await receipt.undo();
};

/** Signs in to `account`, and answers the question that this raises, or not. */
export async function moveTo(
  { referee, accountOf }: World,
  device: Device,
  account: string,
  choice?: 'add' | 'remove',
) {
  const wasEmpty = device.notes.length === 0;
  const markers = referee
    .deletedIds()
    .filter((id) => device.store.fateOf(id) === 'deleted');
  await device.signIn(account);
  const asked = device.status.phase === 'needsChoice';
  if (asked ? !choice : !wasEmpty) return;
  device.screen = {};
  // Deletions stay behind, and one may be the last that a rollback has left.
  if (accountOf.get(device) !== account) referee.excuse(markers);
  if (choice === 'add') referee.allow(device.notes, account);
  else referee.giveUp(device.notes);
  if (asked) await device.engine.choose(choice!);
  accountOf.set(device, account);
}

const changeAccount: Action = async (world, device) => {
  const { dice, accountOf } = world;
  const other = accountOf.get(device) === HOME ? WORK : HOME;
  if (dice.chance(0.5)) await device.engine.disconnect();
  const choice = dice.pick(['add', 'remove', undefined] as const);
  await moveTo(world, device, other, choice);
};

const reconnect: Action = async ({ accountOf }, device) => {
  if (['off', 'reconnect', 'needsChoice'].includes(device.status.phase)) {
    await device.signIn(accountOf.get(device)!);
  }
};

const syncNow: Action = (_, { engine }) => void engine.syncNow();
const disconnect: Action = (_, { engine }) => engine.disconnect();
const kill: Action = ({ dice }, { storage }) =>
  storage.killAfter(dice.below(6));
const backUpServer: Action = (world) => {
  world.serverBackup = world.server.snapshot();
};
const rollBackServer: Action = ({ server, serverBackup }) =>
  server.rollBack(serverBackup);

export const ACTIONS: [weight: number, action: Action][] = [
  [600, type],
  [1, typeForLong],
  [100, openEditor],
  [50, relabel],
  [80, editLabels],
  [120, deleteNote],
  [100, undoDelete],
  [40, resolve],
  [40, backUp],
  [40, restore],
  [60, undoRestore],
  [300, syncNow],
  [20, disconnect],
  [200, reconnect],
  [15, changeAccount],
  [100, kill],
  [30, backUpServer],
  [12, rollBackServer],
];
