import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { Services } from '@/device/types';

const SECRET_KEY = 'inktally.signIn';

/**
 * The keychain outlives a reinstall on iOS and the app's storage does not, so
 * a secret counts only while this key is in storage.
 */
const WITNESS_KEY = 'signIn:kept';

const VERSION = 1;

const signInSchema = z.object({
  serverUrl: z.string(),
  accountId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type SignIn = z.infer<typeof signInSchema>;

const storedSchema = signInSchema.extend({ version: z.literal(VERSION) });

/** The device's one sign-in, in memory and in the secure store. */
export class SignInVault {
  /** Undefined until the secure store has been read. */
  private signIn: SignIn | null | undefined;
  private readonly turns = new Mutex();

  constructor(private readonly device: Pick<Services, 'secrets' | 'storage'>) {}

  async current(): Promise<SignIn | null> {
    if (this.signIn === undefined) await this.inTurn(() => this.load());
    return this.signIn ?? null;
  }

  holds(signIn: SignIn): boolean {
    return this.signIn === signIn;
  }

  replace(signIn: SignIn | null): Promise<void> {
    const { secrets, storage } = this.device;
    this.signIn = signIn;
    return this.inTurn(() =>
      Promise.allSettled(
        signIn
          ? [
              secrets.set(
                SECRET_KEY,
                JSON.stringify({ ...signIn, version: VERSION }),
              ),
              storage.setMany([[WITNESS_KEY, 'true']]),
            ]
          : [secrets.remove(SECRET_KEY), storage.removeMany([WITNESS_KEY])],
      ),
    );
  }

  private async load(): Promise<void> {
    const { secrets, storage } = this.device;
    const [witness] = await storage.getMany([WITNESS_KEY]);
    if (!witness) await secrets.remove(SECRET_KEY);
    const secret = witness && (await secrets.get(SECRET_KEY));
    if (this.signIn !== undefined) return;
    this.signIn = secret ? storedSchema.parse(JSON.parse(secret)) : null;
  }

  /** A secure store that fails costs the writer only a "Reconnect". */
  private async inTurn(work: () => Promise<unknown>): Promise<void> {
    await this.turns.runExclusive(work).catch(() => undefined);
  }
}
