import type { FuelType } from '@tankwatt/contract';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../components/ui/toast-provider';
import { useUpdateFuelTypeMutation } from '../../data/fuel-types/fuel-types-hooks';

/** Returns a function that deletes a fuel type at once and offers Undo. */
export function useDeleteFuelType(): (fuelType: FuelType) => Promise<void> {
  const { t } = useTranslation();
  const { mutateAsync: updateFuelType } = useUpdateFuelTypeMutation();
  const showToast = useShowToast();

  return async ({ id, name }) => {
    await updateFuelType({ id, changes: { deleted: true } });
    showToast({
      message: t('fuelTypes.deleted', { name }),
      onUndo: () => updateFuelType({ id, changes: { deleted: false } }),
    });
  };
}
