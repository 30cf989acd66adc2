import type { ThemePreference } from '@tankwatt/contract';

export type HapticEffect = 'success' | 'error' | 'impact' | 'selection';
export type LayoutDirection = 'ltr' | 'rtl';

export interface SystemUi {
  /** Has a running screen reader speak `message`. */
  announce: (message: string) => void;
  /** Returns how long a transient message stays, given the user's accessibility settings. */
  getMessageTimeoutMs: (defaultTimeoutMs: number) => Promise<number>;
  hideSplashScreen: () => void;
  /** Calls `listener` in place of Android's back navigation. Returns the unsubscribe function. */
  interceptBackButton: (listener: () => void) => () => void;
  openSettings: () => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  playHaptic: (effect: HapticEffect) => void;
  /** Themes the keyboard and native dialogs. */
  setColorScheme: (preference: ThemePreference) => void;
  setRootBackgroundColor: (color: string) => void;
  getLayoutDirection: () => LayoutDirection;
  /** Stores `direction` and reloads the app, because React Native reads it only at start. */
  reloadWithLayoutDirection: (direction: LayoutDirection) => Promise<void>;
}
