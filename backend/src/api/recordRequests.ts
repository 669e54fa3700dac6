import { EPOCH_HEADER, idSchema, timeSchema } from '@inktally/contract';
import { z } from 'zod';
import { Refusal } from '../core/Refusal';

export const idParams = z.object({ id: idSchema });

export const syncHeaders = z.looseObject({
  [EPOCH_HEADER]: z
    .string()
    .optional()
    .describe('The epoch that the revisions come from. Another gives 410.'),
});

export const timeInQuery = z.coerce.number().pipe(timeSchema).optional();

export function checkSameId(
  params: { id: string },
  body: { id?: string },
): void {
  if (body.id !== undefined && body.id !== params.id) {
    throw new Refusal('invalid', {
      message: 'body/id: differs from the id in the path',
    });
  }
}
