import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import type { LabeledAction } from './labeled-action';
import { Text } from './text';
import { TextButton } from './text-button';

interface SectionProps {
  title: string;
  /** Secondary text opposite the title. */
  caption?: string;
  action?: LabeledAction;
  children?: ReactNode;
}

export function Section({ title, caption, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="titleMedium">
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="bodySmall" isSecondary>
            {caption}
          </Text>
        )}
        {action && (
          <View style={styles.action}>
            <TextButton {...action} />
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  action: { marginVertical: -SPACING.md },
});
