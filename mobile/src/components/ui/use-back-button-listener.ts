import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../platform/services';

/**
 * Calls `listener` in place of Android's back navigation while the screen is focused. Of several
 * listeners, the one that mounted last is called.
 */
export function useBackButtonListener(listener: (() => void) | undefined): void {
  const { systemUi } = useServices();
  const isActive = useIsFocused() && listener !== undefined;
  const handlePress = useEffectEvent(() => listener?.());

  useEffect(() => {
    if (isActive) return systemUi.interceptBackButton(() => handlePress());
  }, [isActive, systemUi]);
}
