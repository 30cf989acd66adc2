import Coins from 'lucide-react-native/icons/coins';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui/banner';
import { useSettings } from '../../../data/settings/settings-hooks';
import { useFormatter } from '../../../i18n/localization-provider';
import type { ImportPlan } from '../plan/plan-import';
import { abbreviateText } from '../values/free-text';

/** Names a foreign currency, and each change to a vehicle that is already stored. */
export function PlanBanners({ plan }: { plan: ImportPlan }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useSettings();
  const { formatDistance, getCurrencySymbol } = useFormatter();
  // A file has `$` where the app's locale may have `US$`.
  const foreignCurrencies = plan.summary.currencies.filter(
    (name) => name !== currency && !getCurrencySymbol().normalize('NFKC').includes(name),
  );

  const vehicleChanges = plan.changes.vehicleUpdates.flatMap(({ id, previousSetup, setup }) => {
    const vehicle = plan.storedVehicles.find((stored) => stored.id === id)?.name;
    const odometer = formatDistance(setup.startOdometer);
    return [
      setup.kind !== previousSetup.kind && t('import.preview.becomesReev', { vehicle }),
      setup.startOdometer !== previousSetup.startOdometer &&
        t('import.preview.startChanges', { vehicle, odometer }),
    ].filter((message) => message !== false);
  });

  return (
    <>
      {foreignCurrencies.length > 0 && (
        <Banner
          colorRole="warning"
          icon={Coins}
          title={t('import.preview.currencyTitle', {
            currency: abbreviateText(foreignCurrencies.join(', ')),
          })}
          message={t('import.preview.currencyMessage', { currency })}
        />
      )}
      {vehicleChanges.map((message, index) => (
        <Banner key={index} colorRole="warning" icon={Info} title={message} />
      ))}
    </>
  );
}
