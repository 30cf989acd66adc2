import { useMemo } from 'react';

import { useServices } from '../../platform/services';
import { createApiClient, type ApiClient } from './api-client';

/** Returns null when the build has no server. */
export function useApiClient(): ApiClient | null {
  const { apiUrl } = useServices();
  return useMemo(() => (apiUrl === null ? null : createApiClient(apiUrl)), [apiUrl]);
}
