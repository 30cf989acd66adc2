import { RECORD_TYPES, type Change, type RecordType, type Rejection } from '@tankwatt/contract';
import { count, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../platform/database';
import { getRecordColumns, RECORD_TABLES } from '../records/record-tables';
import { groupRecordsByType, type AnyRecord } from './change-groups';
import { isDirty, isPending, isRejected } from './sync-conditions';

export interface ChangeCounts {
  pendingCount: number;
  rejectedCount: number;
}

export type RejectedChange = Change & { rejection: Pick<Rejection, 'code' | 'message'> };

export function listPendingChanges(database: Database, limit: number): Change[] {
  const changes: Change[] = [];
  for (const type of RECORD_TYPES) {
    if (changes.length === limit) break;
    const table = RECORD_TABLES[type];
    const records = database
      .select(getRecordColumns(type))
      .from(table)
      .where(isPending(table))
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
    const table = RECORD_TABLES[type];
    const rejectionsById = new Map(
      rejections
        .filter((rejection) => rejection.type === type)
        .map(({ id, code, message }) => [id, { code, message }]),
    );

    const acceptedRecords = records.filter((record) => !rejectionsById.has(record.id));
    database.update(table).set({ dirty: false }).where(isVersionIn(type, acceptedRecords)).run();

    for (const record of records) {
      const rejection = rejectionsById.get(record.id);
      if (rejection === undefined) continue;
      database
        .update(table)
        .set({ rejection })
        .where(isVersionIn(type, [record]))
        .run();
    }
  }
}

/** Every write increases `updatedAt`, so an equal value identifies the same version of a row. */
function isVersionIn(type: RecordType, records: readonly AnyRecord[]): SQL {
  const table = RECORD_TABLES[type];
  const versions = JSON.stringify(records.map((record) => [record.id, record.updatedAt]));
  return sql`(${table.id}, ${table.updatedAt}) in (select value ->> 0, value ->> 1 from json_each(${versions}))`;
}
