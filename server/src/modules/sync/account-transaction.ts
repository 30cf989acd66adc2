import type { RecordType } from '@tankwatt/contract';
import { and, eq, gt, lte, sql } from 'drizzle-orm';

import type { Transaction } from '../../database/database';
import { accounts, records } from '../../database/schema';
import type { AccountTransaction, StoredRecord } from './types';

const storedRecordColumns = {
  type: records.type,
  record: records.record,
  sequence: records.sequence,
  clampedFrom: records.clampedFrom,
  expiresAt: records.expiresAt,
};

export function getRowKey(accountId: string, type: RecordType, id: string): string {
  return `${accountId}/${type}/${id}`;
}

/** Binds one array per column, so that the statement's size does not depend on the row count. */
async function upsertRecords(
  transaction: Transaction,
  accountId: string,
  rows: readonly StoredRecord[],
): Promise<void> {
  // An array parameter would escape every quotation mark of the JSON, which is slow.
  const jsonLines = rows.map((row) => JSON.stringify(row.record)).join('\n');
  await transaction.execute(sql`
    insert into records (account_id, key, type, sequence, record, deleted, clamped_from, expires_at)
    select ${accountId}, * from unnest(
      ${sql.param(rows.map((row) => getRowKey(accountId, row.type, row.record.id)))}::text[],
      ${sql.param(rows.map((row) => row.type))}::text[],
      ${sql.param(rows.map((row) => row.sequence))}::bigint[],
      string_to_array(${jsonLines}, chr(10)),
      ${sql.param(rows.map((row) => row.record.deleted))}::boolean[],
      ${sql.param(rows.map((row) => row.clampedFrom))}::text[],
      ${sql.param(rows.map((row) => row.expiresAt))}::timestamptz[]
    )
    on conflict (key) do update set
      sequence = excluded.sequence,
      record = excluded.record,
      deleted = excluded.deleted,
      clamped_from = excluded.clamped_from,
      expires_at = excluded.expires_at
  `);
}

/** Locks the account's row until `transaction` ends. Returns null when there is no such row. */
export async function lockAccount(
  transaction: Transaction,
  accountId: string,
): Promise<AccountTransaction | null> {
  const [state] = await transaction
    .select({
      epoch: accounts.syncEpoch,
      sequence: accounts.sequence,
      purgeSequence: accounts.purgeSequence,
    })
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('no key update');
  if (state === undefined) return null;
  const isInAccount = eq(records.accountId, accountId);

  return {
    state,

    async saveState({ epoch, sequence, purgeSequence }) {
      await transaction
        .update(accounts)
        .set({ syncEpoch: epoch, sequence, purgeSequence })
        .where(eq(accounts.id, accountId));
    },

    async findRecords(changes) {
      if (changes.length === 0) return [];
      const keys = changes.map(({ type, record }) => getRowKey(accountId, type, record.id));
      // The subquery hides the key count. For a full page the planner would scan the whole table.
      const rows = await transaction
        .select(storedRecordColumns)
        .from(records)
        .where(sql`${records.key} = any(array(select unnest(${sql.param(keys)}::text[])))`);
      return rows as StoredRecord[];
    },

    async listRecordsAfter(sequence, limit) {
      const rows = await transaction
        .select(storedRecordColumns)
        .from(records)
        .where(and(isInAccount, gt(records.sequence, sequence)))
        .orderBy(records.sequence)
        .limit(limit);
      return rows as StoredRecord[];
    },

    async saveRecords(rows) {
      if (rows.length > 0) await upsertRecords(transaction, accountId, rows);
    },

    async deleteExpiredRecords(now) {
      const rows = await transaction
        .delete(records)
        .where(and(isInAccount, lte(records.expiresAt, now)))
        .returning({ sequence: records.sequence });
      return rows.reduce((highest, row) => Math.max(highest, row.sequence), 0);
    },
  };
}
