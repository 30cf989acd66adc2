import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/ui/card';
import { Section } from '../../components/ui/section';
import { StatRow } from '../../components/ui/stat-row';
import type { MonthFigures } from '../../domain/figures/vehicle-figures';
import { useFormatter } from '../../i18n/localization-provider';
import { MainFigure } from './main-figure';

/** The last of `monthly`, followed by the month before it while the last has no entry. */
export function MonthSummary({ monthly }: { monthly: readonly MonthFigures[] }): ReactElement {
  const { t } = useTranslation();
  const { capitalizeText, formatMonth, formatCostPer100, distanceUnitLabel } = useFormatter();
  const [previousMonth, currentMonth] = monthly.slice(-2);
  if (previousMonth === undefined || currentMonth === undefined) {
    throw new Error(`monthly must have at least 2 elements, received ${monthly.length}`);
  }

  return (
    <>
      <MainFigure currentMonth={currentMonth} previousMonth={previousMonth} />
      <MonthTotalsCard figures={currentMonth} />
      {currentMonth.entryCount === 0 && previousMonth.entryCount > 0 && (
        <Section
          title={capitalizeText(formatMonth(previousMonth.month, 'long'))}
          caption={t('statistics.amountPer100', {
            amount: formatCostPer100(previousMonth.costPer100Km),
            unit: distanceUnitLabel,
          })}
        >
          <MonthTotalsCard figures={previousMonth} />
        </Section>
      )}
    </>
  );
}

function MonthTotalsCard({ figures }: { figures: MonthFigures }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDistance, formatNumber } = useFormatter();
  return (
    <Card>
      <StatRow
        stats={[
          { label: t('common.spent'), value: formatMoney(figures.totalCost) },
          { label: t('common.distance'), value: formatDistance(figures.distanceKm) },
          { label: t('common.entries'), value: formatNumber(figures.entryCount) },
        ]}
      />
    </Card>
  );
}
