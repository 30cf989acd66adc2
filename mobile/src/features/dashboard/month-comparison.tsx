import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import { Text } from '../../components/ui/text';
import { useSettings } from '../../data/settings/settings-hooks';
import type { MonthFigures } from '../../domain/figures/vehicle-figures';
import { roundMoney } from '../../domain/money';
import { toDisplayCostPer100 } from '../../domain/units';
import { useFormatter } from '../../i18n/localization-provider';
import { useTheme } from '../../theme/theme-provider';

export interface MonthComparisonProps {
  currentMonth: MonthFigures;
  previousMonth: MonthFigures;
}

/** The line below the main figure: its change since last month, or why there is none. */
export function MonthComparison({
  currentMonth,
  previousMonth,
}: MonthComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney, formatMonth } = useFormatter();
  const { currency, distanceUnit } = useSettings();

  if (currentMonth.entryCount === 0) return <Text isSecondary>{t('dashboard.noEntries')}</Text>;
  if (currentMonth.costPer100Km === null)
    return <Text isSecondary>{t('dashboard.noDistance')}</Text>;
  if (previousMonth.costPer100Km === null)
    return <Text isSecondary>{t('dashboard.explanation.title')}</Text>;

  // Rounding first makes the result equal the difference of the two displayed figures.
  const toDisplayedCost = (costPer100Km: number): number =>
    roundMoney(toDisplayCostPer100(costPer100Km, distanceUnit), currency);
  const difference =
    toDisplayedCost(currentMonth.costPer100Km) - toDisplayedCost(previousMonth.costPer100Km);
  const month = formatMonth(previousMonth.month, 'long');

  if (difference === 0) return <Text isSecondary>{t('dashboard.sameAs', { month })}</Text>;
  return (
    <Text isSecondary>
      <Trans
        i18nKey={difference < 0 ? 'dashboard.lessThan' : 'dashboard.moreThan'}
        values={{ amount: formatMoney(Math.abs(difference)), month }}
        components={{
          strong: (
            <Text
              variant="bodyLargeStrong"
              color={difference < 0 ? colors.accent.text : undefined}
            />
          ),
        }}
      />
    </Text>
  );
}
