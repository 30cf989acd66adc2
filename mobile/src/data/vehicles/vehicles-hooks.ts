import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { updateDeviceState } from '../device-state/device-state-repository';
import { useLocalMutation } from '../local-mutation';
import { useLocalQuery } from '../local-query';
import { updateRecord, type RecordFields } from '../records/write-record';
import { findEditableVehicle, type EditableVehicle } from './editable-vehicle-repository';
import { listVehicleOverviews, type VehicleOverview } from './vehicle-overview-repository';
import {
  createVehicle,
  getVehicleSelection,
  listVehicles,
  type ListedVehicle,
  type NewVehicle,
  type VehicleSelection,
} from './vehicles-repository';

interface VehicleUpdate {
  id: string;
  changes: Partial<RecordFields<'vehicle'>>;
}

/** Includes archived vehicles. */
export function useVehiclesQuery(): UseQueryResult<ListedVehicle[]> {
  return useLocalQuery(['vehicles', 'list'], listVehicles);
}

export function useVehicleSelectionQuery(): UseQueryResult<VehicleSelection> {
  return useLocalQuery(['vehicles', 'selection'], getVehicleSelection);
}

export function useVehicleOverviewsQuery(): UseQueryResult<VehicleOverview[]> {
  return useLocalQuery(['vehicles', 'overviews'], listVehicleOverviews);
}

export function useEditableVehicleQuery(id: string): UseQueryResult<EditableVehicle | null> {
  return useLocalQuery(['vehicles', 'editable', id], (database) =>
    findEditableVehicle(database, id),
  );
}

export function useSelectVehicleMutation(): UseMutationResult<void, Error, string> {
  return useLocalMutation(({ database }, selectedVehicleId) =>
    updateDeviceState(database, { selectedVehicleId }),
  );
}

export function useCreateVehicleMutation(): UseMutationResult<string, Error, NewVehicle> {
  return useLocalMutation(createVehicle);
}

export function useUpdateVehicleMutation(): UseMutationResult<void, Error, VehicleUpdate> {
  return useLocalMutation((context, { id, changes }) =>
    updateRecord(context, 'vehicle', id, changes),
  );
}
