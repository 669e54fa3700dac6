import { randomBytes } from 'node:crypto';
import {
  createDatabase,
  findDatabase,
  queryOnce,
  withDatabase,
} from '../../../dev/launcher/localPostgres';

export type ScratchDatabase = Awaited<ReturnType<typeof createScratchDatabase>>;

/** A new, empty database beside the configured one, which it never touches. */
export async function createScratchDatabase() {
  const name = `inktally_test_${randomBytes(6).toString('hex')}`;
  const url = withDatabase((await findDatabase()).url, name);
  await createDatabase(url);
  return {
    name,
    url,
    query: (text: string, values?: unknown[]) =>
      queryOnce<Record<string, string>>(url, text, values),
    async drop() {
      await queryOnce(
        withDatabase(url, 'postgres'),
        `DROP DATABASE ${name} WITH (FORCE)`,
      );
    },
  };
}
