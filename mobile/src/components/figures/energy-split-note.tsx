import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BreakEven, EnergySplit } from '../../domain/figures/energy-split';
import { Text } from '../ui/text';
import { useAveragePriceFormatter } from './use-average-price-formatter';

interface EnergySplitNoteProps {
  split: EnergySplit;
  breakEven: BreakEven | null;
}

/** The break-even price, and what to log for the first figure that is missing. */
export function EnergySplitNote({ split, breakEven }: EnergySplitNoteProps): ReactElement {
  const { t } = useTranslation();
  const formatPrice = useAveragePriceFormatter();

  function getHint(): string | null {
    if (split.charge.distanceKm === null) return t('statistics.split.electricOdometerHint');
    if (split.fuel.distanceKm === null) return t('statistics.split.odometerHint');
    return breakEven === null ? t('statistics.split.breakEvenHint') : null;
  }
  const hint = getHint();

  return (
    <>
      {breakEven !== null && (
        <View accessible>
          <Text variant="labelLarge">
            {t('statistics.split.breakEven', {
              price: formatPrice(breakEven.pricePerKwh, 'charge'),
            })}
          </Text>
          <Text variant="bodySmall" isSecondary>
            {t('statistics.split.paidPrice', {
              price: formatPrice(breakEven.paidPricePerKwh, 'charge'),
            })}
          </Text>
        </View>
      )}
      {hint !== null && (
        <Text variant="bodySmall" isSecondary>
          {hint}
        </Text>
      )}
    </>
  );
}
