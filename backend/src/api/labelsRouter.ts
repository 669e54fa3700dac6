import {
  apiErrorSchema,
  labelAnswerSchemas,
  labelCollectionSchemas,
  removedLabelSchema,
  type LabelAnswer,
  type LabelCollection,
  type RemoteLabel,
} from '@inktally/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { RecordRepository } from '../db/RecordRepository';
import { checkEpoch } from './callers';
import {
  checkSameId,
  idParams,
  syncHeaders,
  timeInQuery,
} from './recordRequests';

/** Folders, tags and colours differ only in their record. */
export const labelsRouter: FastifyPluginAsyncZod<{
  collection: LabelCollection;
  records: RecordRepository;
}> = async (app, { collection, records }) => {
  app.addHook('onRequest', checkEpoch);

  const writeSchema = {
    tags: ['Labels'],
    description:
      'The later updatedAt wins, and the answer holds the record that stands.',
    params: idParams,
    headers: syncHeaders,
    response: { 200: labelAnswerSchemas[collection], default: apiErrorSchema },
  };

  async function write(
    accountId: string,
    label: RemoteLabel,
  ): Promise<LabelAnswer> {
    const outcome = await records.write(accountId, collection, label);
    if (outcome.stored) return { revision: outcome.revision, record: label };
    // A label loses only to one that is stored.
    const { revision, content } = outcome.current!;
    return { revision, record: content };
  }

  app.put(
    `/${collection}/:id`,
    {
      schema: {
        ...writeSchema,
        summary: 'Store a record, or the marker of its deletion or merge',
        body: removedLabelSchema.or(labelCollectionSchemas[collection]),
      },
    },
    ({ caller, params, body }) => {
      checkSameId(params, body);
      return write(caller.accountId, body);
    },
  );

  app.delete(
    `/${collection}/:id`,
    {
      schema: {
        ...writeSchema,
        summary: 'Delete a record, leaving a marker',
        querystring: z.object({ updatedAt: timeInQuery }),
      },
    },
    ({ caller, params, query }) =>
      write(caller.accountId, {
        id: params.id,
        updatedAt: query.updatedAt ?? Date.now(),
        deleted: true,
        aliasOf: null,
      }),
  );
};
