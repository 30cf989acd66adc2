import type { FuelType } from '@tankwatt/contract';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { hasFuelTypeEntries } from '../entries/entry-existence-repository';
import { useLocalMutation } from '../local-mutation';
import { useLocalQuery } from '../local-query';
import { createRecord, updateRecord } from '../records/write-record';
import { listFuelTypes } from './fuel-types-repository';

export type FuelTypeFields = Pick<FuelType, 'name' | 'energy' | 'defaultUnitPrice'>;

interface FuelTypeUpdate {
  id: string;
  changes: Partial<FuelTypeFields & Pick<FuelType, 'deleted'>>;
}

/** Includes deleted types. */
export function useFuelTypesQuery(): UseQueryResult<FuelType[]> {
  return useLocalQuery(['fuelTypes', 'list'], listFuelTypes);
}

/** `fuelTypeId` is undefined for a new type. */
export function useFuelTypeEditorQuery(
  fuelTypeId: string | undefined,
): UseQueryResult<{ fuelTypes: FuelType[]; hasEntries: boolean }> {
  return useLocalQuery(['fuelTypes', 'editor', fuelTypeId], (database) => ({
    fuelTypes: listFuelTypes(database),
    hasEntries: fuelTypeId !== undefined && hasFuelTypeEntries(database, fuelTypeId),
  }));
}

export function useCreateFuelTypeMutation(): UseMutationResult<string, Error, FuelTypeFields> {
  return useLocalMutation((context, fields) =>
    createRecord(context, 'fuelType', { ...fields, builtIn: false }),
  );
}

export function useUpdateFuelTypeMutation(): UseMutationResult<void, Error, FuelTypeUpdate> {
  return useLocalMutation((context, { id, changes }) =>
    updateRecord(context, 'fuelType', id, changes),
  );
}
