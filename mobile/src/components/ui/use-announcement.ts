import { useEffect } from 'react';

import { useServices } from '../../platform/services';

/** Has a screen reader speak `message` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | null): void {
  const { systemUi } = useServices();

  useEffect(() => {
    if (message !== null) systemUi.announce(message);
  }, [message, systemUi]);
}
