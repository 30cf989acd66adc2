import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useServices } from '../platform/services';
import type { Formatter } from './formatter/formatter';
import { createLocalization, type LocalizationSettings } from './localization';

interface LocalizationProviderProps {
  settings: LocalizationSettings;
  children: ReactNode;
}

const FormatterContext = createContext<Formatter | null>(null);

export function LocalizationProvider({
  settings,
  children,
}: LocalizationProviderProps): ReactElement {
  const { deviceLocale } = useServices();
  const { language, currency, distanceUnit, volumeUnit, consumptionUnit } = settings;
  const { i18n, formatter } = useMemo(
    () =>
      createLocalization(
        { language, currency, distanceUnit, volumeUnit, consumptionUnit },
        deviceLocale,
      ),
    [language, currency, distanceUnit, volumeUnit, consumptionUnit, deviceLocale],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}

export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (formatter === null)
    throw new Error('useFormatter must be called inside LocalizationProvider');
  return formatter;
}
