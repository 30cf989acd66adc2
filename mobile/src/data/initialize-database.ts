import { BUILT_IN_FUEL_TYPES } from '../domain/built-in-fuel-types';
import type { Database } from '../platform/database';
import { updateDeviceState } from './device-state/device-state-repository';
import { storeRecords } from './records/record-store';
import { deviceState } from './schema/device-state';

/** Seeds a migrated database that is empty, and leaves any other unchanged. */
export function initializeDatabase(database: Database): { isNew: boolean } {
  return database.transaction((transaction) => {
    const isNew = transaction.select().from(deviceState).all().length === 0;
    if (isNew) {
      storeRecords(transaction, 'fuelType', BUILT_IN_FUEL_TYPES, { dirty: false });
      updateDeviceState(transaction, { isOnboarded: false });
    }
    return { isNew };
  });
}
