import type { Reminder, Vehicle } from '@tankwatt/contract';
import { and, eq, isNull, or, sql } from 'drizzle-orm';

import type { IsoDate } from '../../domain/dates';
import {
  compareReminderStatuses,
  getReminderStatus,
  type ReminderStatus,
} from '../../domain/reminders/status';
import { getPaceRange, getVehicleProgress } from '../../domain/reminders/vehicle-progress';
import type { Database } from '../../platform/database';
import { definePreparedQuery } from '../records/prepared-query';
import { getRecordColumns, isNotDeleted } from '../records/record-tables';
import { reminders } from '../schema/reminders';
import { vehicles } from '../schema/vehicles';
import { attachReadings } from './vehicle-readings';

interface VehicleReminders {
  vehicle: Vehicle;
  openReminders: Reminder[];
}

const getOpenRemindersQuery = definePreparedQuery((database) =>
  database
    .select({ reminder: getRecordColumns('reminder'), vehicle: getRecordColumns('vehicle') })
    .from(reminders)
    .innerJoin(vehicles, eq(vehicles.id, reminders.vehicleId))
    .where(
      and(
        isNotDeleted(reminders),
        eq(reminders.state, 'scheduled'),
        or(
          isNull(sql.placeholder('vehicleId')),
          eq(reminders.vehicleId, sql.placeholder('vehicleId')),
        ),
        isNotDeleted(vehicles),
        eq(vehicles.archived, false),
      ),
    )
    .orderBy(reminders.title, reminders.id)
    .prepare(),
);

/** Omits archived vehicles. A null `vehicleId` selects every other vehicle. */
export function listOpenRemindersByVehicle(
  database: Database,
  vehicleId: string | null,
): VehicleReminders[] {
  const rows = getOpenRemindersQuery(database).all({ vehicleId });
  const groupsByVehicleId = new Map<string, VehicleReminders>();
  for (const { reminder, vehicle } of rows) {
    const group = groupsByVehicleId.get(vehicle.id) ?? { vehicle, openReminders: [] };
    group.openReminders.push(reminder);
    groupsByVehicleId.set(vehicle.id, group);
  }
  return [...groupsByVehicleId.values()];
}

/** Returns the open reminders, most urgent first. A null `vehicleId` selects every vehicle. */
export function listReminderStatuses(
  database: Database,
  vehicleId: string | null,
  today: IsoDate,
): ReminderStatus[] {
  const groups = listOpenRemindersByVehicle(database, vehicleId);
  return attachReadings(database, groups, getPaceRange(today).startDate)
    .flatMap((group) => {
      const progress = getVehicleProgress(group, today);
      return group.openReminders.map((reminder) =>
        getReminderStatus({ reminder, vehicleName: group.vehicle.name }, progress, today),
      );
    })
    .sort(compareReminderStatuses);
}

/** Counts the reminders that are inside their notice or overdue. */
export function countDueReminders(database: Database, today: IsoDate): number {
  const statuses = listReminderStatuses(database, null, today);
  return statuses.filter((status) => status.urgency !== 'upcoming').length;
}
