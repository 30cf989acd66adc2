import type { Settings } from '@tankwatt/contract';
import { createContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { getDefaultSettings } from '../../i18n/default-settings';
import { useServices } from '../../platform/services';
import { useDataContext } from '../data-provider';
import { useLocalQuery } from '../local-query';
import { getStoredSettings } from './settings-repository';

export const SettingsContext = createContext<Settings | null>(null);

export function SettingsProvider({ children }: { children: ReactNode }): ReactElement {
  const { deviceLocale } = useServices();
  const { database } = useDataContext();
  // Read synchronously, so that the first frame already has the user's theme and language.
  const [initialSettings] = useState(() => getStoredSettings(database));
  const storedSettings = useLocalQuery(['settings'], getStoredSettings).data ?? initialSettings;
  const settings = useMemo(
    () => ({ ...getDefaultSettings(deviceLocale), ...storedSettings }),
    [deviceLocale, storedSettings],
  );

  return <SettingsContext value={settings}>{children}</SettingsContext>;
}
