import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { version } from '../../package.json';
import { systemClock } from './clock';
import { androidDatePicker, iosDatePicker } from './date-picker/native-date-picker';
import { getExpoDeviceLocale } from './device-locale/expo-device-locale';
import { expoFileAccess } from './file-access/expo-file-access';
import { createNetInfoNetworkStatus } from './network-status/netinfo-network-status';
import { createExpoNotifier } from './notifier/expo-notifier';
import type { Services } from './services';
import { createExpoSystemUi } from './system-ui/expo-system-ui';
import { expoTokenStore } from './token-store/expo-token-store';

type DeviceServices = Omit<Services, 'openDatabase' | 'adSlot' | 'crashReporter' | 'apiUrl'>;

/** Returns the services that need no configuration. The entry point adds the others. */
export function createDeviceServices(): DeviceServices {
  return {
    queryClient: new QueryClient(),
    clock: systemClock,
    generateId: randomUUID,
    deviceLocale: getExpoDeviceLocale(),
    notifier: createExpoNotifier(),
    tokenStore: expoTokenStore,
    fileAccess: expoFileAccess,
    datePicker: Platform.OS === 'ios' ? iosDatePicker : androidDatePicker,
    networkStatus: createNetInfoNetworkStatus(),
    systemUi: createExpoSystemUi(),
    // The library types the ref as gesture-handler's wrapper, which forwards it to a TextInput.
    SheetTextInput: BottomSheetTextInput as Services['SheetTextInput'],
    appVersion: version,
  };
}
