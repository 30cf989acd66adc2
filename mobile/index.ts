import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createFeedAdSlot } from './src/platform/ad-slot/feed-ad-slot';
import { createSentryCrashReporter } from './src/platform/crash-reporter/sentry-crash-reporter';
import { createDeviceServices } from './src/platform/device-services';
import { openExpoDatabase } from './src/platform/expo-database';
import type { Services } from './src/platform/services';
import { App } from './src/root/app';

const services: Services = {
  crashReporter: createSentryCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
  openDatabase: () => openExpoDatabase('tankwatt.db'),
  adSlot: createFeedAdSlot(process.env.EXPO_PUBLIC_AD_FEED_URL),
  apiUrl: process.env.EXPO_PUBLIC_API_URL || null,
  ...createDeviceServices(),
};

registerRootComponent(() => createElement(App, { services }));
