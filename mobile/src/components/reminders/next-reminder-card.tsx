import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useReminderStatusesQuery } from '../../data/reminders/reminders-hooks';
import { ListRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { DueReminderCard } from './due-reminder-card';
import { ReminderIcon } from './reminder-icon';
import { formatDueDetail, formatDueHeadline, formatUpcomingDetail } from './reminder-text';
import { useReminderTextContext } from './use-reminder-text-context';

/** The vehicle's most urgent reminder. Renders nothing when it has no open reminder. */
export function NextReminderCard({ vehicleId }: { vehicleId: string }): ReactElement | null {
  const textContext = useReminderTextContext();
  const status = useReminderStatusesQuery(vehicleId).data?.[0];
  if (!status?.nextTrigger) return null;

  const { reminder, urgency, nextTrigger } = status;
  const openReminder = (): void => router.navigate(`/reminders/${reminder.id}`);

  if (urgency !== 'upcoming') {
    return (
      <DueReminderCard
        headline={formatDueHeadline(reminder.title, nextTrigger, textContext)}
        detail={formatDueDetail(nextTrigger, textContext)}
        onPress={openReminder}
      />
    );
  }
  return (
    <RowGroup>
      <ListRow
        leading={<ReminderIcon urgency={urgency} />}
        title={reminder.title}
        subtitle={formatUpcomingDetail(nextTrigger, textContext)}
        hasChevron
        onPress={openReminder}
      />
    </RowGroup>
  );
}
