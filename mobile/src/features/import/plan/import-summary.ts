import type { EntryKind } from '@tankwatt/contract';

import { getRecordedDate, type DateRange } from '../../../domain/dates';
import { sumAmounts } from '../../../domain/money';
import type { ImportedVehicle } from '../parser/import-types';
import { listReadings } from './odometer-chains';

export interface ImportSummary {
  /** Null when there are no records. */
  period: DateRange | null;
  /** What the preview counts: service records only when there are no entries. */
  subject: 'fillUps' | 'entries' | 'serviceRecords';
  count: number;
  serviceRecordCount: number;
  entryCost: number;
  serviceCost: number;
  distanceKm: number;
  quantities: Record<EntryKind, number>;
  /** The codes and symbols that the records name. */
  currencies: string[];
}

export function findPeriod(vehicles: readonly ImportedVehicle[]): DateRange | null {
  const dates = vehicles.flatMap(({ entries, serviceRecords }) => [
    ...entries.map((entry) => getRecordedDate(entry.dateTime)),
    ...serviceRecords.map((record) => record.date),
  ]);
  if (dates.length === 0) return null;
  return {
    startDate: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    endDate: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}

function calculateDistanceKm({ entries }: ImportedVehicle): number {
  const readings = listReadings(entries, 'odometer');
  return Math.max(0, (readings.at(-1)?.readingKm ?? 0) - (readings[0]?.readingKm ?? 0));
}

export function summarizeImport(vehicles: readonly ImportedVehicle[]): ImportSummary {
  const entries = vehicles.flatMap((vehicle) => vehicle.entries);
  const serviceRecords = vehicles.flatMap((vehicle) => vehicle.serviceRecords);
  const currencies = [...entries, ...serviceRecords].flatMap((record) => record.currency ?? []);
  const entrySubject = entries.every((entry) => entry.kind === 'fuel') ? 'fillUps' : 'entries';
  const quantities = { fuel: 0, charge: 0 };
  for (const entry of entries) quantities[entry.kind] += entry.quantity ?? 0;

  return {
    period: findPeriod(vehicles),
    subject: entries.length > 0 ? entrySubject : 'serviceRecords',
    count: entries.length > 0 ? entries.length : serviceRecords.length,
    serviceRecordCount: serviceRecords.length,
    entryCost: sumAmounts(entries.map((entry) => entry.totalCost)),
    serviceCost: sumAmounts(serviceRecords.map((record) => record.cost ?? 0)),
    distanceKm: vehicles.reduce((sum, vehicle) => sum + calculateDistanceKm(vehicle), 0),
    quantities,
    currencies: [...new Set(currencies)],
  };
}
