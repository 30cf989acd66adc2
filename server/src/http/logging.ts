import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyLoggerOptions } from 'fastify';

export type LogOptions = Pick<FastifyLoggerOptions, 'level' | 'stream'>;

type SerializedError = {
  type: string;
  code: unknown;
  message: string;
  stack: string;
  cause: SerializedError | undefined;
};

/** Omits query parameters and row details, which hold users' records and password hashes. */
function serializeError(error: Error & { code?: unknown }): SerializedError {
  const isQueryError = error instanceof DrizzleQueryError;
  return {
    type: error.constructor.name,
    code: error.code,
    message: isQueryError ? `Failed query: ${error.query}` : error.message,
    stack: isQueryError ? '' : (error.stack ?? ''),
    cause: error.cause ? serializeError(error.cause as Error) : undefined,
  };
}

export function createLoggerOptions(options: LogOptions): FastifyLoggerOptions {
  return {
    ...options,
    serializers: {
      err: serializeError,
      req: (request) => ({
        method: request.method,
        route: request.routeOptions.url,
        remoteAddress: request.ip,
      }),
    },
  };
}
