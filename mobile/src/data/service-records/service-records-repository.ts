import type { ServiceRecord } from '@tankwatt/contract';
import { and, asc, between, count, desc, eq, sql, type SQL } from 'drizzle-orm';

import type { DateRange, IsoDate } from '../../domain/dates';
import type { OdometerReading } from '../../domain/figures/odometer';
import type { Database } from '../../platform/database';
import { selectAmountSum } from '../records/amount-sum';
import { definePreparedQuery } from '../records/prepared-query';
import { getRecordColumns, isNotDeleted } from '../records/record-tables';
import { serviceRecords } from '../schema/service-records';

export interface ServiceTotals {
  recordCount: number;
  totalCost: number;
}

/** The sort key of the last record of the previous page. */
export type ServiceRecordCursor = Pick<ServiceRecord, 'date' | 'id'>;

export const SERVICE_RECORD_PAGE_SIZE = 50;

const serviceRecordColumns = getRecordColumns('serviceRecord');
const totalCost = selectAmountSum(serviceRecords.cost);

/** A null `vehicleId` matches every vehicle. */
function matchVehicle(vehicleId: string | null): SQL | undefined {
  return and(
    isNotDeleted(serviceRecords),
    vehicleId === null ? undefined : eq(serviceRecords.vehicleId, vehicleId),
  );
}

function matchRange({ startDate, endDate }: DateRange): SQL {
  return between(serviceRecords.date, startDate, endDate);
}

/** Returns the oldest record first. A null `vehicleId` selects every vehicle. */
export function listServiceRecordsInRange(
  database: Database,
  vehicleId: string | null,
  range: DateRange,
): ServiceRecord[] {
  return database
    .select(serviceRecordColumns)
    .from(serviceRecords)
    .where(and(matchVehicle(vehicleId), matchRange(range)))
    .orderBy(asc(serviceRecords.date), asc(serviceRecords.id))
    .all();
}

/** Returns the newest record first. A null `vehicleId` selects every vehicle. */
export function listServiceRecordPage(
  database: Database,
  vehicleId: string | null,
  cursor: ServiceRecordCursor | null,
): ServiceRecord[] {
  const isBeforeCursor = cursor
    ? sql`(${serviceRecords.date}, ${serviceRecords.id}) < (${cursor.date}, ${cursor.id})`
    : undefined;
  return database
    .select(serviceRecordColumns)
    .from(serviceRecords)
    .where(and(matchVehicle(vehicleId), isBeforeCursor))
    .orderBy(desc(serviceRecords.date), desc(serviceRecords.id))
    .limit(SERVICE_RECORD_PAGE_SIZE)
    .all();
}

/** A null `vehicleId` selects every vehicle. */
export function getServiceTotals(database: Database, vehicleId: string | null): ServiceTotals {
  const [totals = { recordCount: 0, totalCost: 0 }] = database
    .select({ recordCount: count(), totalCost })
    .from(serviceRecords)
    .where(matchVehicle(vehicleId))
    .all();
  return totals;
}

/** Returns the cost by vehicle id. A vehicle without a record in `range` is absent. */
export function sumServiceCostsByVehicle(
  database: Database,
  range: DateRange,
): Map<string, number> {
  const rows = database
    .select({ vehicleId: serviceRecords.vehicleId, totalCost })
    .from(serviceRecords)
    .where(and(isNotDeleted(serviceRecords), matchRange(range)))
    .groupBy(serviceRecords.vehicleId)
    .all();
  return new Map(rows.map((row) => [row.vehicleId, row.totalCost]));
}

const getServiceReadingsQuery = definePreparedQuery((database) => {
  const vehicles = sql`json_each(${sql.placeholder('vehicleIds')}) as vehicle`;
  const readings = sql.raw(
    'service_records where deleted = 0 and odometer is not null and vehicle_id = vehicle.value',
  );
  const rowIds = sql`
    select service_records.rowid from ${vehicles} cross join ${readings}
      and date >= ${sql.placeholder('startDate')}
    union all
    select (select rowid from ${readings} order by odometer desc limit 1) from ${vehicles}`;

  return database
    .select({
      vehicleId: serviceRecords.vehicleId,
      date: serviceRecords.date,
      odometerKm: sql<number>`${serviceRecords.odometer}`,
    })
    .from(serviceRecords)
    .where(sql`rowid in (${rowIds})`)
    .prepare();
});

/** Returns the readings from `startDate` on, and each vehicle's highest reading of any date. */
export function listServiceReadings(
  database: Database,
  vehicleIds: readonly string[],
  startDate: IsoDate,
): (OdometerReading & { vehicleId: string })[] {
  return getServiceReadingsQuery(database).all({
    vehicleIds: JSON.stringify(vehicleIds),
    startDate,
  });
}
