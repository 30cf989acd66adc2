import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowSaveError } from '../../../components/ui/use-show-save-error';
import type { IsoDate } from '../../../domain/dates';
import { getCalendarDates } from '../../../domain/reminders/status';
import { useMarkReminderDone } from '../use-mark-reminder-done';
import { ReminderSection } from './reminder-section';
import { SelectedDaySection } from './selected-day-section';
import { ServiceHistoryLink } from './service-history-link';
import type { MaintenanceData } from './use-maintenance-data';

interface MaintenanceListsProps {
  data: MaintenanceData;
  vehicleId: string | null;
  selectedDate: IsoDate;
}

/** Lists each open reminder once: under the selected day, or else by its urgency. */
export function MaintenanceLists({
  data,
  vehicleId,
  selectedDate,
}: MaintenanceListsProps): ReactElement {
  const { t } = useTranslation();
  const markReminderDone = useMarkReminderDone();
  const showSaveError = useShowSaveError();
  const dayStatuses = data.statuses.filter((status) =>
    getCalendarDates(status).includes(selectedDate),
  );
  const otherStatuses = data.statuses.filter((status) => !dayStatuses.includes(status));

  function handleDone(reminderId: string): void {
    markReminderDone(reminderId).catch(showSaveError);
  }

  return (
    <>
      <SelectedDaySection
        date={selectedDate}
        statuses={dayStatuses}
        serviceRecords={data.monthServiceRecords.filter((record) => record.date === selectedDate)}
        vehicles={data.vehicles}
        onDone={handleDone}
      />
      <ReminderSection
        title={t('maintenance.overdue')}
        statuses={otherStatuses.filter((status) => status.urgency === 'overdue')}
        onDone={handleDone}
      />
      <ReminderSection
        title={t('maintenance.comingUp')}
        statuses={otherStatuses.filter((status) => status.urgency !== 'overdue')}
        onDone={handleDone}
      />
      {data.serviceTotals.recordCount > 0 && (
        <ServiceHistoryLink vehicleId={vehicleId} totals={data.serviceTotals} />
      )}
    </>
  );
}
