import type { Vehicle } from '@tankwatt/contract';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../components/ui/toast-provider';
import { useUpdateVehicleMutation } from '../../data/vehicles/vehicles-hooks';

/** Returns a function that archives or restores a vehicle at once and offers Undo. */
export function useSetVehicleArchived(): (vehicle: Vehicle, archived: boolean) => Promise<void> {
  const { t } = useTranslation();
  const { mutateAsync: updateVehicle } = useUpdateVehicleMutation();
  const showToast = useShowToast();

  return async ({ id, name }, archived) => {
    await updateVehicle({ id, changes: { archived } });
    showToast({
      message: archived ? t('vehicles.archived', { name }) : t('vehicles.restored', { name }),
      onUndo: () => updateVehicle({ id, changes: { archived: !archived } }),
    });
  };
}
