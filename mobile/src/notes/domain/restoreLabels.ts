import { LABEL_COLLECTIONS, type RemoteLabel } from '@inktally/contract';
import { shallow } from 'zustand/vanilla/shallow';
import type { Collection, LabelKind, RestoreMode } from '../types';
import type { LabelEntry } from './entries';
import { labelChange, labelRemoval } from './labelEditing';
import { LabelIndex } from './LabelIndex';
import type { Ledger } from './Ledger';
import { isPresetId, PRESET_COLORS } from './presets';

function presetOf(kind: LabelKind, id: string): RemoteLabel | undefined {
  return kind === 'palette'
    ? PRESET_COLORS.find((preset) => preset.id === id)
    : undefined;
}

function isSame(a: RemoteLabel, b: RemoteLabel | undefined): boolean {
  return shallow({ ...a, updatedAt: 0 }, { ...b, updatedAt: 0 });
}

/** Deletes a label, or gives a preset its first colour and name. */
function reset(ledger: Ledger, { kind, value }: LabelEntry): LabelEntry[] {
  const preset = presetOf(kind, value.id);
  if ('deleted' in value || isSame(value, preset)) return [];
  return [
    preset
      ? labelChange(ledger, kind, preset)
      : labelRemoval(ledger, kind, value.id),
  ];
}

/** A hand-written backup may list our preset colours under ids of its own. */
export function withPresetIds(collection: Collection): Collection {
  const taken = new Set(collection.palette.map(({ id }) => id));
  const ids = new Map<string | null, string>();
  for (const { id, hex, isDefault } of collection.palette) {
    const preset = PRESET_COLORS.find((one) => one.hex === hex.toUpperCase());
    if (isDefault && !isPresetId(id) && preset && !taken.has(preset.id)) {
      ids.set(id, preset.id);
      taken.add(preset.id);
    }
  }
  if (ids.size === 0) return collection;
  return {
    ...collection,
    palette: collection.palette.map((color) => ({
      ...color,
      id: ids.get(color.id) ?? color.id,
    })),
    notes: collection.notes.map((note) => ({
      ...note,
      colorId: ids.get(note.colorId) ?? note.colorId,
    })),
  };
}

function restoreLabel(
  ledger: Ledger,
  kind: LabelKind,
  label: RemoteLabel,
  mode: RestoreMode,
): LabelEntry[] {
  const { labels } = ledger.catalog;
  const stored = labels.get(kind, label.id)?.value;
  if (isSame(label, stored ?? presetOf(kind, label.id))) return [];
  if (!stored || label.updatedAt > stored.updatedAt) {
    return [{ kind, value: label, status: 'pending' }];
  }
  const wanted = mode === 'replace' || labels.resolve(kind, label.id) === null;
  return wanted ? [labelChange(ledger, kind, label)] : [];
}

export function labelsToRestore(
  ledger: Ledger,
  collection: Collection,
  mode: RestoreMode,
): LabelEntry[] {
  return LABEL_COLLECTIONS.flatMap((kind) =>
    collection[kind].flatMap((label) =>
      restoreLabel(ledger, kind, label, mode),
    ),
  );
}

/** The removal of every label that `collection` lacks. */
export function labelsToRemove(
  ledger: Ledger,
  collection: Collection,
): LabelEntry[] {
  const kept = new Set(
    LABEL_COLLECTIONS.flatMap((kind) =>
      collection[kind].map(({ id }) => `${kind}/${id}`),
    ),
  );
  return ledger.catalog.labels
    .all()
    .filter(({ kind, value }) => !kept.has(`${kind}/${value.id}`))
    .flatMap((entry) => reset(ledger, entry));
}

/** Takes labels from `after` back to `before`, unless they have changed again. */
export function labelsToPutBack(
  ledger: Ledger,
  before: readonly LabelEntry[],
  after: readonly LabelEntry[],
): LabelEntry[] {
  const earlier = new LabelIndex();
  for (const entry of before) earlier.set(entry);
  return after.flatMap((entry) => {
    const { kind, value } = entry;
    const old = earlier.get(kind, value.id)?.value;
    const current = ledger.catalog.labels.get(kind, value.id)?.value;
    if (isSame(value, old) || !isSame(value, current)) return [];
    return old ? labelChange(ledger, kind, old) : reset(ledger, entry);
  });
}
