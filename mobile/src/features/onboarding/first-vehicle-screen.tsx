import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardChangesGuard } from '../../components/forms/discard-changes-guard';
import { useFormSubmit } from '../../components/forms/use-form-submit';
import { FormScreen } from '../../components/ui/form-screen';
import { returnToDashboard } from '../../components/ui/navigation';
import { Text } from '../../components/ui/text';
import { TextButton } from '../../components/ui/text-button';
import { useShowSaveError } from '../../components/ui/use-show-save-error';
import { AddVehicleButton } from '../../components/vehicles/add-vehicle-button';
import { useVehicleForm } from '../../components/vehicles/use-vehicle-form';
import { VehicleFields } from '../../components/vehicles/vehicle-fields';
import { useCompleteOnboardingMutation } from '../../data/settings/settings-hooks';
import { useCreateVehicleMutation } from '../../data/vehicles/vehicles-hooks';

export function FirstVehicleScreen(): ReactElement {
  const { t } = useTranslation();
  const { form } = useVehicleForm();
  const { mutateAsync: createVehicle } = useCreateVehicleMutation();
  const completeOnboardingMutation = useCompleteOnboardingMutation();
  const showSaveError = useShowSaveError();

  const { submit, isSubmitting } = useFormSubmit(form, async (vehicle) => {
    // Completion is idempotent, so it runs first: a retry cannot create the vehicle twice.
    await completeOnboardingMutation.mutateAsync();
    await createVehicle(vehicle);
    returnToDashboard();
  });

  function skipVehicle(): void {
    form.reset();
    completeOnboardingMutation.mutate(undefined, {
      onSuccess: returnToDashboard,
      onError: showSaveError,
    });
  }

  return (
    <FormScreen
      backIcon="back"
      actions={<TextButton label={t('onboarding.skip')} onPress={skipVehicle} />}
      footer={<AddVehicleButton form={form} isBusy={isSubmitting} onPress={submit} />}
    >
      <Text role="heading" variant="headline">
        {t('onboarding.vehicleTitle')}
      </Text>
      <VehicleFields form={form} />
      <DiscardChangesGuard control={form.control} />
    </FormScreen>
  );
}
