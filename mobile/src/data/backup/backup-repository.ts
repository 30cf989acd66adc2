import type { RecordByType, RecordType } from '@tankwatt/contract';
import { count, gt } from 'drizzle-orm';

import type { Database } from '../../platform/database';
import { getRecordColumns, hasIdIn, isNotDeleted, RECORD_TABLES } from '../records/record-tables';
import { entries } from '../schema/entries';

export type RecordVersion = Pick<RecordByType[RecordType], 'updatedAt' | 'deleted'>;

const PAGE_SIZE = 500;

/** Counts tombstones too. */
export function countRecords(database: Database, type: RecordType): number {
  const [row] = database.select({ recordCount: count() }).from(RECORD_TABLES[type]).all();
  return row?.recordCount ?? 0;
}

/** Yields every record of `type`, tombstones included, one page for each query. */
export function* iterateRecordPages(
  database: Database,
  type: RecordType,
): Generator<RecordByType[RecordType][]> {
  const table = RECORD_TABLES[type];
  let lastId: string | undefined = '';
  while (lastId !== undefined) {
    const page = database
      .select(getRecordColumns(type))
      .from(table)
      .where(gt(table.id, lastId))
      .orderBy(table.id)
      .limit(PAGE_SIZE)
      .all() as RecordByType[RecordType][];
    yield page;
    lastId = page[PAGE_SIZE - 1]?.id;
  }
}

export function getRecordVersions(
  database: Database,
  type: RecordType,
  ids: readonly string[],
): Map<string, RecordVersion> {
  const table = RECORD_TABLES[type];
  const rows = database
    .select({ id: table.id, updatedAt: table.updatedAt, deleted: table.deleted })
    .from(table)
    .where(hasIdIn(table, ids))
    .all();
  return new Map(rows.map((row) => [row.id, row]));
}

export function hasEntries(database: Database): boolean {
  const rows = database
    .select({ id: entries.id })
    .from(entries)
    .where(isNotDeleted(entries))
    .limit(1)
    .all();
  return rows.length > 0;
}
