import { LINEAGE_LENGTH } from '@inktally/contract';

/**
 * The ids of a note's latest saves, oldest first. An id reads
 * `text.labels.life`, and a save renews only the parts that it changes (`life`
 * is deleting and bringing back). So a pin on one device and typing on another
 * are seen not to conflict. A typed save adds a fourth part: the text that it
 * was typed from.
 */
export type Lineage = readonly string[];

const PARTS = ['text', 'labels', 'life'] as const;
export type Part = (typeof PARTS)[number];

const PART_WIDTH: Record<Part, number> = { text: 10, labels: 6, life: 6 };

/** An id without dots, such as a UUID, stands for each of its parts. */
export function partOf(id: string, part: Part): string {
  return (id.split('.')[PARTS.indexOf(part)] ?? id).slice(-PART_WIDTH[part]);
}

/** An id that takes each part from the id given for it. */
export function saveId(sources: Record<Part, string>): string {
  return PARTS.map((part) => partOf(sources[part], part)).join('.');
}

const KEPT = 'kept';

export function isKept(id: string): boolean {
  return partOf(id, 'life').startsWith(KEPT);
}

/** The save that keeps a conflict copy from being retired, on any device. */
export function keptId(lineage: Lineage): string {
  const id = latest(lineage);
  const life = `${KEPT}${lineage.filter(isKept).length}`;
  return saveId({ text: id, labels: id, life });
}

/** Whether the latest text has been brought back since it was written. */
export function wasRecalled(lineage: Lineage): boolean {
  const shares = (id: string, part: Part): boolean =>
    partOf(id, part) === partOf(latest(lineage), part);
  return (
    lineage.some((id) => shares(id, 'text') && !shares(id, 'life')) &&
    lineage.every((id) => shares(id, 'text') || !shares(id, 'life'))
  );
}

export function typedFrom(id: string, source: string): string {
  return `${id}.${partOf(source, 'text')}`;
}

/** Maps each typed text id in `lineages` to the text id that it was typed from. */
function mapTextSources(lineages: readonly Lineage[]): Map<string, string> {
  const sources = new Map<string, string>();
  for (const id of lineages.flat()) {
    const source = id.split('.')[PARTS.length];
    if (source) sources.set(partOf(id, 'text'), source);
  }
  return sources;
}

const RESAVE_PREFIX = 'same';

/** Creates the text id of a re-save: a save that leaves the body unchanged. */
export function createResaveTextId(uuid: string): string {
  return (RESAVE_PREFIX + uuid).slice(0, PART_WIDTH.text);
}

/** If the latest text id of `lineage` is a re-save's, returns the text id that it duplicates. */
export function findResaveSource(lineage: Lineage): string | undefined {
  const textId = partOf(latest(lineage), 'text');
  if (!textId.startsWith(RESAVE_PREFIX)) return undefined;
  return mapTextSources([lineage]).get(textId);
}

/** The texts that the latest saves of `lineages` were typed from, at any remove. */
export function earlierDrafts(lineages: readonly Lineage[]): Set<string> {
  const sources = mapTextSources(lineages);
  const drafts = new Set<string>();
  for (const lineage of lineages) {
    let draft = sources.get(partOf(latest(lineage), 'text'));
    for (; draft && !drafts.has(draft); draft = sources.get(draft)) {
      drafts.add(draft);
    }
  }
  return drafts;
}

export function latest(lineage: Lineage): string {
  return lineage[lineage.length - 1] ?? '';
}

/** Whether `lineage` has seen this part of the latest save of `other`. */
export function holdsPart(
  lineage: Lineage,
  other: Lineage,
  part: Part,
): boolean {
  const wanted = partOf(latest(other), part);
  return lineage.some(
    (id) => id.includes(wanted) && partOf(id, part) === wanted,
  );
}

/** Whether `lineage` has seen all of the latest save of `other`. */
export function holds(lineage: Lineage, other: Lineage): boolean {
  return PARTS.every((part) => holdsPart(lineage, other, part));
}

/** Whether the latest text of `lineage` was typed from that of `other`. */
export function grewFrom(lineage: Lineage, other: Lineage): boolean {
  return earlierDrafts([lineage]).has(partOf(latest(other), 'text'));
}

/** The lineage of save `id`. When it is cut, each parent's latest id stays. */
export function descend(parents: readonly Lineage[], id: string): string[] {
  const ids = [
    ...parents.flat(),
    ...parents.flatMap((parent) => parent.slice(-1)),
    id,
  ];
  return [...new Set(ids.reverse())].slice(0, LINEAGE_LENGTH).reverse();
}
