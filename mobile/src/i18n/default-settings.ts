import type { Settings } from '@tankwatt/contract';

import { CURRENCY_CODES } from '../domain/currency-codes';
import type { DeviceLocale } from '../platform/device-locale/device-locale';
import { matchLanguage } from './languages';

const DEFAULT_UNITS = {
  metric: { distanceUnit: 'km', volumeUnit: 'L', consumptionUnit: 'lPer100Km' },
  us: { distanceUnit: 'mi', volumeUnit: 'galUS', consumptionUnit: 'mpgUS' },
  uk: { distanceUnit: 'mi', volumeUnit: 'L', consumptionUnit: 'mpgUK' },
} as const;

export function getDefaultSettings(deviceLocale: DeviceLocale): Settings {
  return {
    currency: CURRENCY_CODES.find((code) => code === deviceLocale.currencyCode) ?? 'USD',
    ...DEFAULT_UNITS[deviceLocale.measurementSystem ?? 'metric'],
    theme: 'system',
    accent: 'green',
    language: matchLanguage(deviceLocale.languageTags).code,
  };
}
