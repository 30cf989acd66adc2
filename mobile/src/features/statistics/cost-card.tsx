import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingChartCard } from '../../components/figures/missing-chart-card';
import type { VehicleStatistics } from '../../data/figures/statistics-repository';
import { useSettings } from '../../data/settings/settings-hooks';
import { combinePeriodFigures } from '../../domain/figures/period-figures';
import { toDisplayCostPer100 } from '../../domain/units';
import type { Formatter } from '../../i18n/formatter/formatter';
import { useFormatter } from '../../i18n/localization-provider';
import { ChartCard } from './chart-card';
import type { StatisticsCardProps } from './statistics-card-props';

/** A smaller saving would be displayed as 0%. */
const MINIMUM_SAVING_RATIO = 0.005;

export function CostCard({ vehicles, selection }: StatisticsCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { distanceUnit } = useSettings();
  const caption = t('common.costPer100', { unit: formatter.distanceUnitLabel });
  const drivenVehicles = vehicles.filter(({ total }) => total.costPer100Km !== null);

  if (drivenVehicles.length === 0 || !vehicles.some(({ hasTwoEntries }) => hasTwoEntries)) {
    return <MissingChartCard caption={caption} hint={t('statistics.costHint')} />;
  }
  return (
    <ChartCard
      type="line"
      caption={caption}
      headline={describeCosts(drivenVehicles, formatter, t)}
      series={drivenVehicles.map(({ vehicle, monthly }) => ({
        label: vehicle.name,
        colorIndex: vehicle.colorIndex,
        values: monthly.map(({ costPer100Km }) =>
          costPer100Km === null ? null : toDisplayCostPer100(costPer100Km, distanceUnit),
        ),
      }))}
      selection={selection}
      formatValue={formatter.formatMoney}
    />
  );
}

/** Names the cheapest of `vehicles`, or gives their average when no other costs noticeably more. */
function describeCosts(
  vehicles: readonly VehicleStatistics[],
  formatter: Formatter,
  t: TFunction,
): string {
  const [cheapest, secondCheapest] = vehicles
    .map(({ vehicle, total }) => ({ name: vehicle.name, costPer100Km: total.costPer100Km ?? 0 }))
    .sort((first, second) => first.costPer100Km - second.costPer100Km);

  if (cheapest && secondCheapest && secondCheapest.costPer100Km > 0) {
    const savingRatio = 1 - cheapest.costPer100Km / secondCheapest.costPer100Km;
    if (savingRatio >= MINIMUM_SAVING_RATIO) {
      return vehicles.length === 2
        ? t('statistics.costsLess', {
            vehicle: cheapest.name,
            percent: formatter.formatPercent(savingRatio),
          })
        : t('statistics.cheapest', { vehicle: cheapest.name });
    }
  }
  const { costPer100Km } = combinePeriodFigures(vehicles.map(({ total }) => total));
  return t('statistics.average', { value: formatter.formatCostPer100(costPer100Km) });
}
