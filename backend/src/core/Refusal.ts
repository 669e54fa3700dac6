import type { ApiErrorCode } from '@inktally/contract';

const MESSAGES: Record<ApiErrorCode, string> = {
  invalid: 'The request is not valid.',
  signedOut: 'The token is missing, expired or revoked.',
  wrongCredentials: 'Those details do not match an account.',
  wrongPassword: 'The password is wrong.',
  notFound: 'There is no such call. /docs lists them all.',
  conflict: 'If-Match is not the revision that the server holds.',
  usernameTaken: 'That username is taken.',
  reset: 'The server was restored. Forget all revisions and sync from 0.',
  tooLarge: 'The request is too large.',
  storageFull: "The account's storage is full.",
  rateLimited: 'Too many attempts. Try again later.',
  internal: 'The server failed.',
  unavailable: 'The database is not answering. Try again shortly.',
};

/** An error whose words are meant for the caller. */
export class Refusal extends Error {
  /** Sent beside the code and the message. */
  readonly fields?: object;

  constructor(
    readonly code: ApiErrorCode,
    options: { message?: string; fields?: object; cause?: unknown } = {},
  ) {
    super(options.message ?? MESSAGES[code], options);
    this.fields = options.fields;
  }
}
