import { LINEAGE_LENGTH } from '@inktally/contract';

/**
 * The ids of a note's latest saves, oldest first. An id reads
 * `text.labels.life`, and a save renews only the parts that it changes (`life`
 * is deleting and bringing back). So a pin on one device and typing on another
 * are seen not to conflict.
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

/** The lineage of save `id`. When it is cut, each parent's latest id stays. */
export function descend(parents: readonly Lineage[], id: string): string[] {
  const ids = [
    ...parents.flat(),
    ...parents.flatMap((parent) => parent.slice(-1)),
    id,
  ];
  return [...new Set(ids.reverse())].slice(0, LINEAGE_LENGTH).reverse();
}
