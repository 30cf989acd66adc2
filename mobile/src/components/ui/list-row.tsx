import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { RowChevron } from './row-chevron';
import { RowContainer, type RowContainerProps } from './row-container';
import { Text } from './text';

interface ListRowProps extends RowContainerProps {
  /** An `IconTile` or an icon. */
  leading?: ReactNode;
  title: string;
  titleColor?: string;
  /** Opposite the title. */
  value?: string;
  subtitle?: string;
  /** Opposite the subtitle. */
  valueCaption?: string;
  /** Further lines below the subtitle. */
  children?: ReactNode;
  /** A badge or indicator; use `action` for a button. */
  trailing?: ReactNode;
  hasChevron?: boolean;
}

/** A record or destination. A value that does not fit beside its text wraps below it. */
export function ListRow({
  leading,
  title,
  titleColor,
  value,
  subtitle,
  valueCaption,
  children,
  trailing,
  hasChevron = false,
  ...containerProps
}: ListRowProps): ReactElement {
  return (
    <RowContainer {...containerProps}>
      {leading}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="bodyLargeStrong" color={titleColor}>
            {title}
          </Text>
          {value !== undefined && (
            <Text variant="bodyLargeStrong" isNumeric>
              {value}
            </Text>
          )}
        </View>
        {subtitle !== undefined && (
          <View style={styles.line}>
            <Text variant="bodySmall" isSecondary>
              {subtitle}
            </Text>
            {valueCaption !== undefined && (
              <Text variant="bodySmall" isSecondary>
                {valueCaption}
              </Text>
            )}
          </View>
        )}
        {children}
      </View>
      {trailing}
      {hasChevron && <RowChevron />}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
