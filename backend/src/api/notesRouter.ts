import {
  apiErrorSchema,
  changesPageSchema,
  conflictAnswerSchema,
  createNotesRequestSchema,
  createNotesResponseSchema,
  MAX_NOTE_UNITS,
  NO_REVISION,
  noteContentSchema,
  noteMarker,
  revisionSchema,
  storedAnswerSchema,
  type ChangesPage,
  type CreatedNote,
  type LabelCollection,
  type NoteContent,
  type RemoteLabel,
  type RemoteNote,
} from '@inktally/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { Refusal } from '../core/Refusal';
import type {
  Changes,
  Collection,
  RecordRepository,
  Stored,
} from '../db/RecordRepository';
import { checkEpoch, resetRefusal } from './callers';
import {
  checkSameId,
  idParams,
  syncHeaders,
  timeInQuery,
} from './recordRequests';

/** Room for the longest note with every unit written as a six-byte escape. */
export const NOTE_REQUEST_BYTES = MAX_NOTE_UNITS * 6 + 100_000;

const NEVER_A_REVISION = '-1';

const tags = ['Notes'];

const writeSchema = {
  tags,
  params: idParams,
  headers: syncHeaders.extend({
    'if-match': z
      .string()
      .optional()
      .describe('The revision that this write replaces; 0 for none.'),
  }),
  response: {
    200: storedAnswerSchema,
    409: conflictAnswerSchema,
    default: apiErrorSchema,
  },
};

/** Takes a revision bare, or in the quotes that HTTP puts around a tag. */
function revisionIn(ifMatch: string | undefined): string | undefined {
  if (!ifMatch) return undefined;
  const bare = ifMatch.replace(/^"(.*)"$/, '$1');
  return revisionSchema.safeParse(bare).data ?? NEVER_A_REVISION;
}

function remoteNote({ content, revision }: Stored<NoteContent>): RemoteNote {
  return { ...content, remoteRevision: revision };
}

function pageOf({ head, records }: Changes): ChangesPage {
  const from = <T>(name: Collection): Stored<T>[] =>
    records.filter(
      ({ collection }) => collection === name,
    ) as Stored<unknown>[] as Stored<T>[];
  const labels = <C extends LabelCollection>(name: C): RemoteLabel<C>[] =>
    from<RemoteLabel<C>>(name).map(({ content }) => content);
  const cursor = records.at(-1)?.revision ?? head;
  return {
    notes: from<NoteContent>('notes').map(remoteNote),
    folders: labels('folders'),
    tags: labels('tags'),
    palette: labels('palette'),
    cursor,
    hasMore: cursor !== head,
  };
}

export const notesRouter: FastifyPluginAsyncZod<{
  records: RecordRepository;
}> = async (app, { records }) => {
  app.addHook('onRequest', checkEpoch);
  // React Native on iOS decodes an answer chunk by chunk, and would take a
  // U+FEFF that opens one for a byte order mark.
  app.addHook<string>('onSend', async (_request, _reply, json) =>
    json.replaceAll('\ufeff', '\\ufeff'),
  );

  async function write(
    accountId: string,
    note: NoteContent,
    revision = NO_REVISION,
  ): Promise<{ revision: string }> {
    const outcome = await records.write(accountId, 'notes', note, revision);
    if (outcome.stored) return { revision: outcome.revision };
    throw new Refusal('conflict', {
      fields: { note: outcome.current ? remoteNote(outcome.current) : null },
    });
  }

  app.get(
    '/notes',
    {
      schema: {
        tags,
        summary: 'Read a page of the notes and labels changed after a revision',
        headers: syncHeaders,
        querystring: z.object({ since: revisionSchema.default(NO_REVISION) }),
        response: { 200: changesPageSchema, default: apiErrorSchema },
      },
    },
    async ({ caller, query }) => {
      const changes = await records.changes(caller.accountId, query.since);
      if (Number(query.since) > Number(changes.head))
        throw resetRefusal(caller);
      return pageOf(changes);
    },
  );

  app.post(
    '/notes',
    {
      bodyLimit: NOTE_REQUEST_BYTES,
      schema: {
        tags,
        summary: 'Create several notes',
        description:
          'Skips each note whose id exists. Not atomic: an error can follow some writes.',
        headers: syncHeaders,
        body: createNotesRequestSchema,
        response: { 200: createNotesResponseSchema, default: apiErrorSchema },
      },
    },
    async ({ caller: { accountId }, body }) => {
      const createdNotes: CreatedNote[] = [];
      for (const note of body.notes) {
        const result = await records.write(
          accountId,
          'notes',
          note,
          NO_REVISION,
        );
        if (result.stored) {
          createdNotes.push({ id: note.id, revision: result.revision });
        }
      }
      return { createdNotes };
    },
  );

  app.put(
    '/notes/:id',
    {
      bodyLimit: NOTE_REQUEST_BYTES,
      schema: {
        ...writeSchema,
        summary: 'Store a note',
        description: 'Without If-Match, the note must be new.',
        body: noteContentSchema.partial({ id: true }),
      },
    },
    ({ caller, params, headers, body }) => {
      checkSameId(params, body);
      const note = { ...body, id: params.id };
      const { deletedAt } = note;
      return write(
        caller.accountId,
        deletedAt === null ? note : noteMarker({ ...note, deletedAt }),
        revisionIn(headers['if-match']),
      );
    },
  );

  app.delete(
    '/notes/:id',
    {
      schema: {
        ...writeSchema,
        summary: "Purge a note's text, leaving a marker",
        description:
          'Without If-Match, any revision is purged. Without a lineage, the marker keeps the stored one.',
        querystring: z.object({
          deletedAt: timeInQuery,
          lineage: z
            .preprocess(
              (ids) => [ids].flat(),
              noteContentSchema.shape.lineage.unwrap(),
            )
            .optional(),
        }),
      },
    },
    async ({ caller, params: { id }, headers, query }) => {
      const stored = await records.note(caller.accountId, id);
      return write(
        caller.accountId,
        noteMarker({
          id,
          deletedAt: query.deletedAt ?? Date.now(),
          lineage: query.lineage ?? stored?.content.lineage ?? [],
        }),
        revisionIn(headers['if-match']) ?? stored?.revision,
      );
    },
  );
};
