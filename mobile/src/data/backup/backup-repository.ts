import type { RecordByType, RecordType } from '@tankwatt/contract';
import { count, gt } from 'drizzle-orm';

import type { Database } from '../../platform/database';
import { getRecordColumns, RECORD_TABLES } from '../records/record-tables';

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
