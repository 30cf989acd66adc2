import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRoleName } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import type { LabeledAction } from './labeled-action';
import { Text } from './text';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

const VERTICAL_PADDING = 14;

interface BannerProps {
  colorRole: ColorRoleName;
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: LabeledAction;
}

/** An inline status, warning or error. */
export function Banner({
  colorRole,
  icon: Icon,
  title,
  message,
  action,
}: BannerProps): ReactElement {
  const { container, text } = useTheme().colors[colorRole];
  useAnnouncement(title);
  return (
    <View style={[styles.banner, { backgroundColor: container }]}>
      <Icon size={20} color={text} />
      <View style={styles.content}>
        <View accessible role="alert" style={styles.texts}>
          <Text variant="labelLarge" color={text}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="bodySmall" color={text}>
              {message}
            </Text>
          )}
        </View>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="labelLarge" color={text} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: RADII.lg,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  texts: { flexShrink: 1, gap: 2 },
  action: { flexShrink: 1, paddingVertical: VERTICAL_PADDING, marginVertical: -VERTICAL_PADDING },
  actionLabel: { textDecorationLine: 'underline' },
});
