import type { Settings } from '@tankwatt/contract';

import { getReport, type Report, type ReportScope } from '../src/data/reports/reports-repository';
import { BUILT_IN_FUEL_TYPE_IDS } from '../src/domain/built-in-fuel-types';
import type { ReportContext } from '../src/features/export/writers/report-context';
import { buildEntry, buildVehicle } from './builders';
import { createTestLocalization } from './localization';
import { createTestDataContext, type SeedRecords } from './test-database';

const { diesel, e20 } = BUILT_IN_FUEL_TYPE_IDS;

export const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };

/** Diesel totals 95, E20 totals 30, and `buildVehicle()` travels 1,000 km. */
export const MARCH_ENTRIES = [
  buildEntry({ dateTime: '2027-03-01T08:00:00+01:00', fuelTypeId: diesel }),
  buildEntry({
    dateTime: '2027-03-12T17:30:00+01:00',
    fuelTypeId: diesel,
    odometer: 10_750,
    quantity: 36,
    totalCost: 45,
  }),
  buildEntry({
    dateTime: '2027-03-20T12:15:00+01:00',
    fuelTypeId: e20,
    odometer: 11_000,
    quantity: 24,
    totalCost: 30,
  }),
];

/** Notes that a writer could mistake for a formula, markup or a delimiter. */
export const SPECIAL_NOTES = [
  '=1+1',
  '<b>bold</b> & co',
  'the "big" one, again',
  'two\nlines',
  'เติมน้ำมันเต็มถัง',
  '⛽🚗',
];

export function createReportContext(
  settings: Partial<Settings> = {},
  regionCode = 'GB',
): ReportContext {
  return { ...createTestLocalization(settings, regionCode), regionCode, today: '2027-04-02' };
}

/** Reports on the first vehicle of `seed`, by default for March and without service. */
export async function buildReport(
  seed: SeedRecords,
  scope: Partial<ReportScope> = {},
): Promise<Report> {
  const { database } = await createTestDataContext(seed);
  const [vehicle = buildVehicle()] = seed.vehicles ?? [];
  return getReport(database, { vehicle, range: MARCH, includesService: false, ...scope });
}
