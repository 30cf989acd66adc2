import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ErrorState } from './error-state';
import { Skeleton, type SkeletonProps } from './skeleton';

interface UnloadedStateProps {
  queries: readonly Pick<UseQueryResult, 'isError' | 'refetch'>[];
  skeletonBlocks: SkeletonProps['blocks'];
}

/** The error or loading state of content whose `queries` have not all succeeded. */
export function UnloadedState({ queries, skeletonBlocks }: UnloadedStateProps): ReactElement {
  if (queries.some((query) => query.isError)) {
    return <ErrorState onRetry={() => Promise.all(queries.map((query) => query.refetch()))} />;
  }
  return <Skeleton blocks={skeletonBlocks} />;
}
