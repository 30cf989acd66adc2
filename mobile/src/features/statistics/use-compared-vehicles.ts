import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { ListedVehicle } from '../../data/vehicles/vehicles-repository';

interface ComparedVehicles {
  comparedVehicles: readonly ListedVehicle[];
  selectVehicles: (vehicleIds: string[]) => void;
}

/**
 * Returns the vehicle of the route's `vehicleId`, or else the user's choice. Without either it
 * returns the active `vehicles`, or all of them if every one is archived.
 */
export function useComparedVehicles(vehicles: readonly ListedVehicle[]): ComparedVehicles {
  const { vehicleId } = useLocalSearchParams<{ vehicleId?: string }>();
  const [chosenIds, setChosenIds] = useState<string[]>([]);

  function selectVehicles(vehicleIds: string[]): void {
    setChosenIds(vehicleIds);
    if (vehicleId !== undefined) router.setParams({ vehicleId: undefined });
  }

  const selectedIds = vehicleId === undefined ? chosenIds : [vehicleId];
  const selectedVehicles = vehicles.filter((vehicle) => selectedIds.includes(vehicle.id));
  const activeVehicles = vehicles.filter((vehicle) => !vehicle.archived);
  const comparedVehicles =
    [selectedVehicles, activeVehicles].find((list) => list.length > 0) ?? vehicles;
  return { comparedVehicles, selectVehicles };
}
