import rateLimit, { type FastifyRateLimitStore } from '@fastify/rate-limit';

import { ApiError } from '../../http/api-error';
import type { ApiServer } from '../../http/api-server';
import type { ServerContext } from '../../server-context';
import { countEvent } from './service';

type IncrementCallback = Parameters<FastifyRateLimitStore['incr']>[1];

/** Enables `config.rateLimit` on routes, with counters that all instances share. */
export async function registerIpRateLimits(
  server: ApiServer,
  context: ServerContext,
): Promise<void> {
  class SharedCounterStore implements FastifyRateLimitStore {
    incr(key: string, callback: IncrementCallback, windowMs: number): void {
      countEvent(context, [key], windowMs).then(
        ({ count, remainingMs }) => callback(null, { current: count, ttl: remainingMs }),
        callback,
      );
    }

    child(): FastifyRateLimitStore {
      return this;
    }
  }

  await server.register(rateLimit, {
    global: false,
    store: SharedCounterStore,
    errorResponseBuilder: (_request, { max, ttl }) =>
      new ApiError('rateLimited', `The IP address has reached its limit of ${max} requests`, {
        retryAfterMs: ttl,
      }),
  });
}
