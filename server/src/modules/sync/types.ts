import type { Change, RecordByType, RecordType, SettingKey } from '@tankwatt/contract';

export interface SyncState {
  epoch: string;
  /** The sequence of the account's latest write. */
  sequence: number;
  /** The highest sequence of a purged tombstone. */
  purgeSequence: number;
}

export type RecordVersion = Change & {
  /** The pushed `updatedAt` of the record's latest clamped write, which identifies a retry. */
  clampedFrom: string | null;
};

export type StoredRecord = RecordVersion & {
  sequence: number;
  /** Null unless the record is a tombstone that expires. */
  expiresAt: Date | null;
};

/** The operations on one account while its row is locked. */
export interface AccountTransaction {
  /** The state when the lock was acquired. */
  state: SyncState;
  saveState(state: SyncState): Promise<void>;
  /** Returns the stored records that have the type and id of one of `changes`. */
  findRecords(changes: readonly Change[]): Promise<StoredRecord[]>;
  /** In ascending order of sequence. */
  listRecordsAfter(sequence: number, limit: number): Promise<StoredRecord[]>;
  saveRecords(records: readonly StoredRecord[]): Promise<void>;
  /** Returns the highest sequence that it deleted, or 0. */
  deleteExpiredRecords(now: Date): Promise<number>;
}

export interface SyncRepository {
  /**
   * Runs `operation` atomically under the account's lock, so that commit order equals sequence
   * order. Returns null when the account does not exist.
   */
  runInAccountTransaction<Result>(
    accountId: string,
    operation: (transaction: AccountTransaction) => Promise<Result>,
  ): Promise<Result | null>;
  /** Excludes tombstones. */
  countRecordsByType(accountId: string): Promise<Map<RecordType, number>>;
  findSetting(accountId: string, key: SettingKey): Promise<RecordByType['setting'] | null>;
  listAccountIdsWithExpiredRecords(now: Date): Promise<string[]>;
  /** Returns the number of accounts. */
  replaceAllEpochs(): Promise<number>;
}
