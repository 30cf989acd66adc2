import { ENTRY_KINDS, type EntryKind } from '@tankwatt/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConsumptionFormatter } from '../../components/entries/use-consumption-formatter';
import { MissingChartCard } from '../../components/figures/missing-chart-card';
import { useConsumptionChart } from '../../components/figures/use-consumption-chart';
import { ChartCard } from './chart-card';
import type { StatisticsCardProps } from './statistics-card-props';

/** Litres and kWh have separate charts, because they cannot share an axis. */
export function ConsumptionCards(props: StatisticsCardProps): ReactElement {
  const { t } = useTranslation();

  if (props.vehicles.every(({ consumptionTrends }) => consumptionTrends.length === 0)) {
    return (
      <MissingChartCard caption={t('common.consumption')} hint={t('statistics.consumptionHint')} />
    );
  }
  return (
    <>
      {ENTRY_KINDS.map((kind) => (
        <ConsumptionCard key={kind} kind={kind} {...props} />
      ))}
    </>
  );
}

function ConsumptionCard({
  kind,
  vehicles,
  selection,
}: StatisticsCardProps & { kind: EntryKind }): ReactElement | null {
  const { t } = useTranslation();
  const formatConsumption = useConsumptionFormatter();
  const { createSeries, formatValue } = useConsumptionChart(kind);

  const trends = vehicles.flatMap(({ vehicle, consumptionTrends }) =>
    consumptionTrends
      .filter((trend) => trend.kind === kind)
      .map((trend) => ({ ...trend, vehicle })),
  );
  const [lowestTrend] = [...trends].sort(
    (first, second) => first.quantityPer100Km - second.quantityPer100Km,
  );
  if (lowestTrend === undefined) return null;

  return (
    <ChartCard
      type="line"
      caption={t(`statistics.consumption.${kind}`)}
      headline={
        trends.length === 1
          ? t('statistics.average', { value: formatConsumption(lowestTrend, kind) })
          : t('statistics.mostEconomical', { vehicle: lowestTrend.vehicle.name })
      }
      series={trends.map((trend) => createSeries(trend.vehicle, trend))}
      selection={selection}
      formatValue={formatValue}
    />
  );
}
