import { ne, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { EPOCH_TIMESTAMP } from '../../domain/built-in-fuel-types';
import type { syncColumns } from '../schema/sync-columns';

type SyncTable = Record<keyof typeof syncColumns, SQLiteColumn>;

// Flags are compared with literals, because a bound parameter does not match a partial index.

export function isDirty(table: SyncTable): SQL {
  return sql`${table.dirty} = 1`;
}

/** Matches the dirty rows that wait for a push. */
export function isPending(table: SyncTable): SQL {
  return sql`${isDirty(table)} and ${table.rejection} is null`;
}

export function isRejected(table: SyncTable): SQL {
  return sql`${isDirty(table)} and ${table.rejection} is not null`;
}

export function isSyncedTombstone(table: SyncTable): SQL {
  return sql`${table.deleted} = 1 and ${table.dirty} = 0`;
}

/** An untouched built-in fuel type is not dirty, although no server has seen it. */
export function isSynced(table: SyncTable): SQL {
  return sql`${table.dirty} = 0 and ${ne(table.updatedAt, EPOCH_TIMESTAMP)}`;
}
