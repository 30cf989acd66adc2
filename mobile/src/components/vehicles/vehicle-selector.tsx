import { router } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListedVehicle } from '../../data/vehicles/vehicles-repository';
import { Chip } from '../ui/chip';
import { IconTile } from '../ui/icon-tile';
import { SelectSheet, type SelectOption } from '../ui/select-sheet';
import { TextButton } from '../ui/text-button';
import { useIsCompactScreen } from '../ui/use-is-compact-screen';
import { createVehicleOption } from './vehicle-option';

interface VehicleSelectorProps {
  vehicles: readonly ListedVehicle[];
  /** Null means all vehicles. */
  selectedVehicleId: string | null;
  onSelect: (vehicleId: string) => void;
  /** Adds the option "All vehicles" when there are several. */
  onSelectAll?: () => void;
  hasIcon?: boolean;
  canAddVehicle?: boolean;
}

/** The header chip that names a screen's vehicle and opens the list of the others. */
export function VehicleSelector({
  vehicles,
  selectedVehicleId,
  onSelect,
  onSelectAll,
  hasIcon = false,
  canAddVehicle = false,
}: VehicleSelectorProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const [isOpen, setIsOpen] = useState(false);
  const hasSeveralVehicles = vehicles.length > 1;
  const selectedVehicle = hasSeveralVehicles
    ? vehicles.find((vehicle) => vehicle.id === selectedVehicleId)
    : vehicles[0];
  const label = selectedVehicle?.name ?? t('common.allVehicles');
  const vehicleOptions = vehicles.map((vehicle) => createVehicleOption(vehicle, t));
  const allVehiclesOption: SelectOption<null> = {
    value: null,
    label: t('common.allVehicles'),
    leading: <IconTile icon={CarFront} colorRole="neutral" />,
  };

  function openVehicleForm(): void {
    setIsOpen(false);
    router.navigate('/vehicles/new');
  }

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${t('common.vehicle')}, ${label}`}
        icon={hasIcon && !isCompact ? CarFront : undefined}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet<string | null>
        isOpen={isOpen}
        title={t('common.vehicle')}
        options={
          onSelectAll && hasSeveralVehicles
            ? [allVehiclesOption, ...vehicleOptions]
            : vehicleOptions
        }
        value={selectedVehicle?.id ?? null}
        onSelect={(vehicleId) => (vehicleId === null ? onSelectAll?.() : onSelect(vehicleId))}
        onClose={() => setIsOpen(false)}
        footer={
          canAddVehicle && <TextButton label={t('common.addVehicle')} onPress={openVehicleForm} />
        }
      />
    </>
  );
}
