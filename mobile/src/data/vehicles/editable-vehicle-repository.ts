import type { Vehicle } from '@tankwatt/contract';
import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { DatedReading, OdometerChain } from '../../domain/entries/odometer-order';
import type { Database } from '../../platform/database';
import { hasVehicleEntries } from '../entries/entry-existence-repository';
import { findRecord } from '../records/record-store';
import { isNotDeleted } from '../records/record-tables';
import { entries } from '../schema/entries';

/** A vehicle with the facts about its entries that limit an edit. */
export interface EditableVehicle {
  vehicle: Vehicle;
  hasEntries: boolean;
  firstReadings: Record<OdometerChain, DatedReading | null>;
}

function findFirstReading(
  database: Database,
  vehicleId: string,
  chain: OdometerChain,
): DatedReading | null {
  const [reading = null] = database
    .select({ readingKm: sql<number>`${entries[chain]}`, date: entries.localDate })
    .from(entries)
    .where(and(isNotDeleted(entries), isNotNull(entries[chain]), eq(entries.vehicleId, vehicleId)))
    .orderBy(entries.instantMs, entries[chain])
    .limit(1)
    .all();
  return reading;
}

export function findEditableVehicle(database: Database, id: string): EditableVehicle | null {
  const vehicle = findRecord(database, 'vehicle', id);
  if (vehicle === null || vehicle.deleted) return null;
  return {
    vehicle,
    hasEntries: hasVehicleEntries(database, id),
    firstReadings: {
      odometer: findFirstReading(database, id, 'odometer'),
      evOdometer: findFirstReading(database, id, 'evOdometer'),
    },
  };
}
