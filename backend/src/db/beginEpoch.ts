import type { Database } from './Database';

/**
 * Makes every device offer its notes again. It also ends all sign-ins, since a
 * restored database holds some that were revoked after its backup was made.
 */
export function beginEpoch(db: Database): Promise<string> {
  return db.transaction(async (query) => {
    await query('DELETE FROM sign_ins');
    const [{ epoch }] = await query<{ epoch: string }>(
      'UPDATE server_epoch SET epoch = gen_random_uuid() RETURNING epoch',
    );
    return epoch;
  });
}
