import { freePort } from './freePort';
import { startSync } from './startSync';
import { startWebApp } from './startWebApp';
import { TEST_LOGIN } from './testLogin';

const port = await freePort(Number(process.env.WEB_PORT || 8081));
const appUrl = `http://localhost:${port}`;

const sync = await startSync([appUrl, `http://127.0.0.1:${port}`]).then(
  (server) => ({
    server,
    line: `Sync server: ${server.url} (test login: ${TEST_LOGIN.username} / ${TEST_LOGIN.password})`,
  }),
  (error: Error) => ({ server: null, line: `Sync is off. ${error.message}` }),
);

const app = startWebApp(port, sync.server?.url);
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => app.stop());
}
if (await app.ready) console.log(`\nInktally: ${appUrl}\n${sync.line}\n`);

process.exitCode = await app.exitCode;
await sync.server?.stop();
