import { startServer } from './api/startServer';
import { readConfig } from './core/config';
import { runCommand } from './core/runCommand';

await runCommand('The Inktally server cannot run.', async () => {
  const server = await startServer(readConfig(process.env));
  await new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  await server.stop();
});
