import { router } from 'expo-router';
import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncOverviewQuery } from '../../data/sync/sync-hooks';
import { IconTile } from '../ui/icon-tile';
import { ListRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { SyncStatusRow } from './sync-status-row';

function openAccount(): void {
  router.navigate('/account');
}

/** Opens Account. It omits the sync status while that is loading or cannot be read. */
export function AccountRow(): ReactElement {
  const { t } = useTranslation();
  const overview = useSyncOverviewQuery().data;

  return (
    <RowGroup>
      {overview ? (
        <SyncStatusRow overview={overview} onPress={openAccount} />
      ) : (
        <ListRow
          leading={<IconTile icon={Cloud} colorRole="neutral" />}
          title={t('account.title')}
          hasChevron
          onPress={openAccount}
        />
      )}
    </RowGroup>
  );
}
