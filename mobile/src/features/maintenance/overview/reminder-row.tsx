import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReminderIcon } from '../../../components/reminders/reminder-icon';
import {
  formatDueDate,
  formatRemainder,
  type ReminderTextContext,
} from '../../../components/reminders/reminder-text';
import { useReminderTextContext } from '../../../components/reminders/use-reminder-text-context';
import { ListRow } from '../../../components/ui/list-row';
import { Text } from '../../../components/ui/text';
import { TextButton } from '../../../components/ui/text-button';
import type { ReminderStatus } from '../../../domain/reminders/status';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme-provider';

interface ReminderRowProps {
  status: ReminderStatus;
  /** Adds a Done button. */
  onDone?: (reminderId: string) => void;
}

export function ReminderRow({ status, onDone }: ReminderRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const textContext = useReminderTextContext();
  const { reminder, urgency, nextTrigger } = status;
  const remainder = nextTrigger ? formatRemainder(nextTrigger, textContext) : undefined;
  const estimatedDate = nextTrigger?.kind === 'odometer' ? nextTrigger.date : null;

  return (
    <ListRow
      leading={<ReminderIcon urgency={urgency} />}
      title={reminder.title}
      subtitle={formatSubtitle(status, textContext)}
      valueCaption={onDone ? undefined : remainder}
      onPress={() => router.navigate(`/reminders/${reminder.id}`)}
      action={
        onDone && (
          <TextButton
            label={t('common.done')}
            accessibilityLabel={t('maintenance.reminder.markNamedDone', { title: reminder.title })}
            onPress={() => onDone(reminder.id)}
          />
        )
      }
    >
      <View style={styles.details}>
        {urgency !== 'upcoming' && (
          <Text variant="labelMedium" color={colors.warning.text}>
            {remainder}
          </Text>
        )}
        {estimatedDate !== null && (
          <Text variant="bodySmall" isSecondary>
            {t('maintenance.row.estimatedDate', {
              date: formatDueDate(estimatedDate, textContext),
            })}
          </Text>
        )}
      </View>
    </ListRow>
  );
}

function formatSubtitle(
  { vehicleName: vehicle, nextTrigger }: ReminderStatus,
  context: ReminderTextContext,
): string {
  const { t, formatter } = context;
  if (nextTrigger === null) return vehicle;
  if (nextTrigger.kind === 'date') {
    const date = formatDueDate(nextTrigger.date, context);
    return t('common.pair', { first: vehicle, second: date });
  }
  const odometer = formatter.formatDistance(nextTrigger.dueOdometerKm);
  return t('maintenance.row.vehicleAndOdometer', { vehicle, odometer });
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
