import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/button';
import { Card } from '../../components/ui/card';
import { RowGroup } from '../../components/ui/row-group';
import { Sheet } from '../../components/ui/sheet';
import { Text } from '../../components/ui/text';
import { ValueRow } from '../../components/ui/value-row';
import type { MonthFigures } from '../../domain/figures/vehicle-figures';
import { useFormatter } from '../../i18n/localization-provider';
import { useTheme } from '../../theme/theme-provider';

interface ExplanationSheetProps {
  figures: MonthFigures;
  isOpen: boolean;
  onClose: () => void;
}

/** Derives the month's cost per distance from its own readings and spending. */
export function ExplanationSheet({
  figures,
  isOpen,
  onClose,
}: ExplanationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance, formatMoney, formatNumber, formatCostPer100, distanceUnitLabel } =
    useFormatter();
  const spent = formatMoney(figures.totalCost);
  const distance = formatDistance(figures.distanceKm);
  const formula = `${spent} ÷ ${distance} × ${formatNumber(100)}`;

  return (
    <Sheet isOpen={isOpen} title={t('dashboard.explanation.title')} onClose={onClose}>
      <Card accessible style={{ gap: 0, backgroundColor: colors.accent.container }}>
        <Text>{figures.costPer100Km === null ? t('dashboard.noDistance') : formula}</Text>
        <Text variant="titleLarge">
          {t('statistics.amountPer100', {
            amount: formatCostPer100(figures.costPer100Km),
            unit: distanceUnitLabel,
          })}
        </Text>
      </Card>
      <RowGroup>
        <ValueRow
          label={t('dashboard.explanation.closingOdometer')}
          value={formatDistance(figures.closingOdometerKm)}
        />
        <ValueRow
          label={t('dashboard.explanation.openingOdometer')}
          value={formatDistance(figures.openingOdometerKm)}
        />
        <ValueRow label={t('common.distance')} value={distance} />
        <ValueRow label={t('common.spent')} value={spent} />
      </RowGroup>
      <Text variant="bodySmall" isSecondary>
        {t('dashboard.explanation.note')}
      </Text>
      {figures.energySplit !== null && (
        <Text variant="bodySmall" isSecondary>
          {t('dashboard.explanation.estimateNote')}
        </Text>
      )}
      <Button variant="secondary" label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
