import Cloud from 'lucide-react-native/icons/cloud';
import Coins from 'lucide-react-native/icons/coins';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui/banner';
import { IconTile } from '../../../components/ui/icon-tile';
import { ListRow } from '../../../components/ui/list-row';
import { RowGroup } from '../../../components/ui/row-group';
import { useSettings } from '../../../data/settings/settings-hooks';
import type { MergePrompt } from '../../../sync/session/sign-in';

export function MergeSummary({
  prompt,
  email,
}: {
  prompt: MergePrompt;
  email: string;
}): ReactElement {
  const { t } = useTranslation();
  const phoneCurrency = useSettings().currency;
  const accountCurrency = prompt.account.currency ?? phoneCurrency;

  function formatCounts(counts: MergePrompt['localCounts']): string {
    return t('common.pair', {
      first: t('common.vehicleCount', { count: counts.vehicle }),
      second: t('common.entryCount', { count: counts.entry }),
    });
  }

  return (
    <>
      <RowGroup dividerInset="tile">
        <ListRow
          leading={<IconTile icon={Smartphone} colorRole="accent" />}
          title={t('account.merge.onPhone')}
          subtitle={formatCounts(prompt.localCounts)}
        />
        <ListRow
          leading={<IconTile icon={Cloud} colorRole="charge" />}
          title={t('account.merge.inAccount')}
          subtitle={formatCounts(prompt.account.recordCounts)}
        />
      </RowGroup>
      {prompt.previousOwnerEmail !== null && (
        <Banner
          colorRole="warning"
          icon={TriangleAlert}
          title={t('account.merge.otherOwnerTitle')}
          message={t('account.merge.otherOwnerMessage', {
            previousEmail: prompt.previousOwnerEmail,
            email,
          })}
        />
      )}
      {accountCurrency !== phoneCurrency && (
        <Banner
          colorRole="warning"
          icon={Coins}
          title={t('account.merge.currencyTitle')}
          message={t('account.merge.currencyMessage', { phoneCurrency, accountCurrency })}
        />
      )}
    </>
  );
}
