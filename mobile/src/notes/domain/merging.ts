import { LINEAGE_LENGTH, type NoteContent } from '@inktally/contract';
import type { NoteEntry } from './entries';
import {
  descend,
  grewFrom,
  holds,
  holdsPart,
  latest,
  saveId,
  wasRecalled,
  type Lineage,
  type Part,
} from './lineage';
import { differingLabels, isLive, pickLabels } from './versions';

export interface Merged {
  /** The server's own object when there is nothing to send back. */
  note: NoteContent;
  /** The version whose text lost a real conflict. */
  loser?: NoteContent;
  /** The loser was brought back, so no earlier deletion of its text counts. */
  recalled?: boolean;
}

/** Every device picks the same one, also when the times are equal. */
function newer(a: NoteContent, b: NoteContent): NoteContent {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt ? a : b;
  return latest(a.lineage) > latest(b.lineage) ? a : b;
}

/** The one version that has seen the other's latest change to this part. */
export function ahead(
  a: NoteContent,
  b: NoteContent,
  part: Part,
): NoteContent | undefined {
  const aHolds = holdsPart(a.lineage, b.lineage, part);
  const bHolds = holdsPart(b.lineage, a.lineage, part);
  if (aHolds === bHolds) return undefined;
  return aHolds ? a : b;
}

/** Text that was brought back gives way only to what was typed from it. */
function aheadInText(a: NoteContent, b: NoteContent): NoteContent | undefined {
  const leader = ahead(a, b, 'text');
  if (!leader) return undefined;
  const { lineage } = leader === a ? b : a;
  const knowing =
    holdsPart(leader.lineage, lineage, 'life') ||
    grewFrom(leader.lineage, lineage);
  return knowing ? leader : undefined;
}

/**
 * Whether the server has lost a version that it once confirmed. A lineage that
 * is full or unrelated proves nothing by lacking that version.
 */
function wasRolledBack(confirmed: Lineage, theirs: Lineage): boolean {
  if (holds(theirs, confirmed)) return false;
  return (
    holds(confirmed, theirs) ||
    (theirs.length < LINEAGE_LENGTH &&
      theirs.some((id) => confirmed.includes(id)))
  );
}

function takeOver(winner: NoteContent, other: NoteContent): NoteContent {
  if (holds(winner.lineage, other.lineage)) return winner;
  const id = latest(winner.lineage) || latest(other.lineage);
  return id
    ? { ...winner, lineage: descend([other.lineage, winner.lineage], id) }
    : winner;
}

/** A deletion stands only if it had seen the latest save: an edit beats it. */
function mergeDeletion(mine: NoteContent, theirs: NoteContent): NoteContent {
  const [marker, other] = isLive(theirs) ? [mine, theirs] : [theirs, mine];
  return isLive(other) && !holds(marker.lineage, other.lineage)
    ? takeOver(other, marker)
    : takeOver(marker, other);
}

function mergeEdits(
  { value: mine, relabelled }: NoteEntry,
  theirs: NoteContent,
  fresh: () => string,
): Merged {
  const textAhead = aheadInText(mine, theirs);
  const winner = textAhead ?? newer(mine, theirs);
  const other = winner === mine ? theirs : mine;

  const labelsAhead = ahead(mine, theirs, 'labels');
  const labels = labelsAhead ?? { ...theirs, ...pickLabels(mine, relabelled) };
  const mixed = !labelsAhead && differingLabels(labels, theirs).length > 0;

  const id = saveId({
    text: latest(winner.lineage),
    labels: mixed ? fresh() : latest(labels.lineage),
    life: latest((ahead(mine, theirs, 'life') ?? mine).lineage),
  });
  return {
    note: {
      ...winner,
      ...pickLabels(labels),
      lineage: descend([other.lineage, winner.lineage], id),
    },
    loser: textAhead || other.body === winner.body ? undefined : other,
    recalled:
      wasRecalled(other.lineage) &&
      !holdsPart(winner.lineage, other.lineage, 'life'),
  };
}

function mergeByLineage(
  local: NoteEntry,
  theirs: NoteContent,
  fresh: () => string,
): Merged {
  const mine = local.value;
  if (!isLive(mine) || !isLive(theirs)) {
    return { note: mergeDeletion(mine, theirs) };
  }
  const mineHolds = holds(mine.lineage, theirs.lineage);
  const theirsHolds = holds(theirs.lineage, mine.lineage);
  if (theirsHolds && (!mineHolds || mine.body === theirs.body)) {
    return { note: theirs };
  }
  if (mineHolds && !theirsHolds) return { note: mine };
  return mergeEdits(local, theirs, fresh);
}

/** Both sides have seen `shared`, also if later saves have pushed it out. */
function reachingBack(note: NoteContent, shared: string | null): NoteContent {
  return shared && note.lineage.length === LINEAGE_LENGTH
    ? { ...note, lineage: [shared, ...note.lineage] }
    : note;
}

/** What a note becomes when this device's version meets the server's. */
export function mergeVersions(
  local: NoteEntry,
  remote: NoteContent,
  fresh: () => string,
): Merged {
  const { value, status, sharedSave } = local;
  if (status === 'synced' && !wasRolledBack(value.lineage, remote.lineage)) {
    return { note: remote };
  }
  const mine = reachingBack(value, sharedSave);
  const theirs = reachingBack(remote, status === 'synced' ? null : sharedSave);
  const merged = mergeByLineage({ ...local, value: mine }, theirs, fresh);
  if (merged.note === theirs) return { note: remote };
  return merged.note === mine ? { note: value } : merged;
}
