import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DataProvider } from '../data/data-provider';
import { ServicesContext, useServices, type Services } from '../platform/services';
import { FONT_ASSETS } from '../theme/font-assets';
import { routeContext } from './route-context';
import { StartupErrorScreen } from './startup-error-screen';
import { useDatabaseStartup } from './use-database-startup';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <AppContent />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

/** Renders nothing, behind the splash screen, until the fonts and the database are ready. */
function AppContent(): ReactElement | null {
  const { queryClient } = useServices();
  const { startup, retry } = useDatabaseStartup();
  // After a font error the app continues in the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const areFontsLoading = !areFontsLoaded && fontError === null;

  if (areFontsLoading || startup.status === 'pending') return null;
  if (startup.status === 'error') return <StartupErrorScreen error={startup.error} retry={retry} />;
  return (
    <DataProvider dataContext={startup.dataContext} queryClient={queryClient}>
      <ExpoRoot context={routeContext} />
    </DataProvider>
  );
}
