import type { Settings } from '@tankwatt/contract';
import { createContext, use, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { getLanguage, type ScriptCategory } from '../i18n/languages';
import { useServices } from '../platform/services';
import type { LayoutDirection } from '../platform/system-ui/system-ui';
import { createColors, type Colors, type ColorScheme } from './colors';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  script: ScriptCategory;
  layoutDirection: LayoutDirection;
}

interface ThemeProviderProps {
  settings: Pick<Settings, 'theme' | 'accent' | 'language'>;
  children: ReactNode;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ settings, children }: ThemeProviderProps): ReactElement {
  const { theme: preference, accent, language } = settings;
  const { systemUi } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;

  const theme = useMemo<Theme>(
    () => ({
      colorScheme,
      colors: createColors(colorScheme, accent),
      script: getLanguage(language).script,
      layoutDirection: systemUi.getLayoutDirection(),
    }),
    [colorScheme, accent, language, systemUi],
  );

  useEffect(() => {
    systemUi.setColorScheme(preference);
  }, [systemUi, preference]);

  useEffect(() => {
    systemUi.setRootBackgroundColor(theme.colors.background);
  }, [systemUi, theme.colors.background]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (theme === null) throw new Error('useTheme must be called inside ThemeProvider');
  return theme;
}
