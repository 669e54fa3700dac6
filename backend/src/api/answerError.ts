import { API_ERROR_STATUS } from '@inktally/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../core/Refusal';

/** An error's message may quote a request, so logs get only its kind and place. */
export function loggable(error: unknown): object {
  if (!(error instanceof Error)) return {};
  if (error.cause) return loggable(error.cause);
  return {
    kind: error.constructor.name,
    code: (error as { code?: string }).code,
    at: error.stack
      ?.replace(error.message, '')
      .split(/\n\s+at /)
      .slice(1),
  };
}

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const [{ instancePath, message }] = error.validation;
    return new Refusal('invalid', {
      message: `${error.validationContext}${instancePath}: ${message}`,
    });
  }
  if (error.statusCode === 413) {
    return new Refusal('tooLarge', {
      message: `This call takes at most ${request.routeOptions.bodyLimit} bytes.`,
    });
  }
  return error.statusCode && error.statusCode < 500
    ? new Refusal('invalid', { message: error.message })
    : new Refusal('internal');
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, fields } = refusalFor(error, request);
  const status = API_ERROR_STATUS[code];
  if (status >= 500) request.log.error(loggable(error), message);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  reply.code(status).send({ code, message, ...fields });
}
