import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDataChangeListener } from '../data/data-changes';
import { useDataContext } from '../data/data-provider';
import { useRefreshNotificationMarkers } from '../data/reminders/reminders-hooks';
import { useFormatter } from '../i18n/localization-provider';
import { useServices } from '../platform/services';
import { useForegroundListener } from '../platform/use-foreground-listener';
import { useNotificationPermissionQuery } from './permission-hooks';
import { reconcileNotifications, type ReconcileOptions } from './reconcile-notifications';

/** Reconciles at launch, on foreground, and when the data, language, units or permission change. */
export function useNotificationReconciliation(): void {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { database, clock } = useDataContext();
  const { notifier, crashReporter } = useServices();
  const refreshMarkers = useRefreshNotificationMarkers();
  const permissionQuery = useNotificationPermissionQuery();
  const isDenied = permissionQuery.data?.granted === false;
  const lastRunRef = useRef(Promise.resolve());

  const enqueueRun = useCallback(
    (options: ReconcileOptions) => {
      lastRunRef.current = lastRunRef.current
        .then(() => reconcileNotifications({ database, clock, notifier, t, formatter }, options))
        .then(refreshMarkers)
        .catch((error: unknown) => crashReporter.reportError(error));
    },
    [database, clock, notifier, t, formatter, refreshMarkers, crashReporter],
  );

  useEffect(() => enqueueRun({ reschedulesAll: true }), [enqueueRun, isDenied]);

  useForegroundListener(() => {
    void permissionQuery.refetch();
    enqueueRun({ reschedulesAll: true });
  });

  useDataChangeListener(() => enqueueRun({ reschedulesAll: false }));
}
