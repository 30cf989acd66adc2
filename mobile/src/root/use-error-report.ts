import { useEffect } from 'react';

import { useServices } from '../platform/services';

export function useErrorReport(error: unknown): void {
  const { crashReporter } = useServices();

  useEffect(() => {
    crashReporter.reportError(error);
  }, [crashReporter, error]);
}
