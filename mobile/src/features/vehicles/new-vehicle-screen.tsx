import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardChangesGuard } from '../../components/forms/discard-changes-guard';
import { useFormSubmit } from '../../components/forms/use-form-submit';
import { FormScreen } from '../../components/ui/form-screen';
import { navigateBack } from '../../components/ui/navigation';
import { AddVehicleButton } from '../../components/vehicles/add-vehicle-button';
import { useVehicleForm } from '../../components/vehicles/use-vehicle-form';
import { VehicleFields } from '../../components/vehicles/vehicle-fields';
import { useCreateVehicleMutation } from '../../data/vehicles/vehicles-hooks';

export function NewVehicleScreen(): ReactElement {
  const { t } = useTranslation();
  const { form } = useVehicleForm();
  const { mutateAsync: createVehicle } = useCreateVehicleMutation();
  const { submit, isSubmitting } = useFormSubmit(form, async (vehicle) => {
    await createVehicle(vehicle);
    navigateBack();
  });

  return (
    <FormScreen
      title={t('common.newVehicle')}
      footer={<AddVehicleButton form={form} isBusy={isSubmitting} onPress={submit} />}
    >
      <VehicleFields form={form} />
      <DiscardChangesGuard control={form.control} />
    </FormScreen>
  );
}
