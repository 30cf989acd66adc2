import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDataChangeListener } from '../data/data-changes';
import { useDataContext } from '../data/data-provider';
import { LOCAL_QUERY_SCOPE } from '../data/local-query';
import { NOTIFICATION_MARKER_QUERY_NAME } from '../data/reminders/reminders-hooks';
import { useFormatter } from '../i18n/localization-provider';
import { useServices } from '../platform/services';
import { useForegroundListener } from '../platform/use-foreground-listener';
import { useNotificationPermissionQuery } from './permission-hooks';
import { reconcileNotifications, type ReconcileOptions } from './reconcile-notifications';

const MARKER_QUERY_KEY = [LOCAL_QUERY_SCOPE, NOTIFICATION_MARKER_QUERY_NAME];

/** Reconciles at launch, on foreground, and when the data, language, units or permission change. */
export function useNotificationReconciliation(): void {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { database, clock } = useDataContext();
  const { notifier, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const permissionQuery = useNotificationPermissionQuery();
  const isDenied = permissionQuery.data?.granted === false;
  const lastRunRef = useRef(Promise.resolve());

  const enqueueRun = useCallback(
    (options: ReconcileOptions) => {
      lastRunRef.current = lastRunRef.current
        .then(() => reconcileNotifications({ database, clock, notifier, t, formatter }, options))
        .then(() => queryClient.invalidateQueries({ queryKey: MARKER_QUERY_KEY }))
        .catch((error: unknown) => crashReporter.reportError(error));
    },
    [database, clock, notifier, t, formatter, queryClient, crashReporter],
  );

  useEffect(() => enqueueRun({ reschedulesAll: true }), [enqueueRun, isDenied]);

  useForegroundListener(() => {
    void permissionQuery.refetch();
    enqueueRun({ reschedulesAll: true });
  });

  useDataChangeListener(() => enqueueRun({ reschedulesAll: false }));
}
