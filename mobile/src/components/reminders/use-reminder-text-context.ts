import { useTranslation } from 'react-i18next';

import { toIsoDate } from '../../domain/dates';
import { useFormatter } from '../../i18n/localization-provider';
import { useServices } from '../../platform/services';
import type { ReminderTextContext } from './reminder-text';

export function useReminderTextContext(): ReminderTextContext {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { clock } = useServices();
  return { t, formatter, today: toIsoDate(clock.now()) };
}
