import type { Database } from '../../platform/database';
import { deviceState } from '../schema/device-state';

export type DeviceState = typeof deviceState.$inferSelect;

const INITIAL_DEVICE_STATE: DeviceState = {
  id: 1,
  isOnboarded: false,
  selectedVehicleId: null,
  lastBackupAt: null,
  reloadedForDirection: null,
};

export function getDeviceState(database: Database): DeviceState {
  const [state = INITIAL_DEVICE_STATE] = database.select().from(deviceState).all();
  return state;
}

export function updateDeviceState(database: Database, changes: Partial<DeviceState>): void {
  database
    .insert(deviceState)
    .values({ ...INITIAL_DEVICE_STATE, ...changes })
    .onConflictDoUpdate({ target: deviceState.id, set: changes })
    .run();
}
