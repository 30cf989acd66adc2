import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent } from 'react';

import {
  useChangeListeners,
  type DataChangeListener,
  type DataChangeSource,
} from './data-provider';
import { LOCAL_QUERY_SCOPE } from './local-query';

/** Returns a function that refreshes every local query and then calls the change listeners. */
export function usePublishDataChange(): (source: DataChangeSource) => Promise<void> {
  const queryClient = useQueryClient();
  const changeListeners = useChangeListeners();

  return useCallback(
    async (source) => {
      // Inactive results are removed so that a form never opens with outdated default values.
      queryClient.removeQueries({ queryKey: [LOCAL_QUERY_SCOPE], type: 'inactive' });
      await queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_SCOPE] });
      changeListeners.forEach((listener) => listener(source));
    },
    [queryClient, changeListeners],
  );
}

export function useDataChangeListener(onChange: DataChangeListener): void {
  const changeListeners = useChangeListeners();
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    const listener: DataChangeListener = (source) => handleChange(source);
    changeListeners.add(listener);
    return () => {
      changeListeners.delete(listener);
    };
  }, [changeListeners]);
}
