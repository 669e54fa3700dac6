import {
  loginRequestSchema,
  recoverRequestSchema,
  registerRequestSchema,
} from '@inktally/contract';
import { z } from 'zod';
import { serverAddressSchema as serverUrl } from './serverAddress';

export const connectFormSchema = z.discriminatedUnion('mode', [
  loginRequestSchema.extend({ mode: z.literal('login'), serverUrl }),
  registerRequestSchema.extend({ mode: z.literal('register'), serverUrl }),
  recoverRequestSchema.extend({ mode: z.literal('recover'), serverUrl }),
]);
export type ConnectForm = z.infer<typeof connectFormSchema>;
export type ConnectMode = ConnectForm['mode'];

export type FieldKind =
  'username' | 'password' | 'newPassword' | 'recoveryCode' | 'serverUrl';

/** A form's fields in order: each one's name in its schema, and what it takes. */
export type FormFields = Partial<Record<FieldKind, FieldKind>>;

export const connectFields: Record<ConnectMode, FormFields> = {
  login: { username: 'username', password: 'password', serverUrl: 'serverUrl' },
  register: {
    username: 'username',
    password: 'newPassword',
    serverUrl: 'serverUrl',
  },
  recover: {
    username: 'username',
    recoveryCode: 'recoveryCode',
    newPassword: 'newPassword',
    serverUrl: 'serverUrl',
  },
};
