import type { Settings } from '@tankwatt/contract';

import { buildVehicle } from './builders';
import { createFakeNotifier } from './fake-notifier';
import { createTestLocalization } from './localization';
import { createTestDataContext, type SeedRecords } from './test-database';

/** Returns a context for both `reconcileNotifications` and the record writes. */
export async function createReconcileContext(seed: SeedRecords, settings: Partial<Settings> = {}) {
  return {
    ...(await createTestDataContext({ vehicles: [buildVehicle()], ...seed })),
    ...createTestLocalization(settings),
    notifier: createFakeNotifier(),
  };
}
