import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/button';
import { Chip } from '../../components/ui/chip';
import { OptionRow } from '../../components/ui/option-row';
import { RowGroup } from '../../components/ui/row-group';
import { Sheet } from '../../components/ui/sheet';
import { createVehicleOption } from '../../components/vehicles/vehicle-option';
import type { ListedVehicle } from '../../data/vehicles/vehicles-repository';

interface VehicleMultiSelectorProps {
  vehicles: readonly ListedVehicle[];
  selectedVehicles: readonly ListedVehicle[];
  /** Receives at least one id. */
  onChange: (vehicleIds: string[]) => void;
}

export function VehicleMultiSelector({
  vehicles,
  selectedVehicles,
  onChange,
}: VehicleMultiSelectorProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedIds = selectedVehicles.map((vehicle) => vehicle.id);
  const onlyVehicle = selectedVehicles.length === 1 ? selectedVehicles[0] : undefined;
  const label = onlyVehicle?.name ?? t('common.vehicleCount', { count: selectedVehicles.length });

  function toggleVehicle(vehicleId: string): void {
    if (!selectedIds.includes(vehicleId)) onChange([...selectedIds, vehicleId]);
    else if (selectedIds.length > 1) onChange(selectedIds.filter((id) => id !== vehicleId));
  }

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${t('common.vehicles')}, ${label}`}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('common.vehicles')} onClose={() => setIsOpen(false)}>
        <RowGroup dividerInset="tile">
          {vehicles.map((vehicle) => (
            <OptionRow
              key={vehicle.id}
              {...createVehicleOption(vehicle, t)}
              role="checkbox"
              isSelected={selectedIds.includes(vehicle.id)}
              onPress={() => toggleVehicle(vehicle.id)}
            />
          ))}
        </RowGroup>
        <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
