import { useEffect, useReducer } from 'react';

import { useServices } from '../../platform/services';

/** Returns the whole seconds since `startTime`, and renders again every `intervalSeconds`. */
export function useElapsedSeconds(startTime: Date, intervalSeconds: number): number {
  const { clock } = useServices();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const interval = setInterval(forceRender, intervalSeconds * 1000);
    return () => clearInterval(interval);
  }, [intervalSeconds]);

  return Math.max(0, Math.floor((clock.now().getTime() - startTime.getTime()) / 1000));
}
