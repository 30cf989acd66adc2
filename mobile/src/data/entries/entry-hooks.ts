import type { Entry, FuelType } from '@tankwatt/contract';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { AdjacentReadings, OdometerChain } from '../../domain/entries/odometer-order';
import type { Consumption } from '../../domain/figures/consumption';
import { useDataContext } from '../data-provider';
import { listFuelTypesByLastUse } from '../fuel-types/fuel-types-repository';
import { useLocalMutation } from '../local-mutation';
import { useLocalQuery } from '../local-query';
import { getVehicleSelection, type VehicleSelection } from '../vehicles/vehicles-repository';
import {
  findEntry,
  findLastUnitPrice,
  saveEntry,
  setEntryDeleted,
  type EntrySubmission,
} from './entry-repository';
import { getAdjacentReadings, type EntryPosition } from './odometer-order-repository';

export interface EntryFormData extends VehicleSelection {
  /** Null for a new entry and for an unknown id. */
  entry: Entry | null;
  fuelTypes: FuelType[];
}

export function useEntryFormQuery(entryId: string | null): UseQueryResult<EntryFormData> {
  return useLocalQuery(['entries', 'form', entryId], (database) => ({
    ...getVehicleSelection(database),
    entry: entryId === null ? null : findEntry(database, entryId),
    fuelTypes: listFuelTypesByLastUse(database),
  }));
}

export function useLastUnitPriceQuery(fuelTypeId: string): UseQueryResult<number | null> {
  return useLocalQuery(['entries', 'lastUnitPrice', fuelTypeId], (database) =>
    findLastUnitPrice(database, fuelTypeId),
  );
}

export function useAdjacentReadingsQuery(
  chain: OdometerChain,
  position: EntryPosition,
): UseQueryResult<AdjacentReadings> {
  return useLocalQuery(['entries', 'adjacentReadings', chain, position], (database) =>
    getAdjacentReadings(database, chain, position),
  );
}

/** For validation, which needs the readings as they are at the moment of saving. */
export function useAdjacentReadingsReader(): (
  chain: OdometerChain,
  position: EntryPosition,
) => AdjacentReadings {
  const { database } = useDataContext();
  return (chain, position) => getAdjacentReadings(database, chain, position);
}

export function useSaveEntryMutation(): UseMutationResult<
  Consumption | null,
  Error,
  EntrySubmission
> {
  return useLocalMutation(saveEntry);
}

export function useSetEntryDeletedMutation(): UseMutationResult<
  void,
  Error,
  Pick<Entry, 'id' | 'deleted'>
> {
  return useLocalMutation((context, { id, deleted }) => setEntryDeleted(context, id, deleted));
}
