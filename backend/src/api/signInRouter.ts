import {
  apiErrorSchema,
  loginRequestSchema,
  recoverRequestSchema,
  refreshRequestSchema,
  registerRequestSchema,
  signInAnswerSchema,
  signInWithCodeAnswerSchema,
} from '@inktally/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Accounts } from '../auth/Accounts';
import type { Throttles } from './throttles';

const tags = ['Signing in'];

export const signInRouter: FastifyPluginAsyncZod<{
  accounts: Accounts;
  throttles: Throttles;
}> = async (app, { accounts, throttles }) => {
  app.post(
    '/auth/register',
    {
      onRequest: throttles.signUp,
      schema: {
        tags,
        summary: 'Create an account and sign in',
        body: registerRequestSchema,
        response: { 200: signInWithCodeAnswerSchema, default: apiErrorSchema },
      },
    },
    ({ body }) => accounts.register(body),
  );

  app.post(
    '/auth/login',
    {
      onRequest: throttles.signIn,
      schema: {
        tags,
        summary: 'Sign in',
        body: loginRequestSchema,
        response: { 200: signInAnswerSchema, default: apiErrorSchema },
      },
    },
    ({ body }, reply) => throttles.guess(reply, () => accounts.login(body)),
  );

  app.post(
    '/auth/recover',
    {
      onRequest: throttles.signIn,
      schema: {
        tags,
        summary: 'Set a password with the recovery code, ending other sign-ins',
        body: recoverRequestSchema,
        response: { 200: signInWithCodeAnswerSchema, default: apiErrorSchema },
      },
    },
    ({ body }) => accounts.recover(body),
  );

  app.post(
    '/auth/refresh',
    {
      schema: {
        tags,
        summary: 'Trade a refresh token for a new pair of tokens',
        body: refreshRequestSchema,
        response: { 200: signInAnswerSchema, default: apiErrorSchema },
      },
    },
    ({ body }) => accounts.refresh(body.refreshToken),
  );
};
