import { z } from 'zod';

/** Each refusal's code, with its HTTP status. */
export const API_ERROR_STATUS = {
  invalid: 400,
  signedOut: 401,
  wrongCredentials: 401,
  wrongPassword: 403,
  notFound: 404,
  conflict: 409,
  usernameTaken: 409,
  reset: 410,
  tooLarge: 413,
  storageFull: 413,
  rateLimited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ApiErrorCode = keyof typeof API_ERROR_STATUS;

export const apiErrorSchema = z.object({
  code: z.enum(Object.keys(API_ERROR_STATUS) as ApiErrorCode[]),
  message: z.string(),
  /** With `reset`: the server's present epoch. */
  epoch: z.string().optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
