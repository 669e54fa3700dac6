import { SyncError } from '@/sync/types';
import type { Network } from '../../FakeSyncClient';
import type { Dice } from './Dice';

const LOSS = 0.15;

/** Requests and answers in flight. They arrive in any order, or never. */
export class Wire {
  /** When false, everything arrives at once. */
  faulty = true;
  private readonly packets: (() => void)[] = [];

  constructor(private readonly dice: Dice) {}

  get busy() {
    return this.packets.length > 0;
  }

  carry: Network = async (call, deliver) => {
    if (call === 'login') return deliver();
    if (await this.isLost()) {
      // A request that timed out may still reach the server, much later.
      if (this.dice.chance(0.3)) {
        this.isLost()
          .then(deliver)
          .catch(() => undefined);
      }
      throw new SyncError('timeout');
    }
    const answer = deliver();
    if (await this.isLost()) throw new SyncError('timeout');
    return answer;
  };

  moveOne() {
    this.packets.splice(this.dice.below(this.packets.length), 1)[0]?.();
  }

  private async isLost() {
    if (!this.faulty) return false;
    await new Promise<void>((arrive) => this.packets.push(arrive));
    return this.dice.chance(LOSS);
  }
}
