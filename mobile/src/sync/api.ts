import type { ChangePasswordRequest, PasswordProof } from '@inktally/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '@/device/types';
import type { NotesStore } from '@/notes/types';
import { AxiosSyncClient } from './client/AxiosSyncClient';
import { createSyncEngine } from './domain/createSyncEngine';
import type { OwnerChoice, SyncEngine } from './domain/status';
import type { ConnectForm } from './forms';
import type { SyncClient } from './types';

export interface Sync {
  client: SyncClient;
  engine: SyncEngine;
  /** A new code stays here, in memory alone, until the writer has saved it. */
  recoveryCode: StoreApi<string | null>;
}

export function createSync(
  store: NotesStore,
  device: Pick<Services, 'secrets' | 'storage'>,
): Sync {
  const client = new AxiosSyncClient(device);
  return {
    client,
    engine: createSyncEngine({ store, client, storage: device.storage }),
    recoveryCode: createStore<string | null>(() => null),
  };
}

export async function connect(sync: Sync, form: ConnectForm): Promise<void> {
  const { client, engine } = sync;
  const { serverUrl, username } = form;
  if (form.mode === 'login') {
    const { password } = form;
    return engine.connect(
      await client.login(serverUrl, { username, password }),
    );
  }
  const { account, recoveryCode } = await (form.mode === 'register'
    ? client.register(serverUrl, { username, password: form.password })
    : client.recover(serverUrl, {
        username,
        recoveryCode: form.recoveryCode,
        newPassword: form.newPassword,
      }));
  sync.recoveryCode.setState(recoveryCode);
  return engine.connect(account);
}

/** Making no choice signs out again, and leaves the notes as they are. */
export function choose(
  { engine }: Sync,
  choice: OwnerChoice | null,
): Promise<void> {
  return choice ? engine.choose(choice) : engine.disconnect();
}

export function disconnect({ engine }: Sync): Promise<void> {
  return engine.disconnect();
}

export function changePassword(
  { client }: Sync,
  request: ChangePasswordRequest,
): Promise<void> {
  return client.changePassword(request);
}

export async function replaceRecoveryCode(
  { client, recoveryCode }: Sync,
  proof: PasswordProof,
): Promise<void> {
  recoveryCode.setState(await client.replaceRecoveryCode(proof));
}

/** The notes stay on this device. */
export async function deleteAccount(
  { client, engine }: Sync,
  proof: PasswordProof,
): Promise<void> {
  await client.deleteAccount(proof);
  await engine.disconnect();
}
