import type { Account } from '../../src/modules/account/repository';
import type { StoredToken } from '../../src/modules/auth/repository';
import type { StoredRecord, SyncState } from '../../src/modules/sync/types';

export interface AccountData {
  state: SyncState;
  recordsByKey: Map<string, StoredRecord>;
}

/** The tables that several in-memory repositories use. Rows are replaced, never mutated. */
export interface MemoryTables {
  accountsById: Map<string, Account>;
  dataByAccountId: Map<string, AccountData>;
  tokensByHash: Map<string, StoredToken>;
}

/** Returns the deleted rows. */
export function deleteRows<Row>(table: Map<string, Row>, predicate: (row: Row) => boolean): Row[] {
  const matches = [...table].filter(([, row]) => predicate(row));
  for (const [key] of matches) table.delete(key);
  return matches.map(([, row]) => row);
}

/** Returns the updated row, or null when `key` is absent. */
export function updateRow<Row>(
  table: Map<string, Row>,
  key: string,
  changes: Partial<NoInfer<Row>>,
): Row | null {
  const row = table.get(key);
  if (row === undefined) return null;
  const updatedRow = { ...row, ...changes };
  table.set(key, updatedRow);
  return updatedRow;
}
