import { z } from 'zod';
import type { KeyValueStore } from '@/device/types';
import type { UnreadableRecord } from '../types';
import { entrySchema, type Entry } from './entries';
import { decodeValue, encodeValue, fromJson, readValues } from './storedValue';

/** Even if every unit needs a six-byte escape, far below Android's 2 MB. */
export const PIECE_UNITS = 65_536;

/** Where a record is. Its slot is 0 unless an unreadable record is in the way. */
export interface Address {
  kind: Entry['kind'];
  slot: number;
  id: string;
}

export interface StoredRecord {
  entry: Entry;
  slot: number;
  /** The names of a long body's pieces, in order. */
  pieces: readonly string[];
}

export type BlockedRecord = Address & UnreadableRecord;

const recordSchema = z.object({
  entry: entrySchema,
  pieces: z.array(z.string()),
});

const RECORD_KEY = /^notes:(notes|folders|tags|palette):(\d+):([^]+)$/;
const PIECE_KEY = /^notes:piece:[^:]+:([^]+)$/;

export function recordKey({ kind, slot, id }: Address): string {
  return `notes:${kind}:${slot}:${id}`;
}

export function addressOf({ entry, slot }: StoredRecord): Address {
  return { kind: entry.kind, slot, id: entry.value.id };
}

export function addressesIn(keys: readonly string[]): Address[] {
  return keys.flatMap((key) => {
    const match = RECORD_KEY.exec(key);
    if (!match) return [];
    const kind = match[1] as Address['kind'];
    return { kind, slot: Number(match[2]), id: match[3] };
  });
}

function pieceKey(id: string, name: string): string {
  return `notes:piece:${name}:${id}`;
}

export function pieceKeys({ entry, pieces }: StoredRecord): string[] {
  return pieces.map((name) => pieceKey(entry.value.id, name));
}

/** The id of the note that `key` is a piece of, if it is one. */
export function pieceOwner(key: string): string | undefined {
  return PIECE_KEY.exec(key)?.[1];
}

function pieceOf({ value }: Entry, index: number): string {
  const body = 'body' in value ? value.body : '';
  return body.slice(index * PIECE_UNITS, (index + 1) * PIECE_UNITS);
}

export interface EncodedRecord {
  record: StoredRecord;
  /** To be stored before the record. */
  newPieces: [key: string, value: string][];
}

/** Cuts a long body into pieces, and keeps those of `old` that still fit. */
export function splitRecord(
  entry: Entry,
  slot: number,
  old: StoredRecord | undefined,
  newName: () => string,
): EncodedRecord {
  const units = entry.kind === 'notes' ? entry.value.body.length : 0;
  const length = units > PIECE_UNITS ? Math.ceil(units / PIECE_UNITS) : 0;
  const newPieces: EncodedRecord['newPieces'] = [];
  const pieces = Array.from({ length }, (_, index) => {
    const text = pieceOf(entry, index);
    if (old?.pieces[index] && pieceOf(old.entry, index) === text) {
      return old.pieces[index];
    }
    const name = newName();
    newPieces.push([pieceKey(entry.value.id, name), JSON.stringify(text)]);
    return name;
  });
  return { record: { entry, slot, pieces }, newPieces };
}

export function encodeRecord(
  record: StoredRecord,
): [key: string, value: string] {
  const { entry, pieces } = record;
  const value = pieces.length > 0 ? { ...entry.value, body: '' } : entry.value;
  return [
    recordKey(addressOf(record)),
    encodeValue({ entry: { ...entry, value }, pieces }),
  ];
}

/** Puts a long body together. False if a piece is missing or damaged. */
async function readBody(
  storage: KeyValueStore,
  record: StoredRecord,
): Promise<boolean> {
  const texts = (await readValues(storage, pieceKeys(record))).map(fromJson);
  if (record.entry.kind !== 'notes') return false;
  record.entry.value.body = texts.join('');
  return texts.every((text) => typeof text === 'string');
}

export async function readRecords(
  storage: KeyValueStore,
  addresses: readonly Address[],
): Promise<{ records: StoredRecord[]; blocked: BlockedRecord[] }> {
  const texts = await readValues(storage, addresses.map(recordKey));
  const records: StoredRecord[] = [];
  const blocked: BlockedRecord[] = [];
  for (const [index, address] of addresses.entries()) {
    const decoded = decodeValue(texts[index], recordSchema);
    if (typeof decoded === 'string') {
      blocked.push({ ...address, reason: decoded });
      continue;
    }
    const { entry, pieces } = decoded;
    const record = { entry, slot: address.slot, pieces };
    const whole =
      entry.kind === address.kind &&
      entry.value.id === address.id &&
      (pieces.length === 0 || (await readBody(storage, record)));
    if (whole) records.push(record);
    else blocked.push({ ...address, reason: 'damaged' });
  }
  return { records, blocked };
}
