import { LABEL_COLLECTIONS } from '@inktally/contract';
import { Accounts } from '../auth/Accounts';
import type { Config } from '../core/config';
import { AccountRepository } from '../db/AccountRepository';
import { AttemptRepository } from '../db/AttemptRepository';
import { Database } from '../db/Database';
import { migrate } from '../db/migrate';
import { RecordRepository } from '../db/RecordRepository';
import { SignInRepository } from '../db/SignInRepository';
import { accountRouter } from './accountRouter';
import { loggable } from './answerError';
import { requireSignIn } from './callers';
import { createHttpApp, type LogStream } from './createHttpApp';
import { healthRouter } from './healthRouter';
import { labelsRouter } from './labelsRouter';
import { notesRouter } from './notesRouter';
import { serveDocs } from './serveDocs';
import { signInRouter } from './signInRouter';
import { createThrottles } from './throttles';

export interface RunningServer {
  url: string;
  /** Lets requests in progress finish, then closes every connection. */
  stop(): Promise<void>;
}

const SWEEP_EVERY_MS = 10 * 60_000;
const SHUTDOWN_GRACE_MS = 10_000;

export async function startServer(
  config: Config,
  logStream?: LogStream,
): Promise<RunningServer> {
  await migrate(config.databaseUrl);

  const db = new Database(config);
  const records = new RecordRepository(db, config);
  const signIns = new SignInRepository(db, config);
  const attempts = new AttemptRepository(db);
  const accounts = new Accounts(new AccountRepository(db), signIns);

  const app = await createHttpApp(config, logStream);
  const throttles = await createThrottles(app, attempts, config);
  await serveDocs(app);
  await app.register(healthRouter, { db });
  await app.register(signInRouter, { accounts, throttles });
  await app.register(async (signedIn) => {
    requireSignIn(signedIn, accounts);
    await signedIn.register(accountRouter, { accounts, throttles });
    await signedIn.register(notesRouter, { records });
    for (const collection of LABEL_COLLECTIONS) {
      await signedIn.register(labelsRouter, { collection, records });
    }
  });

  const url = await app.listen({ host: config.host, port: config.port });
  const sweeper = setInterval(() => {
    Promise.all([signIns.sweep(), attempts.sweep()]).catch((error) =>
      app.log.warn(loggable(error), 'Expired rows were not removed.'),
    );
  }, SWEEP_EVERY_MS);

  return {
    url,
    async stop() {
      clearInterval(sweeper);
      const deadline = setTimeout(
        () => app.server.closeAllConnections(),
        SHUTDOWN_GRACE_MS,
      );
      await app.close();
      clearTimeout(deadline);
      await db.close();
    },
  };
}
