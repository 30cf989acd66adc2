import type { Vehicle } from '@tankwatt/contract';

import { runInTransaction, type DataContext } from '../data-context';
import { updateDeviceState } from '../device-state/device-state-repository';
import { hasVehicleEntries } from '../entries/entry-existence-repository';
import { getRecordColumns, hasIdIn, RECORD_TABLES } from '../records/record-tables';
import { updateRecord, writeRecords, type RecordEdit } from '../records/write-record';
import { listOpenRemindersByVehicle } from '../reminders/reminders-repository';
import { getServiceTotals } from '../service-records/service-records-repository';

const IMPORTED_TYPES = ['fuelType', 'vehicle', 'entry', 'serviceRecord'] as const;
type ImportedType = (typeof IMPORTED_TYPES)[number];

/** The fields of a vehicle that follow from its entries. */
export type VehicleSetup = Pick<Vehicle, 'kind' | 'startOdometer' | 'startEvOdometer'>;

export interface ImportChanges {
  newRecords: { [Type in ImportedType]: RecordEdit<Type>[] };
  vehicleUpdates: { id: string; previousSetup: VehicleSetup; setup: VehicleSetup }[];
}

/** Writes all of `changes` or none, and selects the first vehicle that receives entries. */
export function applyImport(dataContext: DataContext, changes: ImportChanges): void {
  runInTransaction(dataContext, (context) => {
    for (const type of IMPORTED_TYPES) writeRecords(context, type, changes.newRecords[type]);
    for (const { id, setup } of changes.vehicleUpdates) updateRecord(context, 'vehicle', id, setup);

    const [firstEntry] = changes.newRecords.entry;
    if (firstEntry)
      updateDeviceState(context.database, { selectedVehicleId: firstEntry.vehicleId });
  });
}

/** Reads the records again, because a tombstone must be stamped later than the stored record. */
function deleteRecords(
  context: DataContext,
  type: ImportedType,
  records: readonly { id: string }[],
): void {
  const ids = records.map(({ id }) => id);
  const tombstones = context.database
    .select(getRecordColumns(type))
    .from(RECORD_TABLES[type])
    .where(hasIdIn(RECORD_TABLES[type], ids))
    .all()
    .map((record) => ({ ...record, deleted: true }));
  writeRecords(context, type, tombstones);
}

function isVehicleInUse({ database }: DataContext, vehicleId: string): boolean {
  return (
    hasVehicleEntries(database, vehicleId) ||
    getServiceTotals(database, vehicleId).recordCount > 0 ||
    listOpenRemindersByVehicle(database, vehicleId).length > 0
  );
}

/** Reverses `applyImport` with tombstones, because the records may have been synchronized. */
export function undoImport(dataContext: DataContext, changes: ImportChanges): void {
  runInTransaction(dataContext, (context) => {
    for (const type of ['entry', 'serviceRecord', 'fuelType'] as const) {
      deleteRecords(context, type, changes.newRecords[type]);
    }
    // Another device may have added records to a new vehicle since the import.
    const unusedVehicles = changes.newRecords.vehicle.filter(
      ({ id }) => !isVehicleInUse(context, id),
    );
    deleteRecords(context, 'vehicle', unusedVehicles);

    for (const { id, previousSetup } of changes.vehicleUpdates) {
      updateRecord(context, 'vehicle', id, previousSetup);
    }
  });
}
