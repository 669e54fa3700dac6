import { API_ERROR_STATUS, type Credentials } from '@inktally/contract';

export const TEST_LOGIN: Credentials = {
  username: 'writer',
  password: 'inktally-dev',
};

/** Leaves the account as it is where an earlier run made it. */
export async function addTestLogin(serverUrl: string): Promise<void> {
  const answer = await fetch(`${serverUrl}/auth/register`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(TEST_LOGIN),
  });
  if (!answer.ok && answer.status !== API_ERROR_STATUS.usernameTaken) {
    throw new Error(`The test login was refused: ${await answer.text()}`);
  }
}
