import type { Reminder } from '@tankwatt/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDueDetail } from '../../../components/reminders/reminder-text';
import { useReminderTextContext } from '../../../components/reminders/use-reminder-text-context';
import { RowGroup } from '../../../components/ui/row-group';
import { SelectRow } from '../../../components/ui/select-row';
import { ValueRow } from '../../../components/ui/value-row';
import {
  useReminderQuery,
  useReminderStatusesQuery,
} from '../../../data/reminders/reminders-hooks';

interface LinkedReminderRowProps {
  vehicleId: string;
  reminderId: string | null;
  onSelect: (reminder: Reminder | null) => void;
}

/** Chooses the open reminder that the service completes, or names the one that is already done. */
export function LinkedReminderRow({
  vehicleId,
  reminderId,
  onSelect,
}: LinkedReminderRowProps): ReactElement | null {
  const { t } = useTranslation();
  const textContext = useReminderTextContext();
  const statuses = useReminderStatusesQuery(vehicleId).data ?? [];
  const linkedReminder = useReminderQuery(reminderId).data;

  if (linkedReminder?.state === 'done') {
    return (
      <RowGroup>
        <ValueRow label={t('maintenance.reminder.markedDone')} value={linkedReminder.title} />
      </RowGroup>
    );
  }
  if (statuses.length === 0) return null;

  const reminderOptions = statuses.map(({ reminder, nextTrigger }) => ({
    value: reminder.id,
    label: reminder.title,
    description: nextTrigger ? formatDueDetail(nextTrigger, textContext) : undefined,
  }));
  return (
    <RowGroup>
      <SelectRow<string | null>
        label={t('maintenance.service.completesReminder')}
        options={[{ value: null, label: t('common.none') }, ...reminderOptions]}
        value={reminderId}
        onSelect={(id) =>
          onSelect(statuses.find(({ reminder }) => reminder.id === id)?.reminder ?? null)
        }
      />
    </RowGroup>
  );
}
