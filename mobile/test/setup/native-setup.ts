import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

// `require.context` exists only in Metro.
jest.mock('../../src/root/route-context', () => {
  const { requireContext } = jest.requireActual('expo-router/internal/testing');
  return { routeContext: requireContext(`${__dirname}/../../src/app`) };
});

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
  createURL: (path: string) => `tankwatt://${path}`,
  addEventListener: () => ({ remove: () => {} }),
}));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The measurements of FlashList's own jestSetup.js, which in 2.0.2 also makes FlashList undefined.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}));

// FlashList renders again a frame after its first layout, outside `act`, only to call `onLoad`.
jest.mock('@shopify/flash-list/dist/recyclerview/hooks/useOnLoad', () => ({
  useOnListLoad: () => ({ isLoaded: true }),
}));

jest.mock(
  '@gorhom/bottom-sheet/src/components/bottomSheet',
  () => jest.requireActual('../fakes/fake-bottom-sheet').FakeBottomSheet,
);
jest.mock('@gorhom/bottom-sheet/src/components/bottomSheetScrollable', () => ({
  BottomSheetScrollView: jest.requireActual('react-native').ScrollView,
}));

setUpTests();
// With an empty cache, a navigation also compiles its destination.
configure({ asyncUtilTimeout: 45_000 });

// Query results reach components from a timer, outside the event that requested them.
notifyManager.setNotifyFunction((notify) => act(notify));

// react-query never cancels the delay before a retry, which would keep the Jest worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

// The charts run a 500 ms animation that they do not stop when they unmount.
Platform.constants.isDisableAnimations = true;
