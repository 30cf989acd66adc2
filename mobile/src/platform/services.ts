import type { QueryClient } from '@tanstack/react-query';
import { createContext, use, type ComponentType, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { AdSlot } from './ad-slot/ad-slot';
import type { Clock } from './clock';
import type { CrashReporter } from './crash-reporter/crash-reporter';
import type { Database } from './database';
import type { DatePicker } from './date-picker/date-picker';
import type { DeviceLocale } from './device-locale/device-locale';
import type { FileAccess } from './file-access/file-access';
import type { NetworkStatus } from './network-status/network-status';
import type { Notifier } from './notifier/notifier';
import type { SystemUi } from './system-ui/system-ui';
import type { TokenStore } from './token-store/token-store';

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export interface Services {
  openDatabase: () => Promise<Database>;
  queryClient: QueryClient;
  clock: Clock;
  generateId: () => string;
  deviceLocale: DeviceLocale;
  notifier: Notifier;
  adSlot: AdSlot;
  tokenStore: TokenStore;
  fileAccess: FileAccess;
  datePicker: DatePicker;
  networkStatus: NetworkStatus;
  crashReporter: CrashReporter;
  systemUi: SystemUi;
  /** The text input for use inside a bottom sheet. */
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  /** Null when the build has no server. */
  apiUrl: string | null;
  appVersion: string;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices must be called inside ServicesContext');
  return services;
}
