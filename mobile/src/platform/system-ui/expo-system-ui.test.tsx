import { reloadAppAsync } from 'expo';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance, BackHandler, I18nManager } from 'react-native';

import { createExpoSystemUi } from './expo-system-ui';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn() }));
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(async () => true),
  hide: jest.fn(),
}));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));

afterEach(() => jest.clearAllMocks());

it('holds the splash screen from the start', () => {
  createExpoSystemUi();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

it.each([
  ['hideSplashScreen', [], SplashScreen.hide, []],
  ['openSettings', [], Linking.openSettings, []],
  ['openUrl', ['https://example.com'], Linking.openURL, ['https://example.com']],
  ['playHaptic', ['success'], Haptics.notificationAsync, ['success']],
  ['playHaptic', ['error'], Haptics.notificationAsync, ['error']],
  ['playHaptic', ['impact'], Haptics.impactAsync, ['medium']],
  ['playHaptic', ['selection'], Haptics.selectionAsync, []],
  ['setRootBackgroundColor', ['#1b1a16'], setBackgroundColorAsync, ['#1b1a16']],
])('forwards %s %j to Expo', async (methodName, methodArguments, expoFunction, expected) => {
  await createExpoSystemUi()[methodName](...methodArguments);

  expect(expoFunction).toHaveBeenCalledWith(...expected);
});

it.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
] as const)('sets the %s theme as the colour scheme %s', (preference, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createExpoSystemUi().setColorScheme(preference);

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});

it.each([
  ['rtl', true],
  ['ltr', false],
] as const)('stores the direction %s and reloads', async (direction, expected) => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  await createExpoSystemUi().reloadWithLayoutDirection(direction);

  expect(allowRtl).toHaveBeenCalledWith(expected);
  expect(forceRtl).toHaveBeenCalledWith(expected);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('consumes a press of the back button that it intercepts', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  createExpoSystemUi().interceptBackButton(listener);

  const [, pressBackButton] = addEventListener.mock.lastCall;

  expect(pressBackButton()).toBe(true);
  expect(listener).toHaveBeenCalledTimes(1);
});

it('queues an announcement behind the current speech', () => {
  createExpoSystemUi().announce('Entry saved');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Entry saved',
    { queue: true },
  );
});

it.each([
  { hasScreenReader: false, systemMinimumMs: 0, expected: 8000 },
  { hasScreenReader: true, systemMinimumMs: 0, expected: 32_000 },
  { hasScreenReader: false, systemMinimumMs: 60_000, expected: 60_000 },
])(
  'adapts a message timeout to the accessibility settings: %j',
  async ({ hasScreenReader, systemMinimumMs, expected }) => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(hasScreenReader);
    jest
      .mocked(AccessibilityInfo.getRecommendedTimeoutMillis)
      .mockImplementation(async (timeoutMs) => Math.max(timeoutMs, systemMinimumMs));

    expect(await createExpoSystemUi().getMessageTimeoutMs(8000)).toBe(expected);
  },
);
