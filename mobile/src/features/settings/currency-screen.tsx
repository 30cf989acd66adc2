import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui/banner';
import { navigateBack } from '../../components/ui/navigation';
import { useShowToast } from '../../components/ui/toast-provider';
import { useShowSaveError } from '../../components/ui/use-show-save-error';
import { useDeviceState } from '../../data/device-state/device-state-hooks';
import { useSettings, useUpdateSettingsMutation } from '../../data/settings/settings-hooks';
import { CURRENCY_CODES } from '../../domain/currency-codes';
import { getCurrencyName } from '../../i18n/currency-name';
import { useFormatter } from '../../i18n/localization-provider';
import { SearchableOptionsScreen } from './searchable-options-screen';

export function CurrencyScreen(): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const { currency: currentCurrency, language } = useSettings();
  const { isOnboarded } = useDeviceState();
  const { mutateAsync: updateSettings } = useUpdateSettingsMutation();
  const showToast = useShowToast();
  const showSaveError = useShowSaveError();

  const options = useMemo(() => {
    const collator = new Intl.Collator(locale);
    return CURRENCY_CODES.map((code) => ({
      value: code,
      label: getCurrencyName(code, language),
      description: code,
    })).sort((first, second) => collator.compare(first.label, second.label));
  }, [language, locale]);

  async function selectCurrency(currency: string): Promise<void> {
    await updateSettings({ currency });
    navigateBack();
    if (!isOnboarded || currency === currentCurrency) return;
    showToast({
      message: t('settings.currencyChanged', { currency }),
      onUndo: () => updateSettings({ currency: currentCurrency }),
    });
  }

  return (
    <SearchableOptionsScreen
      title={t('common.currency')}
      searchPlaceholder={t('settings.searchCurrencies')}
      notice={
        isOnboarded && (
          <Banner
            colorRole="warning"
            icon={TriangleAlert}
            title={t('settings.currencyWarningTitle')}
            message={t('settings.currencyWarningMessage')}
          />
        )
      }
      options={options}
      value={currentCurrency}
      onSelect={(currency) => selectCurrency(currency).catch(showSaveError)}
    />
  );
}
