import { useTranslation } from 'react-i18next';

import { useSettings } from '../../../data/settings/settings-hooks';
import {
  DISTANCE_INPUT,
  INTEGER_INPUT,
  type NumberInputFormat,
} from '../../../domain/text/number-input';
import { toStoredDistance } from '../../../domain/units';
import { useFormatter } from '../../../i18n/localization-provider';
import type { IntervalMeasure } from './interval-fields';

interface MeasurePresentation {
  label: string;
  suffix?: string;
  inputFormat: NumberInputFormat;
  /** Takes a value in days or in the displayed unit. */
  formatValue: (value: number) => string;
}

export function useIntervalMeasures(): Record<IntervalMeasure, MeasurePresentation> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { distanceUnit } = useSettings();
  return {
    days: {
      label: t('maintenance.reminder.days'),
      inputFormat: INTEGER_INPUT,
      formatValue: (count) => t('maintenance.reminder.dayCount', { count }),
    },
    distance: {
      label: t('common.distance'),
      suffix: formatter.distanceUnitLabel,
      inputFormat: DISTANCE_INPUT,
      formatValue: (distance) => formatter.formatDistance(toStoredDistance(distance, distanceUnit)),
    },
  };
}
