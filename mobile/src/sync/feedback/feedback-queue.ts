import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useDataChangeListener } from '../../data/data-changes';
import { useDataContext } from '../../data/data-provider';
import { useRefreshFeedbackItems } from '../../data/feedback/feedback-hooks';
import { useServices } from '../../platform/services';
import { useForegroundListener } from '../../platform/use-foreground-listener';
import { ApiError } from '../api/api-error';
import { QUEUE_RETRY_OPTIONS } from '../api/retry-policy';
import { useApiClient } from '../api/use-api-client';
import { useIsOnline } from '../use-is-online';
import { sendQueuedFeedback } from './send-queued-feedback';

/** Sends queued feedback at launch, on reconnect, on foreground and after a write. */
export function FeedbackQueue(): null {
  const { database } = useDataContext();
  const { crashReporter } = useServices();
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  const refreshFeedbackItems = useRefreshFeedbackItems();

  async function runQueue(): Promise<null> {
    if (apiClient === null) return null;
    try {
      await sendQueuedFeedback(database, apiClient);
      return null;
    } catch (error) {
      if (!(error instanceof ApiError)) crashReporter.reportError(error);
      throw error;
    } finally {
      await refreshFeedbackItems();
    }
  }

  const { refetch } = useQuery({
    ...QUEUE_RETRY_OPTIONS,
    queryKey: ['feedbackQueue'],
    queryFn: runQueue,
    enabled: false,
    // `refetch` replaces a scheduled retry only if the query has data.
    initialData: null,
  });

  function requestRun(): void {
    void refetch();
  }

  const handleOnline = useEffectEvent(requestRun);
  useEffect(() => {
    if (isOnline) handleOnline();
  }, [isOnline]);
  useForegroundListener(requestRun);
  useDataChangeListener(requestRun);

  return null;
}
