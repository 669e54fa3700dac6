import { z } from 'zod';
import { apiErrorSchema } from './apiErrors';
import {
  folderSchema,
  idSchema,
  noteContentSchema,
  paletteColorSchema,
  tagSchema,
  timeSchema,
  type NoteContent,
} from './records';

export const EPOCH_HEADER = 'x-sync-epoch';

/** The cursor of a first pull, and the revision of a note never stored. */
export const NO_REVISION = '0';

/** A whole number in decimal, which rises with each write to an account. */
export const revisionSchema = z.string().regex(/^\d{1,15}$/);

/** A note as the server holds it. With `deletedAt` set, it is a marker. */
export const remoteNoteSchema = noteContentSchema.extend({
  remoteRevision: revisionSchema,
});
export type RemoteNote = z.infer<typeof remoteNoteSchema>;

export interface NoteDeletion {
  id: string;
  deletedAt: number;
  lineage: string[];
}

/** All that the server keeps of a deleted note. */
export function noteMarker({
  id,
  deletedAt,
  lineage,
}: NoteDeletion): NoteContent {
  return noteContentSchema.parse({
    id,
    body: '',
    colorId: null,
    folderId: null,
    tagIds: [],
    target: null,
    createdAt: deletedAt,
    updatedAt: deletedAt,
    deletedAt,
    lineage,
  });
}

/** A deleted folder, tag or colour, or one merged into `aliasOf`. */
export const removedLabelSchema = z.object({
  id: idSchema,
  updatedAt: timeSchema,
  deleted: z.literal(true),
  aliasOf: idSchema.nullable(),
});
export type RemovedLabel = z.infer<typeof removedLabelSchema>;

/** Each collection's name is its path, and its field in a page of changes. */
export const labelCollectionSchemas = {
  folders: folderSchema,
  tags: tagSchema,
  palette: paletteColorSchema,
};
export type LabelCollection = keyof typeof labelCollectionSchemas;
export const LABEL_COLLECTIONS = Object.keys(
  labelCollectionSchemas,
) as LabelCollection[];

export type RemoteLabel<C extends LabelCollection = LabelCollection> =
  z.infer<(typeof labelCollectionSchemas)[C]> | RemovedLabel;

export const changesPageSchema = z.object({
  notes: z.array(remoteNoteSchema),
  folders: z.array(removedLabelSchema.or(folderSchema)),
  tags: z.array(removedLabelSchema.or(tagSchema)),
  palette: z.array(removedLabelSchema.or(paletteColorSchema)),
  cursor: revisionSchema,
  hasMore: z.boolean(),
});
export type ChangesPage = z.infer<typeof changesPageSchema>;

export const storedAnswerSchema = z.object({ revision: revisionSchema });

export const MAX_BATCH_NOTE_COUNT = 250;

export const createNotesRequestSchema = z.object({
  notes: z
    .array(noteContentSchema.extend({ deletedAt: z.null().default(null) }))
    .max(MAX_BATCH_NOTE_COUNT),
});

const createdNoteSchema = storedAnswerSchema.extend({ id: idSchema });
export type CreatedNote = z.infer<typeof createdNoteSchema>;

export const createNotesResponseSchema = z.object({
  createdNotes: z.array(createdNoteSchema),
});

export const conflictAnswerSchema = apiErrorSchema.extend({
  /** Null when the server has never held this note. */
  note: remoteNoteSchema.nullable(),
});

/** A label's write is answered with the record that stands, whoever's it is. */
export interface LabelAnswer {
  revision: string;
  record: RemoteLabel;
}

export const labelAnswerSchemas: Record<
  LabelCollection,
  z.ZodType<LabelAnswer>
> = {
  folders: storedAnswerSchema.extend({
    record: changesPageSchema.shape.folders.element,
  }),
  tags: storedAnswerSchema.extend({
    record: changesPageSchema.shape.tags.element,
  }),
  palette: storedAnswerSchema.extend({
    record: changesPageSchema.shape.palette.element,
  }),
};
