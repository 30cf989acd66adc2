import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../i18n/localization-provider';
import { Text } from '../ui/text';

/** Axis labels have a fixed space. The legend repeats the values at the full text size. */
export const MAXIMUM_AXIS_FONT_SCALE = 1.2;
const LABEL_HEIGHT = 24;

interface ValueAxisProps {
  ticks: readonly number[];
  plotHeight: number;
}

export function ValueAxis({ ticks, plotHeight }: ValueAxisProps): ReactElement {
  const { formatCompactNumber } = useFormatter();
  return (
    <View aria-hidden style={[styles.axis, { height: plotHeight + LABEL_HEIGHT }]}>
      {ticks.map((tick) => (
        <View key={tick} style={styles.label}>
          <Text variant="labelSmall" isSecondary maxFontSizeMultiplier={MAXIMUM_AXIS_FONT_SCALE}>
            {formatCompactNumber(tick)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    minWidth: 22,
    marginTop: -LABEL_HEIGHT / 2,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
  },
  label: { height: LABEL_HEIGHT, justifyContent: 'center' },
});
