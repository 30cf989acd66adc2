import { useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { useLocalMutation } from '../local-mutation';
import { LOCAL_QUERY_SCOPE, useLocalQuery } from '../local-query';
import {
  deleteFeedbackItem,
  insertFeedbackItem,
  listFeedbackItems,
  queueFeedback,
  setFeedbackState,
  type FeedbackFields,
  type FeedbackItem,
} from './feedback-repository';

const FEEDBACK_ITEMS_KEY = 'feedbackItems';

export function useFeedbackItemsQuery(): UseQueryResult<FeedbackItem[]> {
  return useLocalQuery([FEEDBACK_ITEMS_KEY], listFeedbackItems);
}

export function useRefreshFeedbackItems(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_SCOPE, FEEDBACK_ITEMS_KEY] });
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
