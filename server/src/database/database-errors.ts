import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

export class DatabaseConnectionError extends Error {}

/** The SQLSTATE classes connection exception, insufficient resources and operator intervention. */
const OUTAGE_SQLSTATE_PATTERN = /^(08|53|57)/;

export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof DatabaseConnectionError) return true;
  if (!(error instanceof DrizzleQueryError)) return false;
  // Any other cause comes from the socket or the pool, not from PostgreSQL.
  if (!(error.cause instanceof DatabaseError)) return true;
  return OUTAGE_SQLSTATE_PATTERN.test(error.cause.code ?? '');
}
