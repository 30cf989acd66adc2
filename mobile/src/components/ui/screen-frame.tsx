import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MINIMUM_TOUCH_TARGET, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import { Text } from './text';
import { useIsCompactScreen } from './use-is-compact-screen';
import { useIsLargeText } from './use-is-large-text';

const SMALLER_TITLE_VARIANTS = {
  headline: 'titleLarge',
  titleLarge: 'titleMedium',
  titleMedium: 'titleSmall',
} as const;

export interface ScreenHeaderProps {
  title?: string;
  /** Controls at the end of the header. Give the last `IconButton` `edge="end"`. */
  actions?: ReactNode;
}

interface ScreenFrameProps extends ScreenHeaderProps {
  titleVariant: keyof typeof SMALLER_TITLE_VARIANTS;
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
  const needsRoom = titleVariant === 'headline' || Boolean(actions);
  const variant =
    useIsCompactScreen() && needsRoom ? SMALLER_TITLE_VARIANTS[titleVariant] : titleVariant;
  const isLargeText = useIsLargeText();
  const isTitleBesideActions = Boolean(actions) && !isLargeText;
  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <View style={[styles.header, isLargeText && styles.wrappingHeader]}>
        <View style={[styles.titleGroup, isTitleBesideActions && styles.titleGroupBesideActions]}>
          {leading}
          {title !== undefined && (
            <Text role="heading" variant={variant} maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
          )}
        </View>
        <View style={[styles.actions, isTitleBesideActions && styles.actionsBesideTitle]}>
          {actions}
        </View>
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
    columnGap: 6,
    paddingHorizontal: SPACING.screen,
    paddingVertical: 6,
  },
  wrappingHeader: { flexWrap: 'wrap', alignContent: 'center' },
  // Yoga never wraps the only flexible child of a row, so the title must be flexible too.
  titleGroup: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  titleGroupBesideActions: { maxWidth: '62%' },
  actions: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  actionsBesideTitle: { flexBasis: 0 },
});
