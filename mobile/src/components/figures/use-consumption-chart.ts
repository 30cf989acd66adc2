import type { EntryKind } from '@tankwatt/contract';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../data/settings/settings-hooks';
import type { ListedVehicle } from '../../data/vehicles/vehicles-repository';
import type { ConsumptionTrend } from '../../domain/figures/consumption-trend';
import { getConsumptionUnit, toDisplayConsumption } from '../../domain/units';
import { useFormatter } from '../../i18n/localization-provider';
import type { ChartSeries } from '../charts/chart-series';

interface ConsumptionChart {
  createSeries: (vehicle: ListedVehicle, trend: ConsumptionTrend) => ChartSeries;
  /** Formats a value of such a series. */
  formatValue: (value: number) => string;
}

/** Plots the consumption of `kind` in the user's unit, in which a higher value can be better. */
export function useConsumptionChart(kind: EntryKind): ConsumptionChart {
  const { t } = useTranslation();
  const { formatNumber, getConsumptionUnitLabel } = useFormatter();
  const unit = getConsumptionUnit(kind, useSettings().consumptionUnit);

  return {
    createSeries: ({ name, colorIndex }, trend) => ({
      label: trend.isOverall ? t('statistics.overall', { label: name }) : name,
      colorIndex,
      values: trend.monthlyQuantitiesPer100Km.map((quantity) =>
        quantity === null ? null : toDisplayConsumption(quantity, unit),
      ),
    }),
    formatValue: (value) => `${formatNumber(value, 1, 1)} ${getConsumptionUnitLabel(kind)}`,
  };
}
