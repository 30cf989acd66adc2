import type { RecordByType } from '@tankwatt/contract';
import { and, count, eq, lte, not, sql } from 'drizzle-orm';

import { runInTransaction, type Database } from '../../database/database';
import { accounts, records } from '../../database/schema';
import { getRowKey, lockAccount } from './account-transaction';
import type { SyncRepository } from './types';

export function createSyncRepository(database: Database): SyncRepository {
  return {
    runInAccountTransaction: (accountId, operation) =>
      runInTransaction(database, async (transaction) => {
        const accountTransaction = await lockAccount(transaction, accountId);
        return accountTransaction === null ? null : operation(accountTransaction);
      }),

    async countRecordsByType(accountId) {
      const rows = await database
        .select({ type: records.type, recordCount: count() })
        .from(records)
        .where(and(eq(records.accountId, accountId), not(records.deleted)))
        .groupBy(records.type);
      return new Map(rows.map((row) => [row.type, row.recordCount]));
    },

    async findSetting(accountId, key) {
      const [row] = await database
        .select({ record: records.record })
        .from(records)
        .where(eq(records.key, getRowKey(accountId, 'setting', key)));
      return row === undefined ? null : (row.record as RecordByType['setting']);
    },

    async listAccountIdsWithExpiredRecords(now) {
      const rows = await database
        .selectDistinct({ accountId: records.accountId })
        .from(records)
        .where(lte(records.expiresAt, now));
      return rows.map((row) => row.accountId);
    },

    async replaceAllEpochs() {
      const result = await database.update(accounts).set({ syncEpoch: sql`gen_random_uuid()` });
      return result.rowCount ?? 0;
    },
  };
}
