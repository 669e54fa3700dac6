import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';

export interface WebApp {
  /** False if Expo ended before it served the page. */
  ready: Promise<boolean>;
  exitCode: Promise<number>;
  stop(): void;
}

/** Expo's development server for the browser entry point. */
export function startWebApp(port: number, syncUrl?: string): WebApp {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(
    process.execPath,
    [cli, 'start', '--localhost', '--port', String(port)],
    {
      cwd: new URL('..', import.meta.url),
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_SYNC_URL: syncUrl,
        ...process.env,
      },
    },
  );
  process.on('exit', () => expo.kill());

  async function served(): Promise<boolean> {
    while (expo.exitCode === null && expo.signalCode === null) {
      const page = await fetch(`http://localhost:${port}`).catch(() => null);
      if (page?.ok) return true;
      await sleep(250);
    }
    return false;
  }

  return {
    ready: served(),
    exitCode: once(expo, 'exit').then(() => expo.exitCode ?? 0),
    stop: () => expo.kill(),
  };
}
