import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import { RowChevron } from './row-chevron';
import { RowContainer, type RowContainerProps } from './row-container';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface ValueRowProps extends RowContainerProps {
  label: string;
  value?: string;
  valueColor?: string;
  error?: string;
}

/** A setting or property with its current value. A pressable row shows a chevron. */
export function ValueRow({
  label,
  value,
  valueColor,
  error,
  ...containerProps
}: ValueRowProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(error ? `${label}, ${error}` : null);
  return (
    <RowContainer aria-label={[label, value, error].filter(Boolean).join(', ')} {...containerProps}>
      <View style={styles.content}>
        <Text>{label}</Text>
        {value !== undefined && (
          <Text variant="bodyLargeStrong" color={valueColor}>
            {value}
          </Text>
        )}
        {error !== undefined && (
          <Text role="alert" variant="bodySmall" color={colors.error.text} style={styles.error}>
            {error}
          </Text>
        )}
      </View>
      {containerProps.onPress && <RowChevron />}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  error: { width: '100%' },
});
