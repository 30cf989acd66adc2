import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/button';
import { Columns } from '../../../components/ui/columns';
import { EmptyState } from '../../../components/ui/empty-state';
import { StackScreen } from '../../../components/ui/stack-screen';
import { UnloadedState } from '../../../components/ui/unloaded-state';
import { AddFirstVehicleCard } from '../../../components/vehicles/add-first-vehicle-card';
import { VehicleSelector } from '../../../components/vehicles/vehicle-selector';
import { getIsoMonth } from '../../../domain/dates';
import { useToday } from '../../../platform/use-today';
import { listCalendarMarks } from '../calendar/calendar-marks';
import { MonthCalendar } from '../calendar/month-calendar';
import { NotificationsOffBanner } from '../notifications-off-banner';
import { MaintenanceLists } from './maintenance-lists';
import { useMaintenanceData } from './use-maintenance-data';

const SKELETON_BLOCKS = [{ height: 344 }, { height: 24, width: '50%' }, { height: 190 }] as const;

export function MaintenanceScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [vehicleId, setVehicleId] = useState<string | null>(null);
  const [selectedDate, setSelectedDate] = useState(today);
  const { data, queries } = useMaintenanceData(vehicleId, getIsoMonth(selectedDate));
  const title = t('maintenance.title');

  if (data === null) {
    return (
      <StackScreen title={title}>
        <UnloadedState queries={queries} skeletonBlocks={SKELETON_BLOCKS} />
      </StackScreen>
    );
  }
  if (data.vehicles.length === 0) {
    return (
      <StackScreen title={title}>
        <AddFirstVehicleCard message={t('maintenance.noVehicleMessage')} />
      </StackScreen>
    );
  }

  function openServiceForm(): void {
    router.navigate({
      pathname: '/service-records/new',
      params: { vehicleId, date: selectedDate },
    });
  }

  function openReminderForm(): void {
    const date = selectedDate > today ? selectedDate : null;
    router.navigate({ pathname: '/reminders/new', params: { vehicleId, date } });
  }

  const isEmpty = data.statuses.length === 0 && data.serviceTotals.recordCount === 0;
  return (
    <StackScreen
      title={title}
      actions={
        <VehicleSelector
          vehicles={data.vehicles}
          selectedVehicleId={vehicleId}
          onSelect={setVehicleId}
          onSelectAll={() => setVehicleId(null)}
        />
      }
      footer={
        <Columns>
          <Button
            variant="secondary"
            label={t('maintenance.logService')}
            onPress={openServiceForm}
          />
          <Button label={t('maintenance.newReminder')} onPress={openReminderForm} />
        </Columns>
      }
    >
      <NotificationsOffBanner />
      <MonthCalendar
        selectedDate={selectedDate}
        today={today}
        marks={listCalendarMarks(data.monthServiceRecords, data.statuses)}
        onSelectDate={setSelectedDate}
      />
      {isEmpty ? (
        <EmptyState
          illustration="calendar"
          title={t('maintenance.emptyTitle')}
          message={t('maintenance.emptyMessage')}
        />
      ) : (
        <MaintenanceLists data={data} vehicleId={vehicleId} selectedDate={selectedDate} />
      )}
    </StackScreen>
  );
}
