import type { DeviceLocale } from '../../src/platform/device-locale/device-locale';

/** A browser reports no currency or units, so the preview knows those of a few regions. */
const REGION_DEFAULTS: Record<string, Partial<DeviceLocale>> = {
  US: { currencyCode: 'USD', measurementSystem: 'us', firstWeekday: 0 },
  GB: { currencyCode: 'GBP', measurementSystem: 'uk' },
  IN: { currencyCode: 'INR', firstWeekday: 0 },
  JP: { currencyCode: 'JPY', firstWeekday: 0 },
  TH: { currencyCode: 'THB', firstWeekday: 0 },
};

export function getBrowserLocale(): DeviceLocale {
  const regionCode = new Intl.Locale(navigator.language).maximize().region ?? null;
  return {
    languageTags: [...navigator.languages],
    regionCode,
    currencyCode: 'EUR',
    measurementSystem: 'metric',
    firstWeekday: 1,
    uses24HourClock: null,
    ...REGION_DEFAULTS[regionCode ?? ''],
  };
}
