import type { FuelType } from '@tankwatt/contract';

import type { DataContext } from '../../../data/data-context';
import type { ImportChanges, VehicleSetup } from '../../../data/import/import-repository';
import { visitItems, type ChunkedWork } from '../../../domain/chunked-work';
import type { DefaultNames } from './default-names';
import { createFuelTypeResolver } from './fuel-type-resolver';
import type { Assignment } from './select-new-records';
import { deriveVehicleSetup } from './vehicle-setup';

function isSameSetup(first: VehicleSetup, second: VehicleSetup): boolean {
  return (
    first.kind === second.kind &&
    first.startOdometer === second.startOdometer &&
    first.startEvOdometer === second.startEvOdometer
  );
}

function listVehicleUpdates(assignments: readonly Assignment[]): ImportChanges['vehicleUpdates'] {
  return assignments.flatMap(({ target, ...imported }) => {
    if (target === null) return [];
    const { id, kind, startOdometer, startEvOdometer } = target.vehicle;
    const previousSetup = { kind, startOdometer, startEvOdometer };
    const setup = deriveVehicleSetup(imported, target);
    return isSameSetup(previousSetup, setup) ? [] : { id, previousSetup, setup };
  });
}

function findLatestEntry({ entries }: Assignment): Assignment['entries'][number] | null {
  if (entries.length === 0) return null;
  return entries.reduce((latest, entry) => (entry.dateTime > latest.dateTime ? entry : latest));
}

/** Gives the assigned records their ids, and adds the vehicles and fuel types that they need. */
export function* buildChanges(
  { clock, generateId }: Pick<DataContext, 'clock' | 'generateId'>,
  assignments: readonly Assignment[],
  storedFuelTypes: readonly FuelType[],
  defaultNames: DefaultNames,
): ChunkedWork<ImportChanges> {
  const fuelTypes = createFuelTypeResolver(storedFuelTypes, defaultNames, generateId);
  const newRecords: ImportChanges['newRecords'] = {
    fuelType: fuelTypes.newFuelTypes,
    vehicle: [],
    entry: [],
    serviceRecord: [],
  };

  const vehicles = assignments.map((assignment) => ({
    ...assignment,
    vehicleId: assignment.target?.vehicle.id ?? generateId(),
  }));
  const items = vehicles.flatMap(({ entries, serviceRecords, vehicleId, target }) => {
    const defaultFuelTypeId = target?.vehicle.defaultFuelTypeId ?? null;
    return [...entries, ...serviceRecords].map((record) => ({
      record,
      vehicleId,
      defaultFuelTypeId,
    }));
  });

  yield* visitItems(items, ({ record, vehicleId, defaultFuelTypeId }) => {
    const { odometer, note } = record;
    const sharedFields = { id: generateId(), vehicleId, odometer, note, deleted: false };
    if ('kind' in record) {
      newRecords.entry.push({
        ...sharedFields,
        kind: record.kind,
        dateTime: record.dateTime,
        evOdometer: record.evOdometer,
        fuelTypeId: fuelTypes.resolveId(record, defaultFuelTypeId),
        quantity: record.quantity,
        unitPrice: record.unitPrice,
        totalCost: record.totalCost,
        full: record.full,
        missedPrevious: record.missedPrevious,
      });
    } else {
      const { date, title, cost } = record;
      newRecords.serviceRecord.push({ ...sharedFields, date, title, cost, reminderId: null });
    }
  });

  for (const vehicle of vehicles.filter(({ target }) => target === null)) {
    const latestEntry = findLatestEntry(vehicle);
    newRecords.vehicle.push({
      ...deriveVehicleSetup(vehicle, null),
      id: vehicle.vehicleId,
      name: vehicle.name || defaultNames.vehicle,
      defaultFuelTypeId: latestEntry && fuelTypes.resolveId(latestEntry, null),
      archived: false,
      createdAt: clock.now().toISOString(),
      deleted: false,
    });
  }

  return { newRecords, vehicleUpdates: listVehicleUpdates(assignments) };
}
