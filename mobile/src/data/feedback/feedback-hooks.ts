import { type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { useLocalMutation } from '../local-mutation';
import { useLocalQuery, useRefreshLocalQueries } from '../local-query';
import {
  deleteFeedbackItem,
  insertFeedbackItem,
  listFeedbackItems,
  queueFeedback,
  setFeedbackState,
  type FeedbackFields,
  type FeedbackItem,
} from './feedback-repository';

const FEEDBACK_QUERY_NAME = 'feedbackItems';

export function useFeedbackItemsQuery(): UseQueryResult<FeedbackItem[]> {
  return useLocalQuery([FEEDBACK_QUERY_NAME], listFeedbackItems);
}

export function useRefreshFeedbackItems(): () => Promise<void> {
  return useRefreshLocalQueries(FEEDBACK_QUERY_NAME);
}

export function useQueueFeedbackMutation(): UseMutationResult<void, Error, FeedbackFields> {
  return useLocalMutation(queueFeedback);
}

export function useRetryFeedbackMutation(): UseMutationResult<void, Error, string> {
  return useLocalMutation(({ database }, id) => setFeedbackState(database, id, 'queued'));
}

export function useDeleteFeedbackMutation(): UseMutationResult<void, Error, string> {
  return useLocalMutation(({ database }, id) => deleteFeedbackItem(database, id));
}

export function useRestoreFeedbackMutation(): UseMutationResult<void, Error, FeedbackItem> {
  return useLocalMutation(({ database }, item) => insertFeedbackItem(database, item));
}
