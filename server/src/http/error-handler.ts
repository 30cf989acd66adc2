import { HTTP_STATUS_BY_ERROR_CODE, type ErrorResponse } from '@tankwatt/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseOutage } from '../database/database-errors';
import { ApiError } from './api-error';

function convertToApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseOutage(error)) {
    return new ApiError('serviceUnavailable', 'The database is unavailable');
  }
  if (error.statusCode === 413) {
    const { bodyLimit } = request.routeOptions;
    return new ApiError('payloadTooLarge', `body must be at most ${bodyLimit} bytes`);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalidRequest', error.message);
  }
  return new ApiError('internalError', 'The server failed to process the request');
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, retryAfterSeconds } = convertToApiError(error, request);
  const status = HTTP_STATUS_BY_ERROR_CODE[code];
  if (status >= 500) request.log.error({ err: error }, 'Request failed');
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  reply
    .status(status)
    .send({ error: { code, message, retryAfterSeconds } } satisfies ErrorResponse);
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new ApiError('notFound', `No route matches ${request.method} ${request.url}`);
}
