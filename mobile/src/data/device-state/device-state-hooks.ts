import type { UseMutationResult } from '@tanstack/react-query';

import { useLocalMutation } from '../local-mutation';
import { useLocalValue } from '../local-query';
import { getDeviceState, updateDeviceState, type DeviceState } from './device-state-repository';
import { eraseDatabase } from './erase-database';

export function useDeviceState(): DeviceState {
  return useLocalValue(['deviceState'], getDeviceState);
}

export function useUpdateDeviceStateMutation(): UseMutationResult<
  void,
  Error,
  Partial<DeviceState>
> {
  return useLocalMutation(({ database }, changes) => updateDeviceState(database, changes));
}

export function useEraseDatabaseMutation(): UseMutationResult<void, Error, void> {
  return useLocalMutation(({ database }) => eraseDatabase(database));
}
