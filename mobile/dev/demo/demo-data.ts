import type { Settings } from '@tankwatt/contract';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';

import { updateDeviceState } from '../../src/data/device-state/device-state-repository';
import { storeRecords } from '../../src/data/records/record-store';
import type { Database } from '../../src/platform/database';
import { seedSettings } from '../seed-settings';
import { simulateEntries } from './demo-entries';
import { buildDemoReminders, buildDemoServiceRecords } from './demo-maintenance';
import { DEMO_FUEL_TYPES, DEMO_PROFILES, DEMO_VEHICLE_IDS } from './demo-vehicles';

const DEMO_MONTH_COUNT = 14;

const DEMO_SETTINGS = {
  currency: 'EUR',
  distanceUnit: 'km',
  volumeUnit: 'L',
  consumptionUnit: 'lPer100Km',
} satisfies Partial<Settings>;

/** Fills an initialized database. The records depend only on `now`. */
export function seedDemoData(database: Database, now: Date): void {
  const startDate = startOfMonth(subMonths(now, DEMO_MONTH_COUNT - 1));
  const vehicles = DEMO_PROFILES.map((profile) => profile.vehicle);
  const entries = DEMO_PROFILES.flatMap((profile) => simulateEntries(profile, startDate, now));

  database.transaction((transaction) => {
    const options = { dirty: true };
    storeRecords(transaction, 'fuelType', DEMO_FUEL_TYPES, options);
    storeRecords(transaction, 'vehicle', vehicles, options);
    storeRecords(transaction, 'entry', entries, options);
    storeRecords(transaction, 'serviceRecord', buildDemoServiceRecords(entries, now), options);
    storeRecords(transaction, 'reminder', buildDemoReminders(entries, now), options);
    seedSettings(transaction, DEMO_SETTINGS);
    updateDeviceState(transaction, { isOnboarded: true, selectedVehicleId: DEMO_VEHICLE_IDS.reev });
  });
}
