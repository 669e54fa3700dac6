import { EPOCH_HEADER } from '@inktally/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Accounts } from '../auth/Accounts';
import { Refusal } from '../core/Refusal';
import type { Caller } from '../db/SignInRepository';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes behind `requireSignIn`. */
    caller: Caller;
  }
}

/** Guards every route of `scope`, before any of a request's body is read. */
export function requireSignIn(
  scope: FastifyInstance,
  accounts: Accounts,
): void {
  scope.decorateRequest('caller');
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ bearer: [] }] };
  });
  scope.addHook('onRequest', async (request) => {
    const bearer = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '');
    request.caller = await accounts.identify(bearer?.[1]);
  });
}

export function resetRefusal({ epoch }: Caller): Refusal {
  return new Refusal('reset', { fields: { epoch } });
}

export async function checkEpoch({
  headers,
  caller,
}: FastifyRequest): Promise<void> {
  const epoch = headers[EPOCH_HEADER];
  if (epoch !== undefined && epoch !== caller.epoch) throw resetRefusal(caller);
}
