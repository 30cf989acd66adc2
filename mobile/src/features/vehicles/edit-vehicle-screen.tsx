import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardChangesGuard } from '../../components/forms/discard-changes-guard';
import { useClosingAction } from '../../components/forms/use-closing-action';
import { useFormSubmit } from '../../components/forms/use-form-submit';
import { Button } from '../../components/ui/button';
import { ErrorState } from '../../components/ui/error-state';
import { FormScreen } from '../../components/ui/form-screen';
import { MissingRecordState } from '../../components/ui/missing-record-state';
import { navigateBack } from '../../components/ui/navigation';
import { Skeleton } from '../../components/ui/skeleton';
import { TextButton } from '../../components/ui/text-button';
import { useVehicleForm } from '../../components/vehicles/use-vehicle-form';
import { VehicleFields } from '../../components/vehicles/vehicle-fields';
import type { EditableVehicle } from '../../data/vehicles/editable-vehicle-repository';
import {
  useEditableVehicleQuery,
  useUpdateVehicleMutation,
} from '../../data/vehicles/vehicles-hooks';
import { useSetVehicleArchived } from './use-set-vehicle-archived';

const SKELETON_BLOCKS = [{ height: 76 }, { height: 188 }, { height: 76 }, { height: 56 }];

export function EditVehicleScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const vehicleQuery = useEditableVehicleQuery(id);

  if (vehicleQuery.data) return <EditVehicleForm editableVehicle={vehicleQuery.data} />;
  return (
    <FormScreen title={t('vehicles.editTitle')}>
      {vehicleQuery.isPending && <Skeleton blocks={SKELETON_BLOCKS} />}
      {vehicleQuery.isError && <ErrorState onRetry={vehicleQuery.refetch} />}
      {vehicleQuery.isSuccess && <MissingRecordState />}
    </FormScreen>
  );
}

function EditVehicleForm({ editableVehicle }: { editableVehicle: EditableVehicle }): ReactElement {
  const { t } = useTranslation();
  const { vehicle, hasEntries } = editableVehicle;
  const { form, getChangedFields } = useVehicleForm(editableVehicle);
  const { mutateAsync: updateVehicle } = useUpdateVehicleMutation();
  const setVehicleArchived = useSetVehicleArchived();
  const { writeAndClose, isClosing } = useClosingAction();
  const { submit, isSubmitting } = useFormSubmit(form, async (fields) => {
    await updateVehicle({ id: vehicle.id, changes: getChangedFields(fields) });
    navigateBack();
  });

  return (
    <FormScreen
      title={t('vehicles.editTitle')}
      footer={<Button label={t('vehicles.save')} isBusy={isSubmitting} onPress={submit} />}
    >
      <VehicleFields form={form} isEditing lockedKind={hasEntries ? vehicle.kind : undefined} />
      {!vehicle.archived && (
        <TextButton
          label={t('vehicles.archive')}
          onPress={() => writeAndClose(() => setVehicleArchived(vehicle, true))}
        />
      )}
      <DiscardChangesGuard control={form.control} isDisabled={isClosing} />
    </FormScreen>
  );
}
