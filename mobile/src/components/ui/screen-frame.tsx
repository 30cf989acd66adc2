import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MINIMUM_TOUCH_TARGET, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import { Text } from './text';

export interface ScreenHeaderProps {
  title?: string;
  /** Controls at the end of the header. Give the last `IconButton` `edge="end"`. */
  actions?: ReactNode;
}

interface ScreenFrameProps extends ScreenHeaderProps {
  titleVariant: 'headline' | 'titleLarge' | 'titleMedium';
  leading?: ReactNode;
  children: ReactNode;
}

/** The background, top inset and header of every screen. */
export function ScreenFrame({
  title,
  titleVariant,
  leading,
  actions,
  children,
}: ScreenFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <View style={styles.header}>
        <View style={[styles.titleGroup, Boolean(actions) && styles.titleGroupBesideActions]}>
          {leading}
          {title !== undefined && (
            <Text role="heading" variant={titleVariant} maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
          )}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: MINIMUM_TOUCH_TARGET + 2 * 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.screen,
    paddingVertical: 6,
  },
  titleGroup: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  titleGroupBesideActions: { maxWidth: '62%' },
  actions: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
