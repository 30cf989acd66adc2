import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardChangesGuard } from '../../../components/forms/discard-changes-guard';
import { useDistanceInputFormatter } from '../../../components/forms/use-distance-input-formatter';
import { useFormSubmit } from '../../../components/forms/use-form-submit';
import { useNumberInputFormatter } from '../../../components/forms/use-number-input-formatter';
import { Button } from '../../../components/ui/button';
import { Columns } from '../../../components/ui/columns';
import { FieldFrame } from '../../../components/ui/field-frame';
import { FormScreen } from '../../../components/ui/form-screen';
import { navigateBack } from '../../../components/ui/navigation';
import { RowGroup } from '../../../components/ui/row-group';
import { SegmentedControl } from '../../../components/ui/segmented-control';
import { VehicleSelector } from '../../../components/vehicles/vehicle-selector';
import { useSettings } from '../../../data/settings/settings-hooks';
import type { ListedVehicle } from '../../../data/vehicles/vehicles-repository';
import { pickChangedFields } from '../../../domain/changed-fields';
import { INTEGER_INPUT } from '../../../domain/text/number-input';
import { useRequestNotificationPermissionMutation } from '../../../notifications/permission-hooks';
import { DateAndOdometerColumns } from '../forms/date-and-odometer-columns';
import { DateField } from '../forms/date-field';
import { OdometerField } from '../forms/odometer-field';
import { TitleField } from '../forms/title-field';
import { NotificationsOffBanner } from '../notifications-off-banner';
import { IntervalRow } from './interval-row';
import { NotificationSummary } from './notification-summary';
import {
  createReminderFormSchema,
  type ReminderFormOutput,
  type ReminderFormValues,
} from './reminder-form-schema';

interface ReminderFormProps {
  title: string;
  /** Null for a new reminder. */
  reminderId: string | null;
  vehicles: readonly ListedVehicle[];
  initialFields: ReminderFormOutput;
  onSave: (fields: ReminderFormOutput, changes: Partial<ReminderFormOutput>) => Promise<unknown>;
  /** Shown beside Save while the form is unchanged, because it acts on the stored reminder. */
  secondaryButton?: ReactNode;
  /** Lets the screen close without asking about unsaved changes. */
  isClosing?: boolean;
  children?: ReactNode;
}

export function ReminderForm({
  title,
  reminderId,
  vehicles,
  initialFields,
  onSave,
  secondaryButton,
  isClosing,
  children,
}: ReminderFormProps): ReactElement {
  const { t } = useTranslation();
  const { distanceUnit } = useSettings();
  const permissionMutation = useRequestNotificationPermissionMutation();
  const schema = useMemo(() => createReminderFormSchema(t, distanceUnit), [t, distanceUnit]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: useDefaultValues(initialFields),
  });
  const { control, formState } = form;
  const { value: mode, onChange: setMode } = useController({ control, name: 'mode' }).field;
  const { value: vehicleId, onChange: setVehicleId } = useController({
    control,
    name: 'vehicleId',
  }).field;

  const { submit, isSubmitting } = useFormSubmit(form, async (fields) => {
    await onSave(fields, pickChangedFields(fields, schema.safeParse(formState.defaultValues).data));
    permissionMutation.mutate();
    navigateBack();
  });

  return (
    <FormScreen
      title={title}
      actions={
        <VehicleSelector
          vehicles={vehicles}
          selectedVehicleId={vehicleId}
          onSelect={setVehicleId}
        />
      }
      footer={
        <Columns>
          {!formState.isDirty && secondaryButton}
          <Button label={t('maintenance.reminder.save')} isBusy={isSubmitting} onPress={submit} />
        </Columns>
      }
    >
      <NotificationsOffBanner />
      <TitleField
        control={control}
        name="title"
        vehicle={vehicles.find(({ id }) => id === vehicleId)}
      />
      <FieldFrame label={t('maintenance.reminder.mode')}>
        <SegmentedControl
          accessibilityLabel={t('maintenance.reminder.mode')}
          options={[
            { value: 'date', label: t('common.date') },
            { value: 'odometer', label: t('common.odometer') },
            { value: 'both', label: t('maintenance.reminder.both') },
          ]}
          value={mode}
          onChange={setMode}
        />
      </FieldFrame>
      <DateAndOdometerColumns>
        {mode !== 'odometer' && (
          <DateField control={control} name="dueDate" label={t('maintenance.reminder.dueDate')} />
        )}
        {mode !== 'date' && (
          <OdometerField
            control={control}
            name="dueOdometer"
            label={t('maintenance.reminder.dueOdometer')}
            vehicleId={vehicleId}
          />
        )}
      </DateAndOdometerColumns>
      <RowGroup>
        <IntervalRow control={control} interval="repeat" mode={mode} />
        <IntervalRow control={control} interval="notice" mode={mode} />
      </RowGroup>
      <NotificationSummary
        control={control}
        schema={schema}
        vehicleId={vehicleId}
        reminderId={reminderId}
      />
      {children}
      <DiscardChangesGuard control={control} isDisabled={isClosing} />
    </FormScreen>
  );
}

function useDefaultValues(fields: ReminderFormOutput): ReminderFormValues {
  const formatNumberInput = useNumberInputFormatter();
  const formatDistanceInput = useDistanceInputFormatter();
  return {
    vehicleId: fields.vehicleId,
    title: fields.title,
    mode: fields.mode,
    dueDate: fields.dueDate ?? '',
    dueOdometer: formatDistanceInput(fields.dueOdometer),
    repeatDays: formatNumberInput(fields.repeatDays, INTEGER_INPUT),
    repeatDistance: formatDistanceInput(fields.repeatDistance),
    noticeDays: formatNumberInput(fields.noticeDays, INTEGER_INPUT),
    noticeDistance: formatDistanceInput(fields.noticeDistance),
  };
}
