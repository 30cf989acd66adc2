import type { ReactElement } from 'react';

import { VehicleSelector } from '../../components/vehicles/vehicle-selector';
import type { ListedVehicle } from '../../data/vehicles/vehicles-repository';
import { selectVehicle } from '../../domain/entries/entry-selection';
import { useEntryField, useEntryForm, useEntrySelector } from './entry-form-context';

/** Lists the active vehicles, and an archived one only if the entry belongs to it. */
export function EntryVehicleSelector({ vehicles }: { vehicles: ListedVehicle[] }): ReactElement {
  const {
    form,
    inputContext: { savedEntry },
  } = useEntryForm();
  const { field } = useEntryField('vehicleId');
  const selectedVehicle = useEntrySelector(selectVehicle);

  function changeVehicle(vehicleId: string): void {
    if (savedEntry === null && vehicleId !== selectedVehicle.id) {
      form.setValue('kind', null);
      form.setValue('fuelTypeId', null);
    }
    form.setValue('loweredChains', []);
    field.onChange(vehicleId);
  }

  return (
    <VehicleSelector
      vehicles={vehicles.filter(
        ({ id, archived }) =>
          !archived || id === selectedVehicle.id || id === savedEntry?.vehicleId,
      )}
      selectedVehicleId={selectedVehicle.id}
      onSelect={changeVehicle}
    />
  );
}
