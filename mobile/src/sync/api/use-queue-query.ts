import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../platform/services';
import { ApiError } from './api-error';
import { calculateRetryDelayMs, isRetryableError } from './retry-policy';

/**
 * Returns a query whose `refetch` calls `runQueue`. react-query pauses it offline, and retries it
 * with backoff until it succeeds or is refused.
 */
export function useQueueQuery(name: string, runQueue: () => Promise<void>): UseQueryResult<null> {
  const { crashReporter } = useServices();

  return useQuery<null, Error>({
    queryKey: [name],
    queryFn: async () => {
      try {
        await runQueue();
        return null;
      } catch (error) {
        if (!(error instanceof ApiError)) crashReporter.reportError(error);
        throw error;
      }
    },
    enabled: false,
    // `refetch` replaces a scheduled retry only if the query has data.
    initialData: null,
    retry: (_retryIndex, error) => isRetryableError(error),
    retryDelay: calculateRetryDelayMs,
  });
}
