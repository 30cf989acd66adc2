import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Illustration, type IllustrationName } from '../illustrations/illustration';
import { Card } from './card';
import { Text } from './text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Illustration name={illustration} />
      <View style={styles.texts}>
        <Text role="heading" variant="titleLarge" isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text isSecondary isCentered>
            {message}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xl, gap: SPACING.screen },
  texts: { gap: SPACING.sm },
});
