import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MonthlyChart } from '../../components/charts/monthly-chart';
import { useMonthSelection } from '../../components/charts/use-month-selection';
import { formatFigure } from '../../components/figures/format-figure';
import { MissingChartCard } from '../../components/figures/missing-chart-card';
import { useConsumptionChart } from '../../components/figures/use-consumption-chart';
import { Badge } from '../../components/ui/badge';
import { Card } from '../../components/ui/card';
import { Text } from '../../components/ui/text';
import type { ListedVehicle } from '../../data/vehicles/vehicles-repository';
import type { IsoMonth } from '../../domain/dates';
import { rateConsumption, type ConsumptionRating } from '../../domain/figures/consumption-rating';
import type { ConsumptionTrend } from '../../domain/figures/consumption-trend';
import { useFormatter } from '../../i18n/localization-provider';
import { SPACING } from '../../theme/metrics';

const PLOT_HEIGHT = 76;

interface TrendCardProps {
  vehicle: ListedVehicle;
  months: readonly IsoMonth[];
}

export function ConsumptionTrendCards({
  trends,
  ...cardProps
}: TrendCardProps & { trends: readonly ConsumptionTrend[] }): ReactElement {
  const { t } = useTranslation();

  if (trends.length === 0) {
    return (
      <MissingChartCard caption={t('common.consumption')} hint={t('statistics.consumptionHint')} />
    );
  }
  return (
    <>
      {trends.map((trend) => (
        <ConsumptionTrendCard key={trend.kind} trend={trend} {...cardProps} />
      ))}
    </>
  );
}

function ConsumptionTrendCard({
  vehicle,
  months,
  trend,
}: TrendCardProps & { trend: ConsumptionTrend }): ReactElement {
  const { t } = useTranslation();
  const { createSeries, formatValue } = useConsumptionChart(trend.kind);
  const series = createSeries(vehicle, trend);
  const selection = useMonthSelection(months, (index) => series.values[index] !== null);
  const monthIndex = months.indexOf(selection.selectedMonth);
  const hasTwoMonths = series.values.filter((value) => value !== null).length >= 2;
  const rating = rateConsumption(trend, monthIndex);
  const label =
    vehicle.kind === 'reev' ? t(`statistics.consumption.${trend.kind}`) : t('common.consumption');

  return (
    <Card>
      <View accessible style={styles.header}>
        <View style={styles.figure}>
          <Text variant="bodySmall" isSecondary>
            {trend.isOverall ? t('statistics.overall', { label }) : label}
          </Text>
          <Text variant="titleLarge">
            {formatFigure(series.values[monthIndex] ?? null, formatValue)}
          </Text>
        </View>
        {rating !== null && <RatingBadge rating={rating} />}
      </View>
      {hasTwoMonths && (
        <MonthlyChart
          type="line"
          series={[series]}
          selection={selection}
          formatValue={formatValue}
          plotHeight={PLOT_HEIGHT}
        />
      )}
    </Card>
  );
}

function RatingBadge({ rating }: { rating: ConsumptionRating }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();

  switch (rating.type) {
    case 'best':
      return (
        <Badge
          colorRole="accent"
          label={t('dashboard.bestInMonths', { count: rating.monthCount })}
        />
      );
    case 'lower':
      return (
        <Badge
          colorRole="accent"
          label={t('dashboard.usesLess', { percent: formatPercent(rating.ratio) })}
        />
      );
    case 'higher':
      return (
        <Badge
          colorRole="neutral"
          label={t('dashboard.usesMore', { percent: formatPercent(rating.ratio) })}
        />
      );
  }
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  figure: { flexShrink: 1 },
});
