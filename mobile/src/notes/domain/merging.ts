import { LINEAGE_LENGTH, type NoteContent } from '@inktally/contract';
import type { NoteEntry } from './entries';
import {
  descend,
  holds,
  holdsPart,
  latest,
  saveId,
  type Lineage,
  type Part,
} from './lineage';
import { differingLabels, isLive, pickLabels } from './versions';

export interface Merged {
  /** The server's own object when there is nothing to send back. */
  note: NoteContent;
  /** The version whose text lost a real conflict. */
  loser?: NoteContent;
}

/** Every device picks the same one, also when the times are equal. */
function newer(a: NoteContent, b: NoteContent): NoteContent {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt ? a : b;
  return latest(a.lineage) > latest(b.lineage) ? a : b;
}

/** The one version that has seen the other's latest change to this part. */
function ahead(
  a: NoteContent,
  b: NoteContent,
  part: Part,
): NoteContent | undefined {
  const aHolds = holdsPart(a.lineage, b.lineage, part);
  const bHolds = holdsPart(b.lineage, a.lineage, part);
  if (aHolds === bHolds) return undefined;
  return aHolds ? a : b;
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
  const textAhead = ahead(mine, theirs, 'text');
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
  };
}

/** What a note becomes when this device's version meets the server's. */
export function mergeVersions(
  local: NoteEntry,
  theirs: NoteContent,
  fresh: () => string,
): Merged {
  const mine = local.value;
  if (
    local.status === 'synced' &&
    !wasRolledBack(mine.lineage, theirs.lineage)
  ) {
    return { note: theirs };
  }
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
