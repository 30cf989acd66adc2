import type { TFunction } from 'i18next';

import type { UnitSettings } from '../../domain/unit-settings';
import { createDateFormatter, type DateFormatter } from './date-formatter';
import { createNumberFormatter, type NumberFormatter } from './number-formatter';
import { createUnitFormatter, type UnitFormatter } from './unit-formatter';

/** Formats every number, amount, measurement and date that the app displays. */
export interface Formatter extends NumberFormatter, UnitFormatter, DateFormatter {
  /** The app's language with the device's region. */
  locale: string;
  /** For a month or weekday that starts a line, since many languages write them in lower case. */
  capitalizeText: (text: string) => string;
}

interface FormatterOptions {
  locale: string;
  uses24HourClock: boolean | null;
  settings: UnitSettings & { currency: string };
  t: TFunction;
}

export function createFormatter({
  locale,
  uses24HourClock,
  settings,
  t,
}: FormatterOptions): Formatter {
  const numberFormatter = createNumberFormatter(locale, settings.currency, t);
  return {
    locale,
    capitalizeText: (text) => text.charAt(0).toUpperCase() + text.slice(1),
    ...numberFormatter,
    ...createUnitFormatter(numberFormatter, settings, t),
    ...createDateFormatter(locale, uses24HourClock, t),
  };
}
