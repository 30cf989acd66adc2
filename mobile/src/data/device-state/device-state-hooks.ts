import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { useLocalMutation } from '../local-mutation';
import { useLocalQuery } from '../local-query';
import { getDeviceState, updateDeviceState, type DeviceState } from './device-state-repository';

export function useDeviceStateQuery(): UseQueryResult<DeviceState> {
  return useLocalQuery(['deviceState'], getDeviceState);
}

export function useUpdateDeviceStateMutation(): UseMutationResult<
  void,
  Error,
  Partial<DeviceState>
> {
  return useLocalMutation(({ database }, changes) => updateDeviceState(database, changes));
}
