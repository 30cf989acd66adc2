import type { RecordType } from '@tankwatt/contract';
import { randomUUID } from 'node:crypto';

import { getRecordKey } from '../../src/modules/sync/merge-changes';
import type {
  AccountTransaction,
  StoredRecord,
  SyncRepository,
} from '../../src/modules/sync/types';
import { deleteRows, updateRow, type AccountData, type MemoryTables } from './tables';

function isExpired({ expiresAt }: StoredRecord, now: Date): boolean {
  return expiresAt !== null && expiresAt <= now;
}

/** Writes to `draft`, which replaces the account's data at commit. */
function createAccountTransaction(draft: AccountData): AccountTransaction {
  const { recordsByKey } = draft;
  return {
    state: draft.state,

    async saveState(state) {
      draft.state = state;
    },

    findRecords: async (changes) =>
      changes.flatMap((change) => recordsByKey.get(getRecordKey(change)) ?? []),

    listRecordsAfter: async (sequence, limit) =>
      [...recordsByKey.values()]
        .filter((row) => row.sequence > sequence)
        .sort((first, second) => first.sequence - second.sequence)
        .slice(0, limit),

    async saveRecords(rows) {
      for (const row of rows) recordsByKey.set(getRecordKey(row), row);
    },

    async deleteExpiredRecords(now) {
      const rows = deleteRows(recordsByKey, (row) => isExpired(row, now));
      return rows.reduce((highest, row) => Math.max(highest, row.sequence), 0);
    },
  };
}

export function createMemorySyncRepository({ dataByAccountId }: MemoryTables): SyncRepository {
  /** Transactions run one after another, which stands in for the row lock. */
  let previousTransaction: Promise<unknown> = Promise.resolve();

  function listRecords(accountId: string): StoredRecord[] {
    return [...(dataByAccountId.get(accountId)?.recordsByKey.values() ?? [])];
  }

  return {
    runInAccountTransaction(accountId, operation) {
      const transaction = previousTransaction.then(async () => {
        const data = dataByAccountId.get(accountId);
        if (data === undefined) return null;
        const draft = { state: data.state, recordsByKey: new Map(data.recordsByKey) };
        const result = await operation(createAccountTransaction(draft));
        updateRow(dataByAccountId, accountId, draft);
        return result;
      });
      previousTransaction = Promise.allSettled([transaction]);
      return transaction;
    },

    async countRecordsByType(accountId) {
      const countsByType = new Map<RecordType, number>();
      for (const { type, record } of listRecords(accountId)) {
        if (!record.deleted) countsByType.set(type, (countsByType.get(type) ?? 0) + 1);
      }
      return countsByType;
    },

    async findSetting(accountId, key) {
      const settings = listRecords(accountId).filter((row) => row.type === 'setting');
      return settings.find((row) => row.record.id === key)?.record ?? null;
    },

    listAccountIdsWithExpiredRecords: async (now) =>
      [...dataByAccountId.keys()].filter((accountId) =>
        listRecords(accountId).some((row) => isExpired(row, now)),
      ),

    async replaceAllEpochs() {
      for (const [accountId, { state }] of dataByAccountId) {
        updateRow(dataByAccountId, accountId, { state: { ...state, epoch: randomUUID() } });
      }
      return dataByAccountId.size;
    },
  };
}
