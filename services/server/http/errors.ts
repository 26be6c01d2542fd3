import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ERROR_STATUS } from '@/lib/contract/common';
import { isOutage } from '../db/outage';
import { ApiError } from '../errors';

/** PostgreSQL's codes for text that it cannot store, such as a NUL. */
const UNSTORABLE_TEXT = ['22021', '22P05'];

function asRefusal(error: FastifyError): ApiError | null {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const problems = error.validation.slice(0, 5).map(({ instancePath, message = '' }) => {
      const field = instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
      // Our own messages continue the field's name; zod's are sentences.
      return /^[a-z]/.test(message) ? `${field} ${message}` : `${field}: ${message}`;
    });
    return new ApiError('invalid_request', problems.join('; '));
  }
  if (UNSTORABLE_TEXT.includes(error.code)) {
    return new ApiError('invalid_request', 'The request holds a NUL character; remove it');
  }
  if (isOutage(error))
    return new ApiError('unavailable', 'The database is not answering; try again shortly');
  if (error.statusCode === 413) return new ApiError('too_large', 'The request is too large');
  if (error.statusCode && error.statusCode < 500)
    return new ApiError('invalid_request', error.message);
  return null;
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error);
  if (!refusal)
    request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  const { code, message, retryAfterSeconds } =
    refusal ?? new ApiError('internal', 'The server could not finish this; try again');
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.status(ERROR_STATUS[code]).type('application/json').send({ error: { code, message } });
}
