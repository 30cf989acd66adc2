import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMonthSelection } from '../../components/charts/use-month-selection';
import { EnergySplitCard } from '../../components/figures/energy-split-card';
import { Button } from '../../components/ui/button';
import { EmptyState } from '../../components/ui/empty-state';
import { ErrorState } from '../../components/ui/error-state';
import { Section } from '../../components/ui/section';
import { Skeleton } from '../../components/ui/skeleton';
import { useStatisticsQuery } from '../../data/figures/figures-hooks';
import type { Statistics } from '../../data/figures/statistics-repository';
import type { ListedVehicle } from '../../data/vehicles/vehicles-repository';
import { getIsoMonth } from '../../domain/dates';
import { getMonthlyPeriod } from '../../domain/figures/monthly-period';
import { useToday } from '../../platform/use-today';
import { ConsumptionCards } from './consumption-cards';
import { CostCard } from './cost-card';
import { FuelTypeSection } from './fuel-type-section';
import { RunningCostSection } from './running-cost-section';
import { SpendingCard } from './spending-card';

export const CHART_SKELETON_BLOCKS = [{ height: 310 }, { height: 300 }];

interface StatisticsContentProps {
  vehicles: readonly ListedVehicle[];
  monthCount: number;
}

export function StatisticsContent({ vehicles, monthCount }: StatisticsContentProps): ReactElement {
  const { t } = useTranslation();
  const statisticsQuery = useStatisticsQuery(
    vehicles,
    getMonthlyPeriod(getIsoMonth(useToday()), monthCount),
  );

  if (statisticsQuery.isPending) return <Skeleton blocks={CHART_SKELETON_BLOCKS} />;
  if (statisticsQuery.isError) return <ErrorState onRetry={statisticsQuery.refetch} />;

  const statistics = statisticsQuery.data;
  const vehicleId = vehicles.length === 1 ? vehicles[0]?.id : undefined;
  return (
    <>
      {statistics.vehicles.some(({ total }) => total.entryCount > 0) ? (
        <EntryStatistics statistics={statistics} />
      ) : (
        <EmptyState
          illustration="chart"
          title={t('common.noEntriesInPeriod')}
          message={t('statistics.emptyMessage')}
        >
          <Button
            label={t('common.addEntry')}
            onPress={() => router.navigate({ pathname: '/entries/new', params: { vehicleId } })}
          />
        </EmptyState>
      )}
      <RunningCostSection vehicles={statistics.vehicles} />
    </>
  );
}

function EntryStatistics({ statistics }: { statistics: Statistics }): ReactElement {
  const { t } = useTranslation();
  const { period, vehicles, fuelTypes } = statistics;
  const selection = useMonthSelection(period.months, (monthIndex) =>
    vehicles.some(({ monthly }) => monthly[monthIndex]?.entryCount !== 0),
  );

  return (
    <>
      <SpendingCard vehicles={vehicles} selection={selection} />
      <CostCard vehicles={vehicles} selection={selection} />
      <ConsumptionCards vehicles={vehicles} selection={selection} />
      {vehicles.map(
        ({ vehicle, total, breakEven }) =>
          total.energySplit !== null && (
            <Section key={vehicle.id} title={t('statistics.split.title')} caption={vehicle.name}>
              <EnergySplitCard split={total.energySplit} breakEven={breakEven} />
            </Section>
          ),
      )}
      <FuelTypeSection fuelTypes={fuelTypes} />
    </>
  );
}
