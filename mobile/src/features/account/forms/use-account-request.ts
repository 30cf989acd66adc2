import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useServices } from '../../../platform/services';
import { ApiError } from '../../../sync/api/api-error';

export interface RequestState {
  isPending: boolean;
  error: Error | null;
}

interface AccountRequest<Values> extends RequestState {
  /** Does nothing while a request is pending, so that a double tap sends one. */
  send: (values: Values) => void;
}

/** A request that the user waits for. Offline it fails at once, and it is never retried. */
export function useAccountRequest<Values = void>(
  sendRequest: (values: Values) => Promise<void>,
  onError?: (error: Error) => void,
): AccountRequest<Values> {
  const { crashReporter, systemUi } = useServices();
  const isSendingRef = useRef(false);
  const { mutate, isPending, error } = useMutation({
    networkMode: 'always',
    mutationFn: sendRequest,
    onError: (requestError) => {
      if (!(requestError instanceof ApiError)) crashReporter.reportError(requestError);
      systemUi.playHaptic('error');
      onError?.(requestError);
    },
    onSettled: () => {
      isSendingRef.current = false;
    },
  });

  function send(values: Values): void {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    mutate(values);
  }

  return { send, isPending, error };
}
