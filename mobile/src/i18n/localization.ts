// Hermes has no Intl.PluralRules, and without it i18next selects the wrong plural form.
import 'intl-pluralrules';

import type { Settings } from '@tankwatt/contract';
import { createInstance, type i18n as I18n, type TFunction } from 'i18next';

import type { DeviceLocale } from '../platform/device-locale/device-locale';
import { loadCatalog } from './catalogs';
import { createFormatter, type Formatter } from './formatter/formatter';
import { getLanguage } from './languages';

export type LocalizationSettings = Omit<Settings, 'theme' | 'accent'>;

export interface Localization {
  i18n: I18n;
  t: TFunction;
  formatter: Formatter;
}

export function createLocalization(
  settings: LocalizationSettings,
  { regionCode, uses24HourClock }: Pick<DeviceLocale, 'regionCode' | 'uses24HourClock'>,
): Localization {
  const languageCode = getLanguage(settings.language).code;
  const i18n = createInstance();
  void i18n.init({
    lng: languageCode,
    // Every catalog is complete, so no second one is evaluated as a fallback.
    fallbackLng: false,
    resources: { [languageCode]: { translation: loadCatalog(languageCode) } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });

  const locale = regionCode === null ? languageCode : `${languageCode}-${regionCode}`;
  const formatter = createFormatter({ locale, uses24HourClock, settings, t: i18n.t });
  i18n.services.formatter?.add('number', (value: number) => formatter.formatNumber(value));
  return { i18n, t: i18n.t, formatter };
}
