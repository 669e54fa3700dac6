import { z } from 'zod';
import {
  LINEAGE_LENGTH,
  MAX_ID_UNITS,
  MAX_NAME_UNITS,
  MAX_NOTE_UNITS,
  MAX_TAGS_PER_NOTE,
  MAX_TIME,
} from './limits';
import { targetSchema } from './target';

/**
 * The app makes UUIDs, but a hand-written backup may use any text that is
 * safe as a URL segment and a database key.
 */
export const idSchema = z
  .string()
  .max(MAX_ID_UNITS)
  .regex(/^(?!\.+$)[\u0020-\u007e\u00a0-\ud7ff]+$/);

/** Milliseconds since 1970. */
export const timeSchema = z.int().min(0).max(MAX_TIME);

const nameSchema = z.string().min(1).max(MAX_NAME_UNITS);

/** A note as it travels, to the server or into a backup: no sync fields. */
export const noteContentSchema = z.object({
  id: idSchema,
  body: z.string().max(MAX_NOTE_UNITS),
  colorId: idSchema.nullable(),
  folderId: idSchema.nullable(),
  tagIds: z.array(idSchema).max(MAX_TAGS_PER_NOTE),
  target: targetSchema.nullable(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
  deletedAt: timeSchema.nullable().default(null),
  contentHash: z.string().max(128).default(''),
  pinned: z.boolean().default(false),
  /** The note that this one is a conflict copy of. */
  conflictOf: idSchema.nullable().default(null),
  /** The ids of the latest saves, oldest first. */
  lineage: z.array(z.string().min(1).max(40)).max(LINEAGE_LENGTH).default([]),
});
export type NoteContent = z.infer<typeof noteContentSchema>;

const labelFields = {
  id: idSchema,
  updatedAt: timeSchema.default(0),
};

export const folderSchema = z.object({
  ...labelFields,
  name: nameSchema,
  createdAt: timeSchema,
});
export type Folder = z.infer<typeof folderSchema>;

export const tagSchema = z.object({ ...labelFields, name: nameSchema });
export type Tag = z.infer<typeof tagSchema>;

export const paletteColorSchema = z.object({
  ...labelFields,
  hex: z.string().regex(/^#[0-9a-fA-F]{6}$/),
  label: z.string().max(MAX_NAME_UNITS),
  isDefault: z.boolean(),
  order: z.int(),
});
export type PaletteColor = z.infer<typeof paletteColorSchema>;
