import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryRow } from '../../components/entries/entry-row';
import { EnergySplitCard } from '../../components/figures/energy-split-card';
import { NextReminderCard } from '../../components/reminders/next-reminder-card';
import { Button } from '../../components/ui/button';
import { EmptyState } from '../../components/ui/empty-state';
import { RowGroup } from '../../components/ui/row-group';
import { Section } from '../../components/ui/section';
import { UnloadedState } from '../../components/ui/unloaded-state';
import { useVehicleFiguresQuery } from '../../data/figures/figures-hooks';
import { useLatestEntriesQuery } from '../../data/history/history-hooks';
import type { EntryListItem } from '../../data/history/history-repository';
import type { ListedVehicle } from '../../data/vehicles/vehicles-repository';
import type { IsoMonth } from '../../domain/dates';
import { getMonthlyPeriod, MAXIMUM_CHART_MONTH_COUNT } from '../../domain/figures/monthly-period';
import { useFormatter } from '../../i18n/localization-provider';
import { useToday } from '../../platform/use-today';
import { ConsumptionTrendCards } from './consumption-trend-cards';
import { ImportLink } from './import-link';
import { MonthSummary } from './month-summary';

const LATEST_ENTRY_COUNT = 3;

export const DASHBOARD_SKELETON_BLOCKS = [
  { height: 80, width: '70%' },
  { height: 80 },
  { height: 200 },
  { height: 190 },
] as const;

interface VehicleDashboardProps {
  vehicle: ListedVehicle;
  month: IsoMonth;
}

export function VehicleDashboard({ vehicle, month }: VehicleDashboardProps): ReactElement {
  const period = getMonthlyPeriod(month, MAXIMUM_CHART_MONTH_COUNT);
  const figuresQuery = useVehicleFiguresQuery(vehicle, period);
  const latestEntriesQuery = useLatestEntriesQuery(vehicle.id, LATEST_ENTRY_COUNT);

  if (!figuresQuery.isSuccess || !latestEntriesQuery.isSuccess) {
    return (
      <UnloadedState
        queries={[figuresQuery, latestEntriesQuery]}
        skeletonBlocks={DASHBOARD_SKELETON_BLOCKS}
      />
    );
  }
  if (latestEntriesQuery.data.length === 0) {
    return (
      <>
        <FirstEntryCard vehicleId={vehicle.id} />
        <NextReminderCard vehicleId={vehicle.id} />
        <ImportLink />
      </>
    );
  }

  const { monthly, consumptionTrends, breakEven } = figuresQuery.data;
  const energySplit = monthly.at(-1)?.energySplit;
  const hasRecentEntries = monthly.some(({ entryCount }) => entryCount > 0);
  const consumptionCards = hasRecentEntries && (
    <ConsumptionTrendCards vehicle={vehicle} months={period.months} trends={consumptionTrends} />
  );

  // A REEV has two consumption cards, which come last so that the reminder stays on screen.
  return (
    <>
      <MonthSummary monthly={monthly} />
      {energySplit && <EnergySplitCard split={energySplit} breakEven={breakEven} />}
      {vehicle.kind !== 'reev' && consumptionCards}
      <NextReminderCard vehicleId={vehicle.id} />
      <LatestEntriesSection vehicleId={vehicle.id} items={latestEntriesQuery.data} />
      {vehicle.kind === 'reev' && consumptionCards}
    </>
  );
}

function FirstEntryCard({ vehicleId }: { vehicleId: string }): ReactElement {
  const { t } = useTranslation();
  const { distanceUnitLabel } = useFormatter();
  return (
    <EmptyState
      illustration="receipt"
      title={t('dashboard.firstEntryTitle')}
      message={t('dashboard.firstEntryMessage', { unit: distanceUnitLabel })}
    >
      <Button
        label={t('dashboard.firstEntryAction')}
        onPress={() => router.navigate({ pathname: '/entries/new', params: { vehicleId } })}
      />
    </EmptyState>
  );
}

interface LatestEntriesSectionProps {
  vehicleId: string;
  items: readonly EntryListItem[];
}

function LatestEntriesSection({ vehicleId, items }: LatestEntriesSectionProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const openHistory = (): void => router.navigate({ pathname: '/history', params: { vehicleId } });
  return (
    <Section
      title={t('dashboard.latest')}
      action={{ label: t('common.seeAll'), onPress: openHistory }}
    >
      <RowGroup dividerInset="tile">
        {items.map((item) => (
          <EntryRow
            key={item.entry.id}
            item={item}
            today={today}
            onPress={() => router.navigate(`/entries/${item.entry.id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
