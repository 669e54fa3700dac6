import type { Collection } from '@/notes/types';
import { TestClock } from '../../../support/TestClock';
import { testCrypto } from '../../../support/testStore';
import { FakeServer, type ServerSnapshot } from '../../FakeServer';
import { Device, PASSWORD } from '../Device';
import { Dice } from './Dice';
import { Referee } from './Referee';
import { Wire } from './Wire';

export const HOME = 'home';
export const WORK = 'work';
const HOUR_MS = 3_600_000;

/** One writer with three phones, whose clocks disagree, and two accounts. */
export class World {
  readonly server = new FakeServer();
  readonly referee = new Referee();
  readonly dice: Dice;
  readonly wire: Wire;
  readonly devices: Device[];
  /** The account that the writer means each device's notes to be in. */
  readonly accountOf = new Map<Device, string>();
  readonly backups: Collection[] = [];
  serverBackup: ServerSnapshot;
  private readonly accountIds = new Map<string, string>();

  constructor(seed: number) {
    const { server, referee } = this;
    const dice = (this.dice = new Dice(Math.imul(seed, 0x2c1b3c6d)));
    this.wire = new Wire(dice);
    server.pageRows = 1 + dice.below(6);
    for (const username of [HOME, WORK]) {
      const { signIn } = server.register({ username, password: PASSWORD });
      this.accountIds.set(username, signIn.account.accountId);
    }
    this.serverBackup = server.snapshot();

    const writeNote = server.writeNote.bind(server);
    server.writeNote = (signIn, epoch, note, revision) => {
      referee.sent(note, signIn.account.accountLabel);
      return writeNote(signIn, epoch, note, revision);
    };

    this.devices = Array.from({ length: 3 }, () => {
      const clock = new TestClock(1_800_000_000_000 + dice.below(2 * HOUR_MS));
      const crypto = { ...testCrypto, uuid: dice.uuid };
      const device = new Device(server, clock, crypto);
      device.client.network = this.wire.carry;
      this.accountOf.set(device, HOME);
      return device;
    });
  }

  notesOnServer(account: string) {
    return this.server
      .notesOf(this.accountIds.get(account)!)
      .filter(({ deletedAt }) => deletedAt === null);
  }
}
