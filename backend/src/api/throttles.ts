import rateLimit, {
  normalizeIP,
  type FastifyRateLimitStore,
  type FastifyRateLimitStoreCtor,
} from '@fastify/rate-limit';
import { usernameKey } from '@inktally/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { digest } from '../auth/secrets';
import type { Config } from '../core/config';
import { Refusal } from '../core/Refusal';
import type { AttemptRepository } from '../db/AttemptRepository';

const QUARTER_HOUR_MS = 15 * 60_000;
const HOUR_MS = 60 * 60_000;
/** Wrong passwords for one account in a quarter of an hour. */
export const GUESSES_PER_ADDRESS = 10;
export const GUESSES_IN_ALL = 50;

type Limiter = ReturnType<FastifyInstance['createRateLimit']>;
type Hook = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;
type Counted = Parameters<FastifyRateLimitStore['incr']>[1];

export interface Throttles {
  signUp: Hook;
  signIn: Hook;
  /** Runs a password check, which counts against its account only if it fails. */
  guess<T>(reply: FastifyReply, check: () => Promise<T>): Promise<T>;
}

function storeOn(attempts: AttemptRepository): FastifyRateLimitStoreCtor {
  return class implements FastifyRateLimitStore {
    incr(key: string, done: Counted, windowMs: number): void {
      attempts.add(digest(key), windowMs).then((n) => done(null, n), done);
    }
    decr(key: string, done: Counted): void {
      attempts.takeBack(digest(key)).then((n) => done(null, n), done);
    }
    child(): FastifyRateLimitStore {
      return this;
    }
  };
}

async function spend(limiter: Limiter, reply: FastifyReply): Promise<void> {
  const limit = await limiter(reply.request);
  if (limit.isAllowed || !limit.isExceeded) return;
  reply.header('retry-after', limit.ttlInSeconds);
  throw new Refusal('rateLimited');
}

function addressOf(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

/** A name counts whether or not it exists, so the limit gives nothing away. */
function accountOf(request: FastifyRequest): string {
  const { username } = request.body as { username?: string };
  return username
    ? `name ${usernameKey(username)}`
    : `id ${request.caller.accountId}`;
}

export async function createThrottles(
  app: FastifyInstance,
  attempts: AttemptRepository,
  config: Config,
): Promise<Throttles> {
  await app.register(rateLimit, {
    global: false,
    store: storeOn(attempts),
    timeWindow: QUARTER_HOUR_MS,
  });
  const signUps = app.createRateLimit({
    max: config.signUpLimit,
    timeWindow: HOUR_MS,
    keyGenerator: (request) => `sign-up ${addressOf(request)}`,
  });
  const signIns = app.createRateLimit({
    max: config.signInLimit,
    keyGenerator: (request) => `sign-in ${addressOf(request)}`,
  });
  // In this order, so that one address cannot lock an account's owner out.
  const guesses = [
    app.createRateLimit({
      max: GUESSES_PER_ADDRESS,
      keyGenerator: (request) =>
        `guess ${addressOf(request)} ${accountOf(request)}`,
    }),
    app.createRateLimit({ max: GUESSES_IN_ALL, keyGenerator: accountOf }),
  ];

  return {
    signUp: (_request, reply) => spend(signUps, reply),
    signIn: (_request, reply) => spend(signIns, reply),
    async guess(reply, check) {
      // Counted first and refunded after, so that parallel guesses count too.
      for (const limiter of guesses) await spend(limiter, reply);
      const result = await check();
      await Promise.all(
        guesses.map((limiter) => limiter(reply.request, { refund: true })),
      );
      return result;
    },
  };
}
