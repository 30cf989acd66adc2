import type { ServiceRecord, Vehicle } from '@tankwatt/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/card';
import { RowGroup } from '../../../components/ui/row-group';
import { Section } from '../../../components/ui/section';
import { Text } from '../../../components/ui/text';
import type { IsoDate } from '../../../domain/dates';
import type { ReminderStatus } from '../../../domain/reminders/status';
import { useFormatter } from '../../../i18n/localization-provider';
import { useToday } from '../../../platform/use-today';
import { ServiceRecordRow } from '../service-records/service-record-row';
import { ReminderRow } from './reminder-row';

interface SelectedDaySectionProps {
  date: IsoDate;
  statuses: readonly ReminderStatus[];
  serviceRecords: readonly ServiceRecord[];
  vehicles: readonly Vehicle[];
  onDone: (reminderId: string) => void;
}

export function SelectedDaySection({
  date,
  statuses,
  serviceRecords,
  vehicles,
  onDone,
}: SelectedDaySectionProps): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const { capitalizeText, formatDate } = useFormatter();
  const title = capitalizeText(formatDate(date, 'weekdayDayMonth'));

  if (statuses.length === 0 && serviceRecords.length === 0) {
    // The screen opens on today, where an empty section would displace the reminder lists.
    if (date === today) return null;
    return (
      <Section title={title}>
        <Card>
          <Text isSecondary>{t('maintenance.calendar.emptyDay')}</Text>
        </Card>
      </Section>
    );
  }
  return (
    <Section title={title}>
      <RowGroup dividerInset="tile">
        {statuses.map((status) => (
          <ReminderRow key={status.reminder.id} status={status} onDone={onDone} />
        ))}
        {serviceRecords.map((record) => (
          <ServiceRecordRow key={record.id} record={record} vehicles={vehicles} />
        ))}
      </RowGroup>
    </Section>
  );
}
