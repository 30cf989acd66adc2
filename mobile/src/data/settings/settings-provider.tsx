import type { Settings } from '@tankwatt/contract';
import { createContext, useMemo, type ReactElement, type ReactNode } from 'react';

import { getDefaultSettings } from '../../i18n/default-settings';
import { useServices } from '../../platform/services';
import { useLocalValue } from '../local-query';
import { getStoredSettings } from './settings-repository';

export const SettingsContext = createContext<Settings | null>(null);

export function SettingsProvider({ children }: { children: ReactNode }): ReactElement {
  const { deviceLocale } = useServices();
  const storedSettings = useLocalValue(['settings'], getStoredSettings);
  const settings = useMemo(
    () => ({ ...getDefaultSettings(deviceLocale), ...storedSettings }),
    [deviceLocale, storedSettings],
  );

  return <SettingsContext value={settings}>{children}</SettingsContext>;
}
