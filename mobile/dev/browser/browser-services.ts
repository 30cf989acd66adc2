import { QueryClient } from '@tanstack/react-query';
import { TextInput } from 'react-native';
import { v4 as generateUuid } from 'uuid';

import { version } from '../../package.json';
import { systemClock } from '../../src/platform/clock';
import type { Services } from '../../src/platform/services';
import { getDevApiUrl } from '../api-url';
import { consoleCrashReporter } from '../console-crash-reporter';
import { runQueryUnlessStalled } from '../database-faults';
import { openDemoDatabase } from '../demo/demo-database';
import { createFakeAdSlot, SAMPLE_AD } from '../fake-ad-slot';
import { createPreviewNotifier } from '../notifier/preview-notifier';
import { openBrowserDatabase } from './browser-database';
import { browserDatePicker } from './browser-date-picker';
import { browserFileAccess } from './browser-file-access';
import { getBrowserLocale } from './browser-locale';
import { browserNetworkStatus } from './browser-network-status';
import { browserSystemUi } from './browser-system-ui';
import { createBrowserTokenStore } from './browser-token-store';
import { TOKEN_STORAGE_KEY } from './preview-options';

/** Navigation drops `?demo` from the address, so the tab remembers it until `?demo=off`. */
function resolveDemoMode(): boolean {
  const parameter = new URLSearchParams(location.search).get('demo');
  if (parameter !== null) sessionStorage.setItem('isDemo', String(parameter !== 'off'));
  return sessionStorage.getItem('isDemo') === 'true';
}

export function createBrowserServices(): Services {
  const {
    now,
    apiUrl = getDevApiUrl(location.hostname),
    showsAd = true,
  } = window.previewOptions ?? {};
  const clock = now === undefined ? systemClock : { now: () => new Date(now) };
  const isDemo = resolveDemoMode();

  return {
    openDatabase: () =>
      isDemo ? openDemoDatabase(openBrowserDatabase) : openBrowserDatabase('tankwatt.db'),
    queryClient: new QueryClient({
      defaultOptions: { queries: { persister: runQueryUnlessStalled, networkMode: 'online' } },
    }),
    clock,
    generateId: () => generateUuid(),
    deviceLocale: getBrowserLocale(),
    notifier: createPreviewNotifier(clock),
    adSlot: createFakeAdSlot(showsAd ? SAMPLE_AD : null),
    tokenStore: createBrowserTokenStore(isDemo ? `demo-${TOKEN_STORAGE_KEY}` : TOKEN_STORAGE_KEY),
    fileAccess: browserFileAccess,
    datePicker: browserDatePicker,
    networkStatus: browserNetworkStatus,
    crashReporter: consoleCrashReporter,
    systemUi: browserSystemUi,
    SheetTextInput: TextInput,
    apiUrl,
    appVersion: version,
  };
}
