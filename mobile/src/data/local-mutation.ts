import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { usePublishDataChange } from './data-changes';
import { runInTransaction, type DataContext } from './data-context';
import { useDataContext } from './data-provider';

/** Runs `write` in one transaction and settles after the open screens have been refreshed. */
export function useLocalMutation<Result, Variables = void>(
  write: (context: DataContext, variables: Variables) => Result,
): UseMutationResult<Result, Error, Variables> {
  const dataContext = useDataContext();
  const publishDataChange = usePublishDataChange();

  return useMutation({
    networkMode: 'always',
    mutationFn: async (variables: Variables) =>
      runInTransaction(dataContext, (context) => write(context, variables)),
    onSuccess: () => publishDataChange('user'),
  });
}
