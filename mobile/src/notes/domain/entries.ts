import {
  folderSchema,
  noteContentSchema,
  paletteColorSchema,
  removedLabelSchema,
  tagSchema,
  type LabelCollection,
  type RemoteLabel,
  type RemoteNote,
} from '@inktally/contract';
import { z } from 'zod';

/** The fields that the `labels` part of a save id stands for. */
export const LABEL_FIELDS = [
  'colorId',
  'folderId',
  'tagIds',
  'target',
  'pinned',
  'conflictOf',
] as const;
export type LabelField = (typeof LABEL_FIELDS)[number];

const noteEntrySchema = z.object({
  kind: z.literal('notes'),
  /** With `deletedAt` set, a marker without text. */
  value: noteContentSchema,
  status: z.enum(['pending', 'synced', 'conflict']),
  revision: z.string().nullable(),
  /** The save that the server held at that revision. */
  sharedSave: z.string().nullable(),
  /** The fields changed here since the server last had the note. */
  relabelled: z.array(z.enum(LABEL_FIELDS)),
  /** A deleted note whose text other features may still hold. */
  purgeDue: z.boolean(),
});
export type NoteEntry = z.infer<typeof noteEntrySchema>;

export interface KindOfLabel {
  kind: LabelCollection;
  value: RemoteLabel;
}

export interface LabelEntry extends KindOfLabel {
  status: 'pending' | 'synced';
}

/** What the store keeps of one note or label: one record on disk. */
export type Entry = NoteEntry | LabelEntry;

const status = z.enum(['pending', 'synced']);

export const entrySchema: z.ZodType<Entry> = z.discriminatedUnion('kind', [
  noteEntrySchema,
  z.object({
    kind: z.literal('folders'),
    value: removedLabelSchema.or(folderSchema),
    status,
  }),
  z.object({
    kind: z.literal('tags'),
    value: removedLabelSchema.or(tagSchema),
    status,
  }),
  z.object({
    kind: z.literal('palette'),
    value: removedLabelSchema.or(paletteColorSchema),
    status,
  }),
]);

/** The server's revision of a sent note; null if it turned out to have none. */
export interface Delivery {
  sent: NoteEntry;
  revision: string | null;
}

/** The store as one of several copies of an account's notes. */
export interface Replica {
  /** Whether notes show their sync state, or `local`. */
  setLinked(linked: boolean): void;
  /** The queue. A deletion joins it when its Undo is over. */
  unsentNotes(): NoteEntry[];
  /** Oldest change first. */
  unsentLabels(): LabelEntry[];
  receiveNotes(notes: readonly RemoteNote[]): Promise<void>;
  receiveLabels(labels: readonly KindOfLabel[]): Promise<void>;
  /** Merges folders, and tags, that have come to share a name. */
  joinSameNames(): Promise<void>;
  acknowledge(deliveries: readonly Delivery[]): Promise<void>;
  /** Deletes conflict copies that a later draft, now on the server, includes. */
  retireCopies(): Promise<void>;
  /** Queues everything again, as if the server had none of it. */
  forgetRevisions(): Promise<void>;
  /** Drops the deletion markers, so that they cannot reach another account. */
  forgetDeletions(): Promise<void>;
  /** Removes every note and label, and leaves no markers. */
  clear(): Promise<void>;
}
