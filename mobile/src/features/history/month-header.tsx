import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui/text';
import type { IsoMonth } from '../../domain/dates';
import { useFormatter } from '../../i18n/localization-provider';
import { SPACING } from '../../theme/metrics';

interface MonthHeaderProps {
  month: IsoMonth;
  totalCost: number;
}

export function MonthHeader({ month, totalCost }: MonthHeaderProps): ReactElement {
  const { capitalizeText, formatMonth, formatMoney } = useFormatter();
  const title = capitalizeText(formatMonth(month, 'withYear'));
  const total = formatMoney(totalCost);
  return (
    <View accessible role="heading" aria-label={`${title}, ${total}`} style={styles.header}>
      <Text variant="titleMedium">{title}</Text>
      <Text variant="bodyLargeStrong" isNumeric>
        {total}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
