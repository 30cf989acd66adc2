import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider as NavigationThemeProvider,
} from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../theme/metrics';
import { useTheme } from '../theme/theme-provider';
import { RenderErrorScreen } from './render-error-screen';

const FORM_ROUTE_PATTERN = /\/(new|\[id\])$/;

function getAnimation(
  routeName: string,
  isMotionReduced: boolean,
): 'default' | 'fade' | 'slide_from_bottom' {
  if (isMotionReduced) return 'fade';
  return FORM_ROUTE_PATTERN.test(routeName) ? 'slide_from_bottom' : 'default';
}

/** Every route is a card, because a native modal would cover the sheets and toasts. */
export function RootStack(): ReactElement {
  const { colors, colorScheme } = useTheme();
  const isMotionReduced = useReducedMotion();

  // The navigator paints this background behind a screen during a transition.
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colorScheme, colors.background]);

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <Stack
        unstable_screenErrorBoundary={RenderErrorScreen}
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: getAnimation(route.name, isMotionReduced),
          animationDuration: MOTION_DURATION_MS,
        })}
      />
    </NavigationThemeProvider>
  );
}
