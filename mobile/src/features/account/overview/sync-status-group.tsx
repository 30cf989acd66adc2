import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncStatusRow } from '../../../components/account/sync-status-row';
import { useFormatSyncTime } from '../../../components/account/use-format-sync-time';
import { RowGroup } from '../../../components/ui/row-group';
import { ValueRow } from '../../../components/ui/value-row';
import type { SyncOverview } from '../../../data/sync/sync-hooks';
import { useFormatter } from '../../../i18n/localization-provider';
import { useSyncStatus } from '../../../sync/use-sync-status';
import { SyncProgressRow } from './sync-progress-row';

export function SyncStatusGroup({ overview }: { overview: SyncOverview }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const formatSyncTime = useFormatSyncTime();
  const status = useSyncStatus(overview);
  const { lastSyncAt, pendingCount } = overview;

  return (
    <RowGroup>
      <SyncStatusRow overview={overview} />
      <ValueRow
        label={t('account.lastSync')}
        value={lastSyncAt === null ? t('common.never') : formatSyncTime(new Date(lastSyncAt))}
      />
      {status === 'syncing' ? (
        <SyncProgressRow />
      ) : (
        <ValueRow
          label={t('account.pendingChanges')}
          value={pendingCount === 0 ? t('common.none') : formatter.formatNumber(pendingCount)}
        />
      )}
    </RowGroup>
  );
}
