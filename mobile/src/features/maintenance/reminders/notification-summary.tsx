import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useReminderTextContext } from '../../../components/reminders/use-reminder-text-context';
import { Text } from '../../../components/ui/text';
import {
  useLatestOdometerQuery,
  useNotificationMarkerQuery,
} from '../../../data/reminders/reminders-hooks';
import { useNotificationPermissionQuery } from '../../../notifications/permission-hooks';
import { useServices } from '../../../platform/services';
import { formatNotificationSummary } from './notification-summary-text';
import type { ReminderFormControl, ReminderFormSchema } from './reminder-form-schema';

/** Lets the schema accept a form whose title is still empty. */
const PLACEHOLDER_TITLE = '-';

interface NotificationSummaryProps {
  control: ReminderFormControl;
  schema: ReminderFormSchema;
  vehicleId: string;
  /** Null for a new reminder. */
  reminderId: string | null;
}

/** Says when the reminder in the form will notify, once its due values are valid. */
export function NotificationSummary({
  control,
  schema,
  vehicleId,
  reminderId,
}: NotificationSummaryProps): ReactElement | null {
  const textContext = useReminderTextContext();
  const now = useServices().clock.now();
  const values = useWatch({ control });
  const odometerKm = useLatestOdometerQuery(vehicleId).data ?? null;
  const marker = useNotificationMarkerQuery(reminderId).data;
  const permission = useNotificationPermissionQuery().data;

  const schedule = schema.safeParse({ ...values, title: PLACEHOLDER_TITLE }).data;
  if (schedule === undefined || odometerKm === null || marker === undefined) return null;

  const isDelivered = marker !== null && (marker.deliveryTime ?? now) <= now;
  const state = {
    now,
    odometerKm,
    notifiedThresholdKey: isDelivered ? marker.thresholdKey : null,
    isPermissionDenied: permission?.granted === false && !permission.canAskAgain,
  };
  return (
    <Text variant="bodySmall" isSecondary>
      {formatNotificationSummary(schedule, state, textContext)}
    </Text>
  );
}
