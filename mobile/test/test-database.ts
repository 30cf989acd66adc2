import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type {
  Entry,
  FuelType,
  RecordByType,
  RecordType,
  Reminder,
  ServiceRecord,
  Vehicle,
} from '@tankwatt/contract';
import { drizzle } from 'drizzle-orm/sql-js';
import { migrate } from 'drizzle-orm/sql-js/migrator';
import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { DataContext } from '../src/data/data-context';
import { initializeDatabase } from '../src/data/initialize-database';
import { storeRecords } from '../src/data/records/record-store';
import { getRecordColumns, RECORD_TABLES } from '../src/data/records/record-tables';
import type { Database } from '../src/platform/database';
import { createFakeClock, type FakeClock } from './fakes/fake-clock';

export interface SeedRecords {
  vehicles?: Vehicle[];
  fuelTypes?: FuelType[];
  entries?: Entry[];
  serviceRecords?: ServiceRecord[];
  reminders?: Reminder[];
}

export interface TestDataContext extends DataContext {
  clock: FakeClock;
  sqliteClient: SqlJsDatabase;
}

/** Stores `seed` as local records that have not been synchronized. */
export function seedRecords(database: Database, seed: SeedRecords): void {
  database.transaction((transaction) => {
    storeRecords(transaction, 'vehicle', seed.vehicles ?? [], { dirty: true });
    storeRecords(transaction, 'fuelType', seed.fuelTypes ?? [], { dirty: true });
    storeRecords(transaction, 'entry', seed.entries ?? [], { dirty: true });
    storeRecords(transaction, 'serviceRecord', seed.serviceRecords ?? [], { dirty: true });
    storeRecords(transaction, 'reminder', seed.reminders ?? [], { dirty: true });
  });
}

/** Opens an in-memory SQLite database with the app's migrations and built-in fuel types. */
export async function createTestDataContext(seed: SeedRecords = {}): Promise<TestDataContext> {
  const sqlJs = await initSqlJs();
  const sqliteClient = new sqlJs.Database();
  const database = drizzle(sqliteClient);
  migrate(database, { migrationsFolder: path.join(__dirname, '../src/data/migrations') });
  initializeDatabase(database);
  seedRecords(database, seed);
  return { database, sqliteClient, clock: createFakeClock(), generateId: randomUUID };
}

/** Includes tombstones, and orders by id. */
export function listStoredRecords<Type extends RecordType>(database: Database, type: Type) {
  const table = RECORD_TABLES[type as RecordType];
  const query = database.select(getRecordColumns<RecordType>(type)).from(table);
  return query.orderBy(table.id).all() as RecordByType[Type][];
}
