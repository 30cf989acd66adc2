import type { TFunction } from 'i18next';

import type { ListedVehicle } from '../../data/vehicles/vehicles-repository';
import { Car } from '../illustrations/car';
import { ICON_TILE_SIZE } from '../ui/icon-tile';
import type { SelectOption } from '../ui/select-sheet';

export function createVehicleOption(vehicle: ListedVehicle, t: TFunction): SelectOption<string> {
  return {
    value: vehicle.id,
    label: vehicle.name,
    description: vehicle.archived ? t('common.archived') : t(`vehicles.kind.${vehicle.kind}`),
    leading: <Car colorIndex={vehicle.colorIndex} width={ICON_TILE_SIZE} />,
  };
}
