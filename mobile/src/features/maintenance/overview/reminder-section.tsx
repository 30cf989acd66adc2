import type { ReactElement } from 'react';

import { RowGroup } from '../../../components/ui/row-group';
import { Section } from '../../../components/ui/section';
import type { ReminderStatus } from '../../../domain/reminders/status';
import { ReminderRow } from './reminder-row';

interface ReminderSectionProps {
  title: string;
  statuses: readonly ReminderStatus[];
  onDone: (reminderId: string) => void;
}

export function ReminderSection({
  title,
  statuses,
  onDone,
}: ReminderSectionProps): ReactElement | null {
  if (statuses.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup dividerInset="tile">
        {statuses.map((status) => (
          <ReminderRow
            key={status.reminder.id}
            status={status}
            onDone={status.urgency === 'upcoming' ? undefined : onDone}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
