import { useTranslation } from 'react-i18next';

import { toIsoDate } from '../../domain/dates';
import { useFormatter } from '../../i18n/localization-provider';
import { useToday } from '../../platform/use-today';

/** Returns a function that formats a time as "Today, 09:41". */
export function useFormatSyncTime(): (time: Date) => string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();

  return (time) =>
    t('common.pair', {
      first: formatter.formatRelativeDate(toIsoDate(time), today),
      second: formatter.formatTime(time),
    });
}
