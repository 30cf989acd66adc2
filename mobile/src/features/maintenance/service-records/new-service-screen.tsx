import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../../components/ui/toast-provider';
import { useReminderQuery } from '../../../data/reminders/reminders-hooks';
import { useCreateServiceRecordMutation } from '../../../data/service-records/service-records-hooks';
import { useVehicleSelectionQuery } from '../../../data/vehicles/vehicles-hooks';
import { useToday } from '../../../platform/use-today';
import { NoVehicleFormScreen, UnloadedFormScreen } from '../forms/form-placeholders';
import { useRouteParams } from '../use-route-params';
import { ServiceForm } from './service-form';

export function NewServiceScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const params = useRouteParams();
  const selectionQuery = useVehicleSelectionQuery();
  const reminderQuery = useReminderQuery(params.reminderId);
  const createMutation = useCreateServiceRecordMutation();
  const showToast = useShowToast();
  const title = t('maintenance.logService');

  if (selectionQuery.data === undefined || reminderQuery.data === undefined) {
    return <UnloadedFormScreen title={title} queries={[selectionQuery, reminderQuery]} />;
  }
  const reminder = reminderQuery.data;
  const { vehicles, activeVehicles, selectedVehicle } = selectionQuery.data;
  const requestedVehicleId = reminder?.vehicleId ?? params.vehicleId;
  const vehicle = activeVehicles.find(({ id }) => id === requestedVehicleId) ?? selectedVehicle;
  if (vehicle === null) {
    return <NoVehicleFormScreen title={title} hasArchivedVehicles={vehicles.length > 0} />;
  }

  return (
    <ServiceForm
      title={title}
      vehicles={activeVehicles}
      initialFields={{
        vehicleId: vehicle.id,
        title: reminder?.title ?? '',
        date: params.date !== null && params.date < today ? params.date : today,
        odometer: null,
        cost: null,
        note: '',
        reminderId: reminder?.vehicleId === vehicle.id ? reminder.id : null,
      }}
      onSave={async (fields) => {
        await createMutation.mutateAsync(fields);
        showToast({ message: t('maintenance.service.saved') });
      }}
    />
  );
}
