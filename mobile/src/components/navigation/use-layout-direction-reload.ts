import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useDataContext } from '../../data/data-provider';
import { getDeviceState, updateDeviceState } from '../../data/device-state/device-state-repository';
import { useSettings } from '../../data/settings/settings-hooks';
import { getLanguage } from '../../i18n/languages';
import { useServices } from '../../platform/services';
import { useShowToast } from '../ui/toast-provider';

/**
 * Reloads the app once when the language needs the other layout direction, and asks for a restart
 * if that had no effect. Only screens without unsaved input call it, because a sync can change the
 * language at any time.
 */
export function useLayoutDirectionReload(): void {
  const { t } = useTranslation();
  const { systemUi, crashReporter } = useServices();
  const { database } = useDataContext();
  const showToast = useShowToast();
  const { direction } = getLanguage(useSettings().language);

  useFocusEffect(
    useCallback(() => {
      async function applyLayoutDirection(): Promise<void> {
        const { reloadedForDirection } = getDeviceState(database);
        if (systemUi.getLayoutDirection() === direction) {
          if (reloadedForDirection === null) return;
          updateDeviceState(database, { reloadedForDirection: null });
          // The other direction was stored for the next start, and is no longer needed.
          if (reloadedForDirection !== direction)
            await systemUi.reloadWithLayoutDirection(direction);
        } else if (reloadedForDirection === direction) {
          showToast({ message: t('settings.restartForLayout') });
        } else {
          updateDeviceState(database, { reloadedForDirection: direction });
          await systemUi.reloadWithLayoutDirection(direction);
        }
      }
      applyLayoutDirection().catch(crashReporter.reportError);
    }, [crashReporter, database, direction, showToast, systemUi, t]),
  );
}
