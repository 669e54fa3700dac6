import { z } from 'zod';

export const MIN_USERNAME_UNITS = 2;
export const MAX_USERNAME_UNITS = 64;
export const MIN_PASSWORD_UNITS = 8;
export const MAX_PASSWORD_UNITS = 256;

/** Visible characters of any script: no spaces, controls, joiners or emoji. */
const VISIBLE_TEXT =
  /^[^\s\0-\x1f\x7f-\x9f\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u206f\ud800-\udfff]*$/; // eslint-disable-line no-control-regex

const usernameSchema = z
  .string()
  .trim()
  .min(MIN_USERNAME_UNITS)
  .max(MAX_USERNAME_UNITS)
  .regex(VISIBLE_TEXT, 'must have no spaces, emoji or invisible characters');

const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_UNITS)
  .max(MAX_PASSWORD_UNITS);

/** A password to check has no minimum, so a short guess is just a wrong one. */
const passwordSchema = z.string().min(1).max(MAX_PASSWORD_UNITS);

/** Two names are one account when their keys are equal. */
export function usernameKey(username: string): string {
  return username.normalize('NFKC').toLowerCase();
}

export const registerRequestSchema = z.object({
  username: usernameSchema,
  password: newPasswordSchema,
});

export const loginRequestSchema = z.object({
  username: usernameSchema,
  password: passwordSchema,
});
export type Credentials = z.infer<typeof loginRequestSchema>;

export const recoverRequestSchema = z.object({
  username: usernameSchema,
  recoveryCode: z.string().trim().min(1).max(100),
  newPassword: newPasswordSchema,
});
export type RecoverRequest = z.infer<typeof recoverRequestSchema>;

export const refreshRequestSchema = z.object({
  refreshToken: z.string().min(1).max(200),
});

export const changePasswordRequestSchema = z.object({
  password: passwordSchema,
  newPassword: newPasswordSchema,
});
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;

/** What deleting an account or replacing its recovery code takes. */
export const passwordProofSchema = z.object({
  password: passwordSchema,
});
export type PasswordProof = z.infer<typeof passwordProofSchema>;

export const signInAnswerSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  accountLabel: z.string(),
  accountId: z.string(),
  epoch: z.string(),
});
export type SignInAnswer = z.infer<typeof signInAnswerSchema>;

export const doneAnswerSchema = z.object({ ok: z.literal(true) });

export const recoveryCodeAnswerSchema = z.object({ recoveryCode: z.string() });

/** Registering and recovering each give a code that is never shown again. */
export const signInWithCodeAnswerSchema = signInAnswerSchema.extend(
  recoveryCodeAnswerSchema.shape,
);
export type SignInWithCodeAnswer = z.infer<typeof signInWithCodeAnswerSchema>;
