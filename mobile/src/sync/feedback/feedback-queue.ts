import { useEffect, useEffectEvent } from 'react';

import { useDataChangeListener } from '../../data/data-changes';
import { useDataContext } from '../../data/data-provider';
import { useRefreshFeedbackItems } from '../../data/feedback/feedback-hooks';
import { useForegroundListener } from '../../platform/use-foreground-listener';
import { useApiClient } from '../api/use-api-client';
import { useQueueQuery } from '../api/use-queue-query';
import { useIsOnline } from '../use-is-online';
import { sendQueuedFeedback } from './send-queued-feedback';

/** Sends queued feedback at launch, on reconnect, on foreground and after a write. */
export function FeedbackQueue(): null {
  const { database } = useDataContext();
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  const refreshFeedbackItems = useRefreshFeedbackItems();

  async function runQueue(): Promise<void> {
    if (apiClient === null) return;
    try {
      await sendQueuedFeedback(database, apiClient);
    } finally {
      await refreshFeedbackItems();
    }
  }

  const { refetch } = useQueueQuery('feedbackQueue', runQueue);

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
