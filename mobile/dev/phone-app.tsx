import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { createDeviceServices } from '../src/platform/device-services';
import { openExpoDatabase } from '../src/platform/expo-database';
import type { Services } from '../src/platform/services';
import { App } from '../src/root/app';
import { getDevApiUrl } from './api-url';
import { consoleCrashReporter } from './console-crash-reporter';
import { openDemoDatabase } from './demo/demo-database';
import { createFakeAdSlot, SAMPLE_AD } from './fake-ad-slot';
import { createOneMinuteNotifier } from './notifier/one-minute-notifier';

const deviceServices = createDeviceServices();
const bundleUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);

const services: Services = {
  ...deviceServices,
  openDatabase: () =>
    process.env.EXPO_PUBLIC_DEMO === '1'
      ? openDemoDatabase(openExpoDatabase)
      : openExpoDatabase('tankwatt.db'),
  notifier:
    process.env.EXPO_PUBLIC_ONE_MINUTE_REMINDERS === '1'
      ? createOneMinuteNotifier(deviceServices.notifier, deviceServices.clock)
      : deviceServices.notifier,
  adSlot: createFakeAdSlot(SAMPLE_AD),
  crashReporter: consoleCrashReporter,
  apiUrl: getDevApiUrl(bundleUrl.hostname),
};

export function PhoneApp(): ReactElement {
  return <App services={services} />;
}
