import { apiErrorSchema, doneAnswerSchema } from '@inktally/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Database } from '../db/Database';

export const healthRouter: FastifyPluginAsyncZod<{ db: Database }> = async (
  app,
  { db },
) => {
  app.get(
    '/health',
    {
      logLevel: 'silent',
      schema: {
        tags: ['Operations'],
        summary: '200 while the database answers',
        response: { 200: doneAnswerSchema, default: apiErrorSchema },
      },
    },
    async () => {
      await db.query('SELECT 1');
      return { ok: true } as const;
    },
  );
};
