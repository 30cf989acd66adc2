import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SyncOverview } from '../../data/sync/sync-hooks';
import { useSyncStatus, type SyncStatus } from '../../sync/use-sync-status';
import type { ColorRoleName } from '../../theme/colors';
import { IconTile } from '../ui/icon-tile';
import { ListRow } from '../ui/list-row';
import { Text } from '../ui/text';
import { useElapsedSeconds } from './use-elapsed-seconds';
import { useFormatSyncTime } from './use-format-sync-time';

const REFRESH_INTERVAL_SECONDS = 15;

const TILES: Record<SyncStatus, { icon: LucideIcon; colorRole: ColorRoleName }> = {
  noServer: { icon: CloudOff, colorRole: 'neutral' },
  signedOut: { icon: Cloud, colorRole: 'accent' },
  expired: { icon: CloudAlert, colorRole: 'warning' },
  offline: { icon: CloudOff, colorRole: 'neutral' },
  syncing: { icon: RefreshCw, colorRole: 'accent' },
  retrying: { icon: RefreshCw, colorRole: 'warning' },
  refused: { icon: CloudAlert, colorRole: 'error' },
  rejected: { icon: CloudAlert, colorRole: 'error' },
  pending: { icon: CloudUpload, colorRole: 'accent' },
  synced: { icon: CloudCheck, colorRole: 'accent' },
};

interface SyncStatusRowProps {
  overview: SyncOverview;
  onPress?: () => void;
}

export function SyncStatusRow({ overview, onPress }: SyncStatusRowProps): ReactElement {
  const { t } = useTranslation();
  const status = useSyncStatus(overview);
  const { ownerEmail, pendingCount, rejectedCount, lastSyncAt } = overview;
  const email = status === 'signedOut' || status === 'noServer' ? null : ownerEmail;

  function renderStatus(): ReactNode {
    if (status === 'rejected') return t('account.status.rejected', { count: rejectedCount });
    if (status === 'pending') return t('account.status.pending', { count: pendingCount });
    if (status !== 'synced') return t(`account.status.${status}`);
    if (lastSyncAt === null) return t('account.status.syncing');
    return <LastSyncLabel lastSyncTime={new Date(lastSyncAt)} />;
  }

  return (
    <ListRow
      leading={<IconTile {...TILES[status]} />}
      title={email ?? t('account.title')}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    >
      <Text variant="bodySmall" isSecondary>
        {renderStatus()}
      </Text>
    </ListRow>
  );
}

function LastSyncLabel({ lastSyncTime }: { lastSyncTime: Date }): string {
  const { t } = useTranslation();
  const formatSyncTime = useFormatSyncTime();
  const minuteCount = Math.floor(useElapsedSeconds(lastSyncTime, REFRESH_INTERVAL_SECONDS) / 60);

  if (minuteCount === 0) return t('account.status.syncedJustNow');
  if (minuteCount < 60) return t('account.status.syncedMinutesAgo', { count: minuteCount });
  return t('account.status.syncedAt', { dateTime: formatSyncTime(lastSyncTime) });
}
