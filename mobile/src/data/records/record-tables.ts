import { RECORD_SCHEMAS, type RecordByType, type RecordType } from '@tankwatt/contract';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { entries } from '../schema/entries';
import { fuelTypes } from '../schema/fuel-types';
import { reminders } from '../schema/reminders';
import { serviceRecords } from '../schema/service-records';
import { settings } from '../schema/settings';
import { vehicles } from '../schema/vehicles';

export const RECORD_TABLES = {
  setting: settings,
  fuelType: fuelTypes,
  vehicle: vehicles,
  entry: entries,
  serviceRecord: serviceRecords,
  reminder: reminders,
};

type RecordTable<Type extends RecordType> = (typeof RECORD_TABLES)[Type];
type RecordColumns<Type extends RecordType> = Pick<
  RecordTable<Type>,
  keyof RecordByType[Type] & keyof RecordTable<Type>
>;

/** Returns the selection that yields a contract record, without the device-only columns. */
export function getRecordColumns<Type extends RecordType>(type: Type): RecordColumns<Type> {
  const recordColumns = Object.entries(getTableColumns(RECORD_TABLES[type])).filter(
    ([fieldName]) => fieldName in RECORD_SCHEMAS[type].shape,
  );
  return Object.fromEntries(recordColumns) as RecordColumns<Type>;
}

/** Compares with a literal, because SQLite matches partial indexes against the statement text. */
export function isNotDeleted(table: { deleted: SQLiteColumn }): SQL {
  return sql`${table.deleted} = 0`;
}

/** Binds `ids` as one JSON parameter, so their number is not subject to SQLite's parameter limit. */
export function hasIdIn(table: { id: SQLiteColumn }, ids: readonly string[]): SQL {
  return sql`${table.id} in (select value from json_each(${JSON.stringify(ids)}))`;
}
