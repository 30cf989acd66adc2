import { QueryClient } from '@tanstack/react-query';
import { TextInput } from 'react-native';

import { runQueryUnlessStalled } from '../../dev/database-faults';
import { createFakeAdSlot } from '../../dev/fake-ad-slot';
import type { DeviceLocale } from '../../src/platform/device-locale/device-locale';
import type { Services } from '../../src/platform/services';
import type { SystemUi } from '../../src/platform/system-ui/system-ui';
import type { TestDataContext } from '../test-database';
import { fakeDatePicker } from './fake-date-picker';
import { createFakeFileAccess } from './fake-file-access';
import { createFakeNetworkStatus } from './fake-network-status';
import { createFakeNotifier } from './fake-notifier';
import { createFakeTokenStore } from './fake-token-store';

export function buildDeviceLocale(overrides: Partial<DeviceLocale> = {}): DeviceLocale {
  return {
    languageTags: ['en-GB'],
    regionCode: 'GB',
    currencyCode: 'EUR',
    measurementSystem: 'metric',
    firstWeekday: 1,
    uses24HourClock: true,
    ...overrides,
  };
}

function createFakeSystemUi(): jest.Mocked<SystemUi> {
  return {
    announce: jest.fn(),
    // With its default timeout, a toast could expire while Jest compiles the next screen.
    getMessageTimeoutMs: jest.fn().mockResolvedValue(600_000),
    hideSplashScreen: jest.fn(),
    interceptBackButton: jest.fn().mockReturnValue(() => {}),
    openSettings: jest.fn().mockResolvedValue(undefined),
    openUrl: jest.fn().mockResolvedValue(undefined),
    playHaptic: jest.fn(),
    setColorScheme: jest.fn(),
    setRootBackgroundColor: jest.fn(),
    getLayoutDirection: jest.fn().mockReturnValue('ltr'),
    reloadWithLayoutDirection: jest.fn().mockResolvedValue(undefined),
  };
}

/** An infinite `gcTime` starts no timers, which would keep Jest running. */
function createTestQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, persister: runQueryUnlessStalled, networkMode: 'online' },
      mutations: { gcTime: Infinity },
    },
  });
}

export function createFakeServices({ database, clock, generateId }: TestDataContext) {
  return {
    openDatabase: async () => database,
    queryClient: createTestQueryClient(),
    clock,
    generateId,
    deviceLocale: buildDeviceLocale(),
    notifier: createFakeNotifier(),
    adSlot: createFakeAdSlot(null),
    tokenStore: createFakeTokenStore(),
    fileAccess: createFakeFileAccess(),
    datePicker: fakeDatePicker,
    networkStatus: createFakeNetworkStatus(),
    crashReporter: { reportError: jest.fn() },
    systemUi: createFakeSystemUi(),
    SheetTextInput: TextInput,
    apiUrl: null,
    appVersion: '1.0.0',
  } satisfies Services;
}
