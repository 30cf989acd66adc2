import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { sumAmounts } from '../../domain/money';
import { useFormatter } from '../../i18n/localization-provider';
import { ChartCard } from './chart-card';
import type { StatisticsCardProps } from './statistics-card-props';

export function SpendingCard({ vehicles, selection }: StatisticsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormatter();
  const monthNames = selection.months.map((month) => formatMonth(month, 'long'));
  const period =
    monthNames.length === 1
      ? monthNames[0]
      : t('common.range', { start: monthNames[0], end: monthNames.at(-1) });

  return (
    <ChartCard
      type="bar"
      caption={t('statistics.spending', { period })}
      headline={formatMoney(sumAmounts(vehicles.map(({ total }) => total.totalCost)))}
      headlineVariant="headline"
      series={vehicles.map(({ vehicle, monthly }) => ({
        label: vehicle.name,
        colorIndex: vehicle.colorIndex,
        values: monthly.map((month) => month.totalCost),
      }))}
      selection={selection}
      formatValue={formatMoney}
    />
  );
}
