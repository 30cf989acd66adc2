import type { Settings } from '@tankwatt/contract';

import { CURRENCY_CODES } from '../domain/currency-codes';
import { getCustomaryConsumptionUnit } from '../domain/unit-settings';
import type { DeviceLocale } from '../platform/device-locale/device-locale';
import { matchLanguage } from './languages';

const DEFAULT_UNITS = {
  metric: { distanceUnit: 'km', volumeUnit: 'L' },
  us: { distanceUnit: 'mi', volumeUnit: 'galUS' },
  uk: { distanceUnit: 'mi', volumeUnit: 'L' },
} as const;

export function getDefaultSettings(deviceLocale: DeviceLocale): Settings {
  const units = DEFAULT_UNITS[deviceLocale.measurementSystem ?? 'metric'];
  return {
    currency: CURRENCY_CODES.find((code) => code === deviceLocale.currencyCode) ?? 'USD',
    ...units,
    consumptionUnit: getCustomaryConsumptionUnit(units),
    theme: 'system',
    accent: 'green',
    language: matchLanguage(deviceLocale.languageTags).code,
  };
}
