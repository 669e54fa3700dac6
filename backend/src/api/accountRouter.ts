import {
  apiErrorSchema,
  changePasswordRequestSchema,
  doneAnswerSchema,
  passwordProofSchema,
  recoveryCodeAnswerSchema,
  type PasswordProof,
} from '@inktally/contract';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Accounts } from '../auth/Accounts';
import type { AccountRow } from '../db/AccountRepository';
import type { Throttles } from './throttles';

const tags = ['Account'];
const response = { 200: doneAnswerSchema, default: apiErrorSchema };
const DONE = { ok: true } as const;

export const accountRouter: FastifyPluginAsyncZod<{
  accounts: Accounts;
  throttles: Throttles;
}> = async (app, { accounts, throttles }) => {
  const confirmed = (
    { password }: PasswordProof,
    reply: FastifyReply,
  ): Promise<AccountRow> =>
    throttles.guess(reply, () =>
      accounts.confirm(reply.request.caller, password),
    );

  app.post(
    '/auth/logout',
    { schema: { tags, summary: "End this device's sign-in", response } },
    async ({ caller }) => {
      await accounts.logout(caller);
      return DONE;
    },
  );

  app.post(
    '/auth/change-password',
    {
      schema: {
        tags,
        summary: 'Change the password, ending other sign-ins',
        body: changePasswordRequestSchema,
        response,
      },
    },
    async ({ body, caller }, reply) => {
      const account = await confirmed(body, reply);
      await accounts.changePassword(account, body.newPassword, caller.signInId);
      return DONE;
    },
  );

  app.post(
    '/auth/recovery-code',
    {
      schema: {
        tags,
        summary: 'Replace the recovery code',
        body: passwordProofSchema,
        response: { ...response, 200: recoveryCodeAnswerSchema },
      },
    },
    async ({ body }, reply) => {
      const account = await confirmed(body, reply);
      return { recoveryCode: await accounts.replaceRecoveryCode(account) };
    },
  );

  app.post(
    '/auth/delete-account',
    {
      schema: {
        tags,
        summary: 'Delete the account and all that it holds',
        body: passwordProofSchema,
        response,
      },
    },
    async ({ body }, reply) => {
      await accounts.remove(await confirmed(body, reply));
      return DONE;
    },
  );
};
