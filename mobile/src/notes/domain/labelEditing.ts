import {
  MAX_TIME,
  type Folder,
  type PaletteColor,
  type RemoteLabel,
  type Tag,
} from '@inktally/contract';
import type { LabelKind } from '../types';
import type { LabelEntry } from './entries';
import type { Ledger } from './Ledger';
import { acceptName, nameKey } from './names';
import { isPresetId } from './presets';

const NAMED_KINDS = ['folders', 'tags'] as const;
type NamedKind = (typeof NAMED_KINDS)[number];

/** A change made here, timed to win over the label as it stands. */
export function labelChange(
  ledger: Ledger,
  kind: LabelKind,
  label: RemoteLabel,
): LabelEntry {
  const old = ledger.catalog.labels.get(kind, label.id);
  const winning = Math.min((old?.value.updatedAt ?? 0) + 1, MAX_TIME);
  const updatedAt = Math.max(ledger.now(), winning);
  return { kind, value: { ...label, updatedAt }, status: 'pending' };
}

export function labelRemoval(
  ledger: Ledger,
  kind: LabelKind,
  id: string,
  aliasOf: string | null = null,
): LabelEntry {
  return labelChange(ledger, kind, {
    id,
    updatedAt: 0,
    deleted: true,
    aliasOf,
  });
}

/** The aliases that merge labels of one name into the lowest id. */
export function sameNameAliases(ledger: Ledger): LabelEntry[] {
  return NAMED_KINDS.flatMap((kind) => {
    const survivors = new Map<string, string>();
    return [...ledger.catalog.state.getState()[kind]]
      .sort((a, b) => (a.id < b.id ? -1 : 1))
      .flatMap(({ id, name }) => {
        const survivor = survivors.get(nameKey(name));
        if (survivor) return labelRemoval(ledger, kind, id, survivor);
        survivors.set(nameKey(name), id);
        return [];
      });
  });
}

async function store<T extends RemoteLabel>(
  ledger: Ledger,
  kind: LabelKind,
  label: T,
): Promise<T> {
  const entry = labelChange(ledger, kind, label);
  await ledger.commit('edit', [[entry]]);
  return { ...label, updatedAt: entry.value.updatedAt };
}

function newNamed(ledger: Ledger, kind: NamedKind, typed: string): Tag {
  const name = acceptName(kind, typed, ledger.catalog.state.getState()[kind]);
  return { id: ledger.crypto.uuid(), name, updatedAt: 0 };
}

export function createFolder(ledger: Ledger, name: string): Promise<Folder> {
  return store(ledger, 'folders', {
    ...newNamed(ledger, 'folders', name),
    createdAt: ledger.now(),
  });
}

export function createTag(ledger: Ledger, name: string): Promise<Tag> {
  return store(ledger, 'tags', newNamed(ledger, 'tags', name));
}

export async function renameLabel(
  ledger: Ledger,
  kind: NamedKind,
  id: string,
  typed: string,
): Promise<void> {
  const labels: readonly Tag[] = ledger.catalog.state.getState()[kind];
  const label = labels.find((other) => other.id === id);
  if (!label) return;
  const others = labels.filter((other) => other !== label);
  const name = acceptName(kind, typed, others);
  if (name !== label.name) await store(ledger, kind, { ...label, name });
}

export async function deleteLabel(
  ledger: Ledger,
  kind: LabelKind,
  id: string,
): Promise<void> {
  if (kind === 'palette' && isPresetId(id)) return;
  if (ledger.catalog.labels.resolve(kind, id) !== id) return;
  await ledger.commit('edit', [[labelRemoval(ledger, kind, id)]]);
}

export async function addColor(
  ledger: Ledger,
  typedHex: string,
  label = '',
): Promise<PaletteColor> {
  const { palette } = ledger.catalog.state.getState();
  const hex = typedHex.toUpperCase();
  return (
    palette.find((color) => color.hex.toUpperCase() === hex) ??
    store(ledger, 'palette', {
      id: ledger.crypto.uuid(),
      hex,
      label: acceptName('palette', label),
      isDefault: false,
      order: Math.max(...palette.map(({ order }) => order)) + 1,
      updatedAt: 0,
    })
  );
}

export async function updateColor(
  ledger: Ledger,
  id: string,
  { hex, label }: { hex?: string; label?: string },
): Promise<void> {
  const { palette } = ledger.catalog.state.getState();
  const color = palette.find((other) => other.id === id);
  if (!color) return;
  await store(ledger, 'palette', {
    ...color,
    hex: hex?.toUpperCase() ?? color.hex,
    label: label === undefined ? color.label : acceptName('palette', label),
  });
}
