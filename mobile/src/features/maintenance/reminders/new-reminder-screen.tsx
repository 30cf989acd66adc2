import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateReminderMutation } from '../../../data/reminders/reminders-hooks';
import { useSettings } from '../../../data/settings/settings-hooks';
import { useVehicleSelectionQuery } from '../../../data/vehicles/vehicles-hooks';
import { DEFAULT_NOTICE_DAYS, getDefaultNoticeKm } from '../../../domain/reminders/thresholds';
import { NoVehicleFormScreen, UnloadedFormScreen } from '../forms/form-placeholders';
import { useRouteParams } from '../use-route-params';
import { ReminderForm } from './reminder-form';

export function NewReminderScreen(): ReactElement {
  const { t } = useTranslation();
  const { distanceUnit } = useSettings();
  const params = useRouteParams();
  const selectionQuery = useVehicleSelectionQuery();
  const createMutation = useCreateReminderMutation();
  const title = t('maintenance.newReminder');

  if (!selectionQuery.data) return <UnloadedFormScreen title={title} queries={[selectionQuery]} />;
  const { vehicles, activeVehicles, selectedVehicle } = selectionQuery.data;
  const vehicle = activeVehicles.find(({ id }) => id === params.vehicleId) ?? selectedVehicle;
  if (vehicle === null) {
    return <NoVehicleFormScreen title={title} hasArchivedVehicles={vehicles.length > 0} />;
  }

  return (
    <ReminderForm
      title={title}
      reminderId={null}
      vehicles={activeVehicles}
      initialFields={{
        vehicleId: vehicle.id,
        title: '',
        mode: 'date',
        dueDate: params.date,
        dueOdometer: null,
        repeatDays: null,
        repeatDistance: null,
        noticeDays: DEFAULT_NOTICE_DAYS,
        noticeDistance: getDefaultNoticeKm(distanceUnit),
      }}
      onSave={(fields) => createMutation.mutateAsync({ ...fields, state: 'scheduled' })}
    />
  );
}
