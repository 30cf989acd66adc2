import type { Settings } from '@tankwatt/contract';

import { buildVehicle } from './builders';
import { createFakeNotifier } from './fakes/fake-notifier';
import { createTestLocalization } from './localization';
import { createTestDataContext, type SeedRecords } from './test-database';

/** Returns a context for both `reconcileNotifications` and the record writes. */
export async function createReconcileContext(seed: SeedRecords, settings: Partial<Settings> = {}) {
  const dataContext = await createTestDataContext({ vehicles: [buildVehicle()], ...seed });
  const notifier = createFakeNotifier();
  return {
    ...dataContext,
    ...createTestLocalization(settings),
    notifier,
    /** Lets time pass with the app closed: the system delivers the notifications that are due. */
    advanceTimeTo: (time: string) => {
      dataContext.clock.setTime(time);
      notifier.deliverPending(dataContext.clock.now());
    },
  };
}
