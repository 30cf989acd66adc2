import { Redirect } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { AdBanner } from '../../components/ads/ad-banner';
import { TabBar } from '../../components/navigation/tab-bar';
import { useLayoutDirectionReload } from '../../components/navigation/use-layout-direction-reload';
import { ToastAnchor } from '../../components/ui/toast-anchor';
import { useDeviceState } from '../../data/device-state/device-state-hooks';
import { useTheme } from '../../theme/theme-provider';

export function TabsLayout(): ReactElement {
  const { isOnboarded } = useDeviceState();
  useLayoutDirectionReload();

  if (!isOnboarded) return <Redirect href="/onboarding" />;
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabsFooter {...props} />}>
      <Tabs.Screen name="index" />
    </Tabs>
  );
}

function TabsFooter({ state, navigation }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const selectedRouteName = state.routes[state.index]?.name;
  return (
    <ToastAnchor style={{ backgroundColor: colors.background }}>
      {selectedRouteName !== 'more' && <AdBanner />}
      <TabBar
        selectedRouteName={selectedRouteName}
        onSelect={(routeName) => navigation.navigate(routeName, undefined, { merge: true })}
      />
    </ToastAnchor>
  );
}
