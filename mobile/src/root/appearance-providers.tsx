import type { Settings } from '@tankwatt/contract';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { LocalizationProvider } from '../i18n/localization-provider';
import { useServices } from '../platform/services';
import { ThemeProvider, useTheme } from '../theme/theme-provider';

interface AppearanceProvidersProps {
  settings: Settings;
  children: ReactNode;
}

/** Applies the language and theme, and then hides the splash screen. */
export function AppearanceProviders({
  settings,
  children,
}: AppearanceProvidersProps): ReactElement {
  const { systemUi } = useServices();

  useEffect(() => {
    systemUi.hideSplashScreen();
  }, [systemUi]);

  return (
    <LocalizationProvider settings={settings}>
      <ThemeProvider settings={settings}>
        <ThemedStatusBar />
        {children}
      </ThemeProvider>
    </LocalizationProvider>
  );
}

function ThemedStatusBar(): ReactElement {
  return <StatusBar style={useTheme().colorScheme === 'dark' ? 'light' : 'dark'} />;
}
