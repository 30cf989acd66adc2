import type { Settings } from '@tankwatt/contract';

import { seedDemoData } from '../dev/demo/demo-data';
import { seedSettings } from '../dev/seed-settings';
import { updateDeviceState } from '../src/data/device-state/device-state-repository';
import { buildVehicle, TEST_SETTINGS } from './builders';
import {
  createTestDataContext,
  seedRecords,
  type SeedRecords,
  type TestDataContext,
} from './test-database';

/** The state of a device before the app starts. */
export interface AppSeed extends SeedRecords {
  settings?: Partial<Settings>;
  /** An ISO timestamp; 2027-03-22T09:41:00Z by default. */
  now?: string;
  /** True by default, with metric settings and `buildVehicle()`. False gives a fresh install. */
  isOnboarded?: boolean;
  /** Starts from the three demo vehicles instead of `buildVehicle()`. */
  hasDemoData?: boolean;
  /** Runs last, for rows that are not records, such as the sync state. */
  seedDatabase?: (context: TestDataContext) => void;
}

export async function createSeededDataContext(seed: AppSeed): Promise<TestDataContext> {
  const { isOnboarded = true, hasDemoData = false } = seed;
  const context = await createTestDataContext();
  const { database, clock } = context;
  const defaultVehicles = isOnboarded && !hasDemoData ? [buildVehicle()] : [];

  if (seed.now !== undefined) clock.setTime(seed.now);
  if (hasDemoData) seedDemoData(database, clock.now());
  seedRecords(database, { ...seed, vehicles: seed.vehicles ?? defaultVehicles });
  seedSettings(database, { ...(isOnboarded ? TEST_SETTINGS : {}), ...seed.settings });
  updateDeviceState(database, { isOnboarded });
  seed.seedDatabase?.(context);
  return context;
}
