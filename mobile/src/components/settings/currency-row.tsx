import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../data/settings/settings-hooks';
import { getCurrencyName } from '../../i18n/currency-name';
import { useFormatter } from '../../i18n/localization-provider';
import { ValueRow } from '../ui/value-row';

export function CurrencyRow(): ReactElement {
  const { t } = useTranslation();
  const { currency, language } = useSettings();
  const symbol = useFormatter().getCurrencySymbol();
  return (
    <ValueRow
      label={t('common.currency')}
      value={`${getCurrencyName(currency, language)} (${symbol})`}
      onPress={() => router.navigate('/settings/currency')}
    />
  );
}
