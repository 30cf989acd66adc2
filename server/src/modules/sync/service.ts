import { SYNC_LIMITS, type Change, type SyncRequest, type SyncResponse } from '@tankwatt/contract';
import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../../server-context';
import { createUnauthenticatedError } from '../auth/service';
import { formatCursor, getResetReason, isCursorAhead, parseCursor, type Cursor } from './cursor';
import { getRecordKey, mergeChanges } from './merge-changes';
import { calculateExpiry } from './tombstones';
import type { AccountTransaction, RecordVersion, SyncState } from './types';
import { validateChanges } from './validate-changes';

interface Page {
  changes: Change[];
  lastSequence: number;
  hasMore: boolean;
}

async function readPage(
  transaction: AccountTransaction,
  afterSequence: number,
  pageSize: number,
): Promise<Page> {
  const rows = await transaction.listRecordsAfter(afterSequence, pageSize + 1);
  const changes = rows.slice(0, pageSize);
  const lastSequence = changes.at(-1)?.sequence ?? afterSequence;
  return { changes, lastSequence, hasMore: rows.length > pageSize };
}

/** Returns the account's state, with a new epoch when `cursor` shows that the server lost data. */
async function reconcileEpoch(
  transaction: AccountTransaction,
  cursor: Cursor | null,
): Promise<SyncState> {
  if (!isCursorAhead(cursor, transaction.state)) return transaction.state;
  const state = { ...transaction.state, epoch: randomUUID() };
  await transaction.saveState(state);
  return state;
}

/** Stores `versions` under the next sequences, and returns the account's new sequence. */
async function writeVersions(
  transaction: AccountTransaction,
  state: SyncState,
  versions: readonly RecordVersion[],
  now: Date,
): Promise<number> {
  if (versions.length === 0) return state.sequence;
  await transaction.saveRecords(
    versions.map((version, index) => ({
      ...version,
      sequence: state.sequence + index + 1,
      expiresAt: calculateExpiry(version, now),
    })),
  );
  const sequence = state.sequence + versions.length;
  await transaction.saveState({ ...state, sequence });
  return sequence;
}

async function exchangeChanges(
  transaction: AccountTransaction,
  cursor: Cursor | null,
  pushedChanges: readonly Change[],
  now: Date,
): Promise<Omit<SyncResponse, 'rejections'>> {
  const state = await reconcileEpoch(transaction, cursor);
  const reset = getResetReason(cursor, state);
  const storedVersions = await transaction.findRecords(pushedChanges);
  const { writes, corrections } = mergeChanges(pushedChanges, storedVersions, now);

  // The page is read before the write, so that it does not echo the pushed records.
  const afterSequence = cursor === null || reset !== null ? 0 : cursor.sequence;
  const page = await readPage(
    transaction,
    afterSequence,
    SYNC_LIMITS.pageSize - corrections.length,
  );
  const latestSequence = await writeVersions(transaction, state, writes, now);

  const pushedKeys = new Set(pushedChanges.map(getRecordKey));
  const pulledChanges = page.changes.filter((change) => !pushedKeys.has(getRecordKey(change)));
  return {
    changes: [...corrections, ...pulledChanges].map(
      ({ type, record }) => ({ type, record }) as Change,
    ),
    cursor: formatCursor({ ...state, sequence: page.hasMore ? page.lastSequence : latestSequence }),
    hasMore: page.hasMore,
    serverTime: now.toISOString(),
    reset,
  };
}

export async function syncAccount(
  { repositories, clock }: ServerContext,
  accountId: string,
  request: SyncRequest,
): Promise<SyncResponse> {
  const cursor = request.cursor === null ? null : parseCursor(request.cursor);
  const { validChanges, rejections } = validateChanges(request.changes);
  const response = await repositories.sync.runInAccountTransaction(accountId, (transaction) =>
    exchangeChanges(transaction, cursor, validChanges, clock.now()),
  );
  if (response === null) throw createUnauthenticatedError();
  return { ...response, rejections };
}
