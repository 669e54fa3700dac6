import { readConfig } from './core/config';
import { runCommand } from './core/runCommand';
import { beginEpoch } from './db/beginEpoch';
import { Database } from './db/Database';

await runCommand('The epoch was not changed.', async () => {
  const db = new Database(readConfig(process.env));
  const epoch = await beginEpoch(db).finally(() => db.close());
  console.log(
    `The epoch is now ${epoch}. Each device will ask its writer to reconnect, then offer its notes again.`,
  );
});
