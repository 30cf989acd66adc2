import {
  findOldestQueuedFeedbackItem,
  setFeedbackState,
  type FeedbackItem,
} from '../../data/feedback/feedback-repository';
import type { Database } from '../../platform/database';
import type { ApiClient } from '../api/api-client';
import { ApiError } from '../api/api-error';
import { isRetryableError } from '../api/retry-policy';

async function sendItem(
  database: Database,
  apiClient: ApiClient,
  { id, text, contact, createdAt }: FeedbackItem,
): Promise<void> {
  try {
    await apiClient.sendFeedback({ id, text, contact, createdAt });
    setFeedbackState(database, id, 'sent');
  } catch (error) {
    if (!(error instanceof ApiError) || isRetryableError(error)) throw error;
    setFeedbackState(database, id, 'failed', { code: error.code, message: error.message });
  }
}

/**
 * Sends the queued items in order, and rejects at the first error that is worth a retry. Repeated
 * and overlapping calls are safe, because the server stores each id once.
 */
export async function sendQueuedFeedback(database: Database, apiClient: ApiClient): Promise<void> {
  let item = findOldestQueuedFeedbackItem(database);
  while (item !== null) {
    await sendItem(database, apiClient, item);
    item = findOldestQueuedFeedbackItem(database);
  }
}
