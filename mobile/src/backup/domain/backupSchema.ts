import {
  folderSchema,
  noteContentSchema,
  paletteColorSchema,
  tagSchema,
  timeSchema,
} from '@inktally/contract';
import { z } from 'zod';
import { acceptName } from '@/notes/domain/names';
import type { LabelKind } from '@/notes/types';
import { preferencesSchema } from '@/preferences/domain/preferencesSchema';

export const BACKUP_FORMAT = 'notes-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MB = 200;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1_000_000;

/** How the writer likes to work. The app lock and the language belong to the device. */
export const settingsSchema = preferencesSchema
  .pick({
    countMode: true,
    theme: true,
    fontSize: true,
    lineSpacing: true,
    autoSaveSec: true,
    sortBy: true,
  })
  .partial();
export type BackupSettings = z.infer<typeof settingsSchema>;

/** Ten digits are seconds, from 2001 on: as milliseconds they would all fall in early 1970. */
const momentSchema = timeSchema.overwrite((time) =>
  time >= 1e9 && time < 1e10 ? time * 1000 : time,
);

const listSchema = z.array(z.unknown());

/** The file less its items, which are checked one by one so that progress can show. */
export const outlineSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: momentSchema,
  settings: settingsSchema,
  folders: listSchema,
  tags: listSchema,
  palette: listSchema,
  notes: listSchema,
});

/** A name is held to the rules of one typed in the app. */
function nameSchema(kind: LabelKind): z.ZodType<string> {
  return z.string().transform((name, context) => {
    try {
      return acceptName(kind, name);
    } catch {
      context.issues.push({ code: 'custom', input: name });
      return z.NEVER;
    }
  });
}

export const itemSchemas = {
  folders: folderSchema.extend({
    name: nameSchema('folders'),
    createdAt: momentSchema,
  }),
  tags: tagSchema.extend({ name: nameSchema('tags') }),
  palette: paletteColorSchema,
  notes: noteContentSchema.extend({
    createdAt: momentSchema,
    updatedAt: momentSchema,
  }),
};
