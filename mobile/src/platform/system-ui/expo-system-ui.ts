import { reloadAppAsync } from 'expo';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance, BackHandler, I18nManager } from 'react-native';

import type { HapticEffect, SystemUi } from './system-ui';

const HAPTIC_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  selection: () => Haptics.selectionAsync(),
};

/** A screen reader needs several gestures to reach the button of a message. */
const SCREEN_READER_TIMEOUT_FACTOR = 4;

async function getMessageTimeoutMs(defaultTimeoutMs: number): Promise<number> {
  const hasScreenReader = await AccessibilityInfo.isScreenReaderEnabled();
  return AccessibilityInfo.getRecommendedTimeoutMillis(
    hasScreenReader ? defaultTimeoutMs * SCREEN_READER_TIMEOUT_FACTOR : defaultTimeoutMs,
  );
}

/** Haptics and the window colour are cosmetic, and some devices reject them. */
function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => {});
}

/** Call it before the first render: the splash screen then stays until `hideSplashScreen`. */
export function createExpoSystemUi(): SystemUi {
  ignoreRejection(SplashScreen.preventAutoHideAsync());

  return {
    announce: (message) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
    getMessageTimeoutMs,
    hideSplashScreen: () => SplashScreen.hide(),
    interceptBackButton: (listener) => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
    openSettings: () => Linking.openSettings(),
    openUrl: async (url) => {
      await Linking.openURL(url);
    },
    playHaptic: (effect) => ignoreRejection(HAPTIC_PLAYERS[effect]()),
    setColorScheme: (preference) =>
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
    setRootBackgroundColor: (color) => ignoreRejection(setBackgroundColorAsync(color)),
    getLayoutDirection: () => (I18nManager.isRTL ? 'rtl' : 'ltr'),
    reloadWithLayoutDirection: async (direction) => {
      I18nManager.allowRTL(direction === 'rtl');
      I18nManager.forceRTL(direction === 'rtl');
      await reloadAppAsync(`Layout direction changed to ${direction}`);
    },
  };
}
