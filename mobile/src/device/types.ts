/** Small text values by key. No call is atomic across keys. */
export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  /** Values in the order of `keys`. One unreadable value may fail the whole call. */
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  setMany(
    entries: readonly (readonly [key: string, value: string])[],
  ): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
}

/** The keychain or keystore. Values stay under 2 KB. */
export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Files that only the app can see, kept out of the system's cloud backup. */
export interface PrivateFiles {
  list(): Promise<string[]>;
  read(name: string): Promise<string>;
  /** A kill during a write leaves the old content or the new. */
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface PickedFile {
  name: string;
  /** In bytes, known before the file is read. */
  size: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes any copy that picking made. Call it whether or not the file was read. */
  release(): Promise<void>;
}

/** The writer's own files. Both calls reject when the system refuses. */
export interface Documents {
  save(file: OutgoingFile): Promise<'saved' | 'cancelled'>;
  /** Empty when the writer cancels. */
  pick(options: {
    mimeTypes: string[];
    multiple: boolean;
  }): Promise<PickedFile[]>;
}

/** Both calls resolve alike whether the writer shares or cancels. */
export interface ShareDialog {
  shareText(text: string): Promise<void>;
  shareFile(file: OutgoingFile): Promise<void>;
}

export interface Clipboard {
  /** Rejects when the text did not reach the clipboard. */
  copy(text: string): Promise<void>;
}

export interface Haptics {
  tap(): void;
}

export interface Connectivity {
  /** Calls `listener` as the connection comes and goes; returns the way to stop. */
  subscribe(listener: (online: boolean) => void): () => void;
}

export interface CryptoService {
  uuid(): string;
  /** Lower-case hex. */
  sha256(text: string): Promise<string>;
}

/** The device's own passcode, face or fingerprint check. */
export interface DeviceGuard {
  hasPasscode(): Promise<boolean>;
  authenticate(prompt: string): Promise<'passed' | 'refused' | 'noPasscode'>;
  hideInSwitcher(hidden: boolean): Promise<void>;
}

/** All that the app needs of its device. An entry point hands these to `App`. */
export interface Services {
  storage: KeyValueStore;
  secrets: SecretStore;
  privateFiles: PrivateFiles;
  documents: Documents;
  share: ShareDialog;
  clipboard: Clipboard;
  haptics: Haptics;
  connectivity: Connectivity;
  crypto: CryptoService;
  guard: DeviceGuard;
}
