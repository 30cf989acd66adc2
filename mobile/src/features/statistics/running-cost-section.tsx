import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/ui/row-group';
import { Section } from '../../components/ui/section';
import { ValueRow } from '../../components/ui/value-row';
import type { VehicleStatistics } from '../../data/figures/statistics-repository';
import { calculateCostPer100Km, combinePeriodFigures } from '../../domain/figures/period-figures';
import { sumAmounts } from '../../domain/money';
import { useFormatter } from '../../i18n/localization-provider';

/** Energy plus service. Renders nothing for a period without service costs. */
export function RunningCostSection({
  vehicles,
}: {
  vehicles: readonly VehicleStatistics[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney, formatCostPer100, distanceUnitLabel } = useFormatter();

  const serviceCost = sumAmounts(vehicles.map((vehicle) => vehicle.serviceCost));
  if (serviceCost === 0) return null;
  const { totalCost: energyCost, distanceKm } = combinePeriodFigures(
    vehicles.map(({ total }) => total),
  );
  const runningCost = sumAmounts([energyCost, serviceCost]);

  return (
    <Section title={t('statistics.runningCost')}>
      <RowGroup>
        <ValueRow label={t('common.fuelAndCharging')} value={formatMoney(energyCost)} />
        <ValueRow label={t('common.service')} value={formatMoney(serviceCost)} />
        <ValueRow label={t('common.total')} value={formatMoney(runningCost)} />
        <ValueRow
          label={t('units.per100Label', { unit: distanceUnitLabel })}
          value={formatCostPer100(calculateCostPer100Km(runningCost, distanceKm))}
        />
      </RowGroup>
    </Section>
  );
}
