import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from './device-locale';

const MONDAY = 1;

export function getExpoDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ regionCode, currencyCode, measurementSystem }] = locales;
  const [{ firstWeekday, uses24hourClock }] = getCalendars();

  return {
    languageTags: locales.map((locale) => locale.languageTag),
    regionCode,
    currencyCode,
    measurementSystem,
    // expo-localization counts Sunday as 1.
    firstWeekday: firstWeekday === null ? MONDAY : firstWeekday - 1,
    uses24HourClock: uses24hourClock,
  };
}
