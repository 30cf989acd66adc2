import type { Settings } from '@tankwatt/contract';
import type { TFunction } from 'i18next';

import type { IsoDate } from '../../../domain/dates';
import type { Formatter } from '../../../i18n/formatter/formatter';
import { createColors } from '../../../theme/colors';

/** How a report is presented: the user's language, units, currency and region. */
export interface ReportContext {
  t: TFunction;
  formatter: Formatter;
  settings: Settings;
  regionCode: string | null;
  today: IsoDate;
}

/** A report looks the same whatever the app's theme and accent are. */
export const REPORT_COLORS = createColors('light', 'green');
