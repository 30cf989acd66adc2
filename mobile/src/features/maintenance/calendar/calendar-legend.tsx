import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui/text';
import { SPACING } from '../../../theme/metrics';
import { CalendarDot } from './calendar-dot';
import { MARK_KINDS } from './calendar-marks';

/** Hidden from screen readers, because the label of each day names its marks. */
export function CalendarLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {MARK_KINDS.map((kind) => (
        <View key={kind} style={styles.item}>
          <CalendarDot kind={kind} />
          <Text variant="labelSmall" isSecondary>
            {t(`maintenance.calendar.${kind}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
