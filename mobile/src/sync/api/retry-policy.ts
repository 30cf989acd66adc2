import { ApiError } from './api-error';

const FIRST_RETRY_DELAY_MS = 2000;
const MAXIMUM_RETRY_DELAY_MS = 5 * 60 * 1000;

/** True for a missing response and for status 408, 429 and 5xx. */
export function isRetryableError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  const { status } = error;
  return status === null || status === 408 || status === 429 || status >= 500;
}

/**
 * Exponential backoff, reduced by up to half at random, and never below the server's Retry-After.
 * `retryIndex` is 0 for the first retry.
 */
export function calculateRetryDelayMs(retryIndex: number, error: unknown): number {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryIndex, MAXIMUM_RETRY_DELAY_MS);
  const retryAfterSeconds = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) : 0;
  return Math.max(backoffMs * (1 - Math.random() / 2), retryAfterSeconds * 1000);
}
