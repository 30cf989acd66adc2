import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Text } from './text';

/** The average width of a character in the `display` variant. */
const DISPLAY_CHARACTER_WIDTH = 30;

interface HeroFigureProps {
  value: string;
  /** Follows the value on its baseline: "per 100 km". */
  caption: string;
}

/** The one number that a screen is about. */
export function HeroFigure({ value, caption }: HeroFigureProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const fitsOneLine =
    value.length * DISPLAY_CHARACTER_WIDTH * fontScale <= width - 2 * SPACING.screen;
  return (
    <View style={styles.row}>
      <Text variant={fitsOneLine ? 'display' : 'displaySmall'}>{value}</Text>
      <Text variant="titleMedium" isSecondary>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
});
