import type { Settings } from '@tankwatt/contract';

import { createLocalization, type Localization } from '../src/i18n/localization';

export const TEST_SETTINGS: Settings = {
  currency: 'EUR',
  distanceUnit: 'km',
  volumeUnit: 'L',
  consumptionUnit: 'lPer100Km',
  theme: 'system',
  accent: 'green',
  language: 'en',
};

export function createTestLocalization(
  overrides: Partial<Settings> = {},
  regionCode = 'GB',
): Localization & { settings: Settings } {
  const settings = { ...TEST_SETTINGS, ...overrides };
  return { settings, ...createLocalization(settings, { regionCode, uses24HourClock: true }) };
}
