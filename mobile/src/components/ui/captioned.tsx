import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Text } from './text';

interface CaptionedProps {
  caption: string | undefined;
  children: ReactNode;
}

/** Adds an explanation below a group of controls. */
export function Captioned({ caption, children }: CaptionedProps): ReactElement {
  return (
    <View style={styles.stack}>
      {children}
      {caption !== undefined && (
        <Text variant="bodySmall" isSecondary>
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACING.sm } });
