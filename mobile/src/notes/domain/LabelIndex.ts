import type {
  Folder,
  NoteContent,
  PaletteColor,
  Tag,
} from '@inktally/contract';
import type { LabelKind, NotesState } from '../types';
import type { LabelEntry } from './entries';
import { nameKey } from './names';
import { isPresetId, PRESET_COLORS } from './presets';

type LabelIds = Pick<NoteContent, 'colorId' | 'folderId' | 'tagIds'>;

function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

function byName<T extends { name: string }>(labels: readonly T[]): T[] {
  return labels
    .map((label) => ({ label, key: nameKey(label.name) }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ label }) => label);
}

function withPresets(stored: readonly PaletteColor[]): PaletteColor[] {
  const presets = PRESET_COLORS.map((preset) => ({
    ...(stored.find(({ id }) => id === preset.id) ?? preset),
    isDefault: true,
  }));
  const custom = stored
    .filter(({ id }) => !isPresetId(id))
    .map((color) => ({ ...color, isDefault: false }))
    .sort((a, b) => a.order - b.order || compareText(a.id, b.id));
  return [...presets, ...custom];
}

/**
 * Folders, tags and colours, with their markers and aliases. A note's ids are
 * followed through these when it is read, so deleting or merging a label is
 * one write however many notes have it.
 */
export class LabelIndex {
  private readonly entries: Record<LabelKind, Map<string, LabelEntry>> = {
    folders: new Map(),
    palette: new Map(),
    tags: new Map(),
  };

  get(kind: LabelKind, id: string): LabelEntry | undefined {
    return this.entries[kind].get(id);
  }

  all(): LabelEntry[] {
    return Object.values(this.entries).flatMap((byId) => [...byId.values()]);
  }

  set(entry: LabelEntry): void {
    this.entries[entry.kind].set(entry.value.id, entry);
  }

  delete({ kind, value }: LabelEntry): void {
    this.entries[kind].delete(value.id);
  }

  /** The id of the live label that `id` has become, if any. */
  resolve(kind: LabelKind, id: string | null): string | null {
    let at = id;
    // Bounded, since aliases from another client could form a ring.
    for (let hops = this.entries[kind].size; at !== null && hops >= 0; hops--) {
      if (kind === 'palette' && isPresetId(at)) return at;
      const label = this.get(kind, at)?.value;
      if (!label) return null;
      if (!('deleted' in label)) return at;
      at = label.aliasOf;
    }
    return null;
  }

  resolveAll({ colorId, folderId, tagIds }: LabelIds): LabelIds {
    const tags = tagIds.flatMap((id) => this.resolve('tags', id) ?? []);
    return {
      colorId: this.resolve('palette', colorId),
      folderId: this.resolve('folders', folderId),
      tagIds: tags.length > 1 ? [...new Set(tags)] : tags,
    };
  }

  /** The live labels of one kind, as the screens list them. */
  list(kind: LabelKind): Partial<Pick<NotesState, LabelKind>> {
    const live = [...this.entries[kind].values()]
      .map(({ value }) => value)
      .filter((label) => !('deleted' in label));
    return kind === 'palette'
      ? { palette: withPresets(live as PaletteColor[]) }
      : { [kind]: byName(live as (Folder | Tag)[]) };
  }
}
