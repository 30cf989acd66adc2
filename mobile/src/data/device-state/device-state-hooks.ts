import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { useLocalMutation } from '../local-mutation';
import { useLocalQuery, useLocalValue } from '../local-query';
import { getDeviceState, updateDeviceState, type DeviceState } from './device-state-repository';
import { eraseDatabase } from './erase-database';

export function useDeviceStateQuery(): UseQueryResult<DeviceState> {
  return useLocalQuery(['deviceState'], getDeviceState);
}

export function useIsOnboarded(): boolean {
  return useLocalValue(['deviceState'], getDeviceState).isOnboarded;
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
