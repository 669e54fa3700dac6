import cors from '@fastify/cors';
import { EPOCH_HEADER } from '@inktally/contract';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type { Config } from '../core/config';
import { Refusal } from '../core/Refusal';
import { answerError } from './answerError';

export interface LogStream {
  write(line: string): void;
}

/** The limit of every call but the one that stores a note. */
export const REQUEST_BYTES = 16_384;

/** Many clients name JSON on every call, also on one with no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) =>
      text ? parseJson(request, text, done) : done(null),
  );
}

/** Fastify with what all routes share: parsing, errors, CORS and the log. */
export async function createHttpApp(
  config: Config,
  logStream?: LogStream,
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: config.logLevel, stream: logStream },
    // Fastify's own lines hold the caller's address and the whole URL.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: REQUEST_BYTES,
    // Of silence, so a slow upload may take as long as it needs.
    connectionTimeout: 75_000,
    routerOptions: { maxParamLength: 1_000 },
    frameworkErrors: answerError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new Refusal('notFound');
  });
  acceptEmptyJson(app);

  app.addHook('onSend', (_request, reply, _payload, done) => {
    // React Native on Android would keep answers in a disk cache.
    reply.header('cache-control', 'no-store');
    // A connection kept alive would hold up a shutdown.
    if (!app.server.listening) reply.header('connection', 'close');
    done();
  });
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });

  await app.register(cors, {
    origin: config.corsOrigins,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    allowedHeaders: ['authorization', 'content-type', 'if-match', EPOCH_HEADER],
    maxAge: 7_200,
  });
  return app;
}
