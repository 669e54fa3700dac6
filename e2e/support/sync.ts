import { randomUUID } from 'node:crypto';
import type { Credentials } from '@inktally/contract';
import type { Page } from '@playwright/test';
import { startTestServer } from '../../backend/test/support/testServer';

export interface SyncLogin extends Credentials {
  serverUrl: string;
}

/** The real server on a database of its own, open to the app at `appUrl`. */
export async function startSyncServer(appUrl: string, settings = {}) {
  const server = await startTestServer({
    CORS_ORIGINS: new URL(appUrl).origin,
    LOG_LEVEL: 'silent',
    ...settings,
  });
  return {
    ...server,

    async newAccount(): Promise<SyncLogin> {
      const login = {
        username: randomUUID().slice(0, 8),
        password: randomUUID(),
      };
      await fetch(`${server.url}/auth/register`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(login),
      });
      return { ...login, serverUrl: server.url };
    },

    /** The texts that PostgreSQL holds for an account, sorted. A marker's is empty. */
    async textsOf({ username }: Credentials): Promise<string[]> {
      const rows = await server.database.query(
        `SELECT content FROM records JOIN accounts a ON a.id = account_id
         WHERE label = $1 AND collection = 'notes'`,
        [username],
      );
      return rows.map(({ content }) => JSON.parse(content).body).sort();
    },
  };
}

export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true });

/** From the list. */
export async function openSync(page: Page) {
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name: 'Storage location' }).click();
}

/** From the sync screen, back to the list. */
export async function leaveSync(page: Page) {
  const back = page.getByRole('button', { name: 'Back', exact: true });
  await back.click();
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
  await back.click();
}

/** From the sync screen. It does not wait for the first sync. */
export async function signIn(page: Page, login: SyncLogin) {
  await page
    .getByRole('button', { name: /^(Connect cloud drive|Reconnect)$/ })
    .click();
  await field(page, 'Username').fill(login.username);
  await field(page, 'Password').fill(login.password);
  await field(page, 'Server address').fill(login.serverUrl);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}
