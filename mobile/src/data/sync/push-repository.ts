import { RECORD_TYPES, type Change, type RecordType, type Rejection } from '@tankwatt/contract';
import { and, count, not, sql } from 'drizzle-orm';

import type { Database } from '../../platform/database';
import { getRecordColumns, hasIdIn, RECORD_TABLES } from '../records/record-tables';
import { groupRecordsByType, type AnyRecord } from './change-groups';
import { isDirty, isPending, isRejected } from './sync-conditions';

export interface ChangeCounts {
  pendingCount: number;
  rejectedCount: number;
}

export type RejectedChange = Change & { rejection: Pick<Rejection, 'code' | 'message'> };

/** Omits the rows of `sentChanges`, which stay pending until their response is stored. */
export function listPendingChanges(
  database: Database,
  limit: number,
  sentChanges: readonly Change[] = [],
): Change[] {
  const changes: Change[] = [];
  for (const type of RECORD_TYPES) {
    if (changes.length === limit) break;
    const table = RECORD_TABLES[type];
    const sentIds = sentChanges.filter((sent) => sent.type === type).map(({ record }) => record.id);
    const records = database
      .select(getRecordColumns(type))
      .from(table)
      .where(and(isPending(table), not(hasIdIn(table, sentIds))))
      .limit(limit - changes.length)
      .all();
    changes.push(...records.map((record) => ({ type, record }) as Change));
  }
  return changes;
}

export function listRejectedChanges(database: Database, limit: number): RejectedChange[] {
  return RECORD_TYPES.flatMap((type) => {
    const table = RECORD_TABLES[type];
    return database
      .select({ record: getRecordColumns(type), rejection: table.rejection })
      .from(table)
      .where(isRejected(table))
      .limit(limit)
      .all()
      .map((row) => ({ type, ...row }) as RejectedChange);
  }).slice(0, limit);
}

export function countChanges(database: Database): ChangeCounts {
  const counts = { pendingCount: 0, rejectedCount: 0 };
  for (const table of Object.values(RECORD_TABLES)) {
    const rows = database
      .select({ dirtyCount: count(), rejectedCount: count(table.rejection) })
      .from(table)
      .where(isDirty(table))
      .all();
    for (const { dirtyCount, rejectedCount } of rows) {
      counts.pendingCount += dirtyCount - rejectedCount;
      counts.rejectedCount += rejectedCount;
    }
  }
  return counts;
}

/** Records the server's answer to each pushed row that was not edited while in flight. */
export function storePushResults(
  database: Database,
  pushedChanges: readonly Change[],
  rejections: readonly Rejection[],
): void {
  for (const [type, records] of groupRecordsByType(pushedChanges)) {
    const rejectionsById = new Map(
      rejections
        .filter((rejection) => rejection.type === type)
        .map(({ id, code, message }) => [id, { code, message }]),
    );

    const acceptedRecords = records.filter((record) => !rejectionsById.has(record.id));
    updateUneditedRows(database, type, acceptedRecords, { dirty: false });

    for (const record of records) {
      const rejection = rejectionsById.get(record.id);
      if (rejection !== undefined) updateUneditedRows(database, type, [record], { rejection });
    }
  }
}

/** Every write increases `updatedAt`, so an equal value identifies the same version of a row. */
function updateUneditedRows(
  database: Database,
  type: RecordType,
  records: readonly AnyRecord[],
  changes: { dirty: false } | Pick<RejectedChange, 'rejection'>,
): void {
  const table = RECORD_TABLES[type];
  const updatedAtById = Object.fromEntries(records.map(({ id, updatedAt }) => [id, updatedAt]));
  database
    .update(table)
    .set(changes)
    .from(sql`json_each(${JSON.stringify(updatedAtById)}) as pushed`)
    .where(sql`${table.id} = pushed.key and ${table.updatedAt} = pushed.value`)
    .run();
}
