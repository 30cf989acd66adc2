import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui/banner';
import { useSettings } from '../../../data/settings/settings-hooks';
import { useFormatter } from '../../../i18n/localization-provider';
import { abbreviateText } from '../values/free-text';

/** Names those of `currencies` that differ from the app's, if any do. */
export function CurrencyBanner({ currencies }: { currencies: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const { currency } = useSettings();
  const symbol = useFormatter().getCurrencySymbol().normalize('NFKC');
  // A file has `$` where the app's locale may have `US$`.
  const foreignCurrencies = currencies.filter(
    (name) => name !== currency && !symbol.endsWith(name),
  );
  if (foreignCurrencies.length === 0) return null;

  return (
    <Banner
      colorRole="warning"
      icon={Coins}
      title={t('import.preview.currencyTitle', {
        currency: abbreviateText(foreignCurrencies.join(', ')),
      })}
      message={t('import.preview.currencyMessage', { currency })}
    />
  );
}
