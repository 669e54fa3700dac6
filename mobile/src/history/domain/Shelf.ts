import type { CryptoService, PrivateFiles } from '@/device/types';
import { batchesOf } from '@/notes/domain/batches';

export interface ShelfDevice {
  privateFiles: PrivateFiles;
  crypto: CryptoService;
}

/** An id that any file system takes as it is, as it does a UUID. */
const PLAIN_ID = /^[0-9a-z-]{1,40}$/;

function ownerIn(name: string): string {
  return name.split('.', 2)[1];
}

export function fieldsIn(name: string): string[] {
  return name.split('.').slice(3);
}

/**
 * Private JSON files named `shelf.owner.format.fields`. The names are the whole
 * index, so no kill can leave an index and its files at odds.
 */
export class Shelf {
  private readonly names = new Map<string, Set<string>>();
  private listing: Promise<void> | undefined;

  constructor(
    private readonly device: ShelfDevice,
    private readonly title: string,
    private readonly format: number,
  ) {}

  /** What stands for a note or label in a file's name. */
  async ownerOf(id: string): Promise<string> {
    return PLAIN_ID.test(id) ? id : this.device.crypto.sha256(id);
  }

  nameFor(owner: string, fields: readonly (string | number)[]): string {
    return `${this.title}.${owner}.${this.format}.${fields.join('.')}`;
  }

  /** Lists the files, once. `all` and `namesOf` are complete only after this. */
  open(): Promise<void> {
    this.listing ??= this.device.privateFiles.list().then(
      (names) => {
        const start = `${this.title}.`;
        for (const name of names) if (name.startsWith(start)) this.note(name);
      },
      (error) => {
        this.listing = undefined;
        throw error;
      },
    );
    return this.listing;
  }

  all(): string[] {
    return [...this.names.keys()].flatMap((owner) => this.namesOf(owner));
  }

  /** Leaves out files of another format, which are never read or replaced. */
  namesOf(owner: string): string[] {
    const start = this.nameFor(owner, []);
    return [...(this.names.get(owner) ?? [])].filter((name) =>
      name.startsWith(start),
    );
  }

  async read(name: string): Promise<unknown> {
    return JSON.parse(await this.device.privateFiles.read(name));
  }

  /** JSON escapes U+0000 and lone surrogates, which native code would spoil. */
  async write(name: string, value: unknown): Promise<void> {
    await this.device.privateFiles.write(name, JSON.stringify(value));
    this.note(name);
  }

  async remove(names: readonly string[]): Promise<void> {
    for (const batch of batchesOf(names)) {
      await Promise.all(
        batch.map(async (name) => {
          await this.device.privateFiles.remove(name);
          this.names.get(ownerIn(name))?.delete(name);
        }),
      );
    }
  }

  /** The files of these ids in any format, for a deletion that must leave no text. */
  async everyNameOf(ids: readonly string[]): Promise<string[]> {
    await this.open();
    const owners = await Promise.all(ids.map((id) => this.ownerOf(id)));
    return owners.flatMap((owner) => [...(this.names.get(owner) ?? [])]);
  }

  private note(name: string): void {
    const owner = ownerIn(name);
    this.names.set(
      owner,
      (this.names.get(owner) ?? new Set<string>()).add(name),
    );
  }
}
