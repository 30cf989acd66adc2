import type { Settings } from '@tankwatt/contract';

import { createLocalization, type Localization } from '../src/i18n/localization';
import { TEST_SETTINGS } from './builders';

export function createTestLocalization(
  overrides: Partial<Settings> = {},
  regionCode = 'GB',
): Localization & { settings: Settings } {
  const settings = { ...TEST_SETTINGS, ...overrides };
  return { settings, ...createLocalization(settings, { regionCode, uses24HourClock: true }) };
}
