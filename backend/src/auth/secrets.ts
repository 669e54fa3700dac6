import { createHash, randomBytes, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** Enough for random values. A password needs `hashPassword`. */
export function digest(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Argon2id is the library's default algorithm. */
const ARGON2_COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards differ in how they compose Hangul and accents, hence the normal form. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'), ARGON2_COST);
}

/** Takes as long without an account as with one. */
export async function passwordMatches(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}

/** Crockford's base 32, which leaves out the letters that look like digits. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** 120 random bits, in six groups of four. */
export function newRecoveryCode(): string {
  const group = (): string =>
    Array.from({ length: 4 }, () => CODE_ALPHABET[randomInt(32)]).join('');
  return Array.from({ length: 6 }, group).join('-');
}

/** The same for a code however it was copied from paper. */
export function digestRecoveryCode(code: string): Buffer {
  return digest(
    code
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  );
}
