import { ApiError } from '../../http/api-error';
import { calculateHmac } from '../../secrets';
import type { ServerContext } from '../../server-context';
import type { EmailRateLimit } from './limits';

/** Keys are stored as an HMAC, so that the table holds no email or IP address. */
export async function countEvent(
  { repositories, clock, codeSecret }: ServerContext,
  keyFields: readonly string[],
  windowMs: number,
): Promise<{ count: number; remainingMs: number }> {
  const now = clock.now();
  const key = calculateHmac(codeSecret, keyFields);
  const { count, expiresAt } = await repositories.counters.incrementCounter(key, now, windowMs);
  return { count, remainingMs: expiresAt.getTime() - now.getTime() };
}

/**
 * Throws when `email` is over `limit`. A limit on failures is consumed before the attempt and
 * refunded on success, so that concurrent attempts cannot exceed it.
 */
export async function consumeQuota(
  context: ServerContext,
  limit: EmailRateLimit,
  email: string,
): Promise<void> {
  const { count, remainingMs } = await countEvent(context, [limit.name, email], limit.windowMs);
  if (count > limit.maximumCount) {
    const message = `email has reached its limit of ${limit.maximumCount} ${limit.name}`;
    throw new ApiError(limit.errorCode, message, { retryAfterMs: remainingMs });
  }
}

export async function refundQuota(
  { repositories, codeSecret }: ServerContext,
  limit: EmailRateLimit,
  email: string,
): Promise<void> {
  await repositories.counters.decrementCounter(calculateHmac(codeSecret, [limit.name, email]));
}
