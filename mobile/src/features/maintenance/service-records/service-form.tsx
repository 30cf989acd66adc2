import { zodResolver } from '@hookform/resolvers/zod';
import { RECORD_LIMITS, type Reminder } from '@tankwatt/contract';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardChangesGuard } from '../../../components/forms/discard-changes-guard';
import { FormNumberField } from '../../../components/forms/form-number-field';
import { FormTextField } from '../../../components/forms/form-text-field';
import { useDistanceInputFormatter } from '../../../components/forms/use-distance-input-formatter';
import { useFormSubmit } from '../../../components/forms/use-form-submit';
import { useNumberInputFormatter } from '../../../components/forms/use-number-input-formatter';
import { Button } from '../../../components/ui/button';
import { FormScreen } from '../../../components/ui/form-screen';
import { navigateBack } from '../../../components/ui/navigation';
import { VehicleSelector } from '../../../components/vehicles/vehicle-selector';
import type { ServiceRecordFields } from '../../../data/service-records/service-record-writes';
import { useSettings } from '../../../data/settings/settings-hooks';
import type { ListedVehicle } from '../../../data/vehicles/vehicles-repository';
import { pickChangedFields } from '../../../domain/changed-fields';
import { parseIsoDate } from '../../../domain/dates';
import { getAmountInput } from '../../../domain/text/number-input';
import { useFormatter } from '../../../i18n/localization-provider';
import { useToday } from '../../../platform/use-today';
import { DateAndOdometerColumns } from '../forms/date-and-odometer-columns';
import { DateField } from '../forms/date-field';
import { OdometerField } from '../forms/odometer-field';
import { TitleField } from '../forms/title-field';
import { LinkedReminderRow } from './linked-reminder-row';
import { createServiceFormSchema, type ServiceFormValues } from './service-form-schema';

const USER_EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface ServiceFormProps {
  title: string;
  vehicles: readonly ListedVehicle[];
  initialFields: ServiceRecordFields;
  onSave: (fields: ServiceRecordFields, changes: Partial<ServiceRecordFields>) => Promise<unknown>;
  /** Lets the screen close without asking about unsaved changes. */
  isClosing?: boolean;
  children?: ReactNode;
}

export function ServiceForm({
  title,
  vehicles,
  initialFields,
  onSave,
  isClosing,
  children,
}: ServiceFormProps): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const formatter = useFormatter();
  const today = useToday();
  // A record from a device in another time zone can be dated tomorrow.
  const maximumDate = initialFields.date > today ? initialFields.date : today;
  const schema = createServiceFormSchema(t, settings, maximumDate);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: useDefaultValues(initialFields),
  });
  const { control, formState } = form;
  const [vehicleId, reminderId] = useWatch({ control, name: ['vehicleId', 'reminderId'] });

  const { submit, isSubmitting } = useFormSubmit(form, async (fields) => {
    await onSave(fields, pickChangedFields(fields, schema.safeParse(formState.defaultValues).data));
    navigateBack();
  });

  function selectVehicle(id: string): void {
    if (id === vehicleId) return;
    form.setValue('vehicleId', id, USER_EDIT_OPTIONS);
    selectReminder(null);
  }

  function selectReminder(reminder: Reminder | null): void {
    form.setValue('reminderId', reminder?.id ?? null, USER_EDIT_OPTIONS);
    if (reminder !== null && form.getValues('title') === '') {
      form.setValue('title', reminder.title, USER_EDIT_OPTIONS);
    }
  }

  return (
    <FormScreen
      title={title}
      actions={
        <VehicleSelector
          vehicles={vehicles}
          selectedVehicleId={vehicleId}
          onSelect={selectVehicle}
        />
      }
      footer={
        <Button label={t('maintenance.service.save')} isBusy={isSubmitting} onPress={submit} />
      }
    >
      <TitleField
        control={control}
        name="title"
        vehicle={vehicles.find(({ id }) => id === vehicleId)}
      />
      <DateAndOdometerColumns>
        <DateField
          control={control}
          name="date"
          label={t('common.date')}
          maximumDate={parseIsoDate(maximumDate)}
        />
        <OdometerField
          control={control}
          name="odometer"
          label={t('common.odometer')}
          placeholder={t('common.optional')}
          vehicleId={vehicleId}
          onSubmitEditing={() => form.setFocus('cost')}
        />
      </DateAndOdometerColumns>
      <FormNumberField
        control={control}
        name="cost"
        format={getAmountInput(settings.currency)}
        label={t('maintenance.service.cost')}
        placeholder={t('common.optional')}
        suffix={formatter.getCurrencySymbol()}
      />
      <LinkedReminderRow vehicleId={vehicleId} reminderId={reminderId} onSelect={selectReminder} />
      <FormTextField
        control={control}
        name="note"
        label={t('common.note')}
        placeholder={t('common.optional')}
        maxLength={RECORD_LIMITS.noteLength}
        multiline
      />
      {children}
      <DiscardChangesGuard control={control} isDisabled={isClosing} />
    </FormScreen>
  );
}

function useDefaultValues(fields: ServiceRecordFields): ServiceFormValues {
  const { currency } = useSettings();
  const formatNumberInput = useNumberInputFormatter();
  const formatDistanceInput = useDistanceInputFormatter();
  return {
    vehicleId: fields.vehicleId,
    title: fields.title,
    date: fields.date,
    odometer: formatDistanceInput(fields.odometer),
    cost: formatNumberInput(fields.cost, getAmountInput(currency)),
    note: fields.note,
    reminderId: fields.reminderId,
  };
}
