import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Illustration } from '../../components/illustrations/illustration';
import { Button } from '../../components/ui/button';
import { ErrorState } from '../../components/ui/error-state';
import { Skeleton } from '../../components/ui/skeleton';
import { StackScreen } from '../../components/ui/stack-screen';
import { useSyncOverviewQuery, type SyncOverview } from '../../data/sync/sync-hooks';
import { useSync } from '../../sync/sync-provider';
import { useSyncStatus } from '../../sync/use-sync-status';
import { ExpiredSessionCard } from './overview/expired-session-card';
import { NoServerCard } from './overview/no-server-card';
import { RejectedChanges } from './overview/rejected-changes';
import { SessionActions } from './overview/session-actions';
import { SignedOutCard } from './overview/signed-out-card';
import { SyncProblemBanner } from './overview/sync-problem-banner';
import { SyncStatusGroup } from './overview/sync-status-group';

const SKELETON_BLOCKS = [{ height: 144 }, { height: 176 }, { height: 52 }, { height: 113 }];

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const overviewQuery = useSyncOverviewQuery();

  return (
    <StackScreen title={t('account.title')}>
      {overviewQuery.isPending && <Skeleton blocks={SKELETON_BLOCKS} />}
      {overviewQuery.isError && <ErrorState onRetry={overviewQuery.refetch} />}
      {overviewQuery.isSuccess && <AccountOverview overview={overviewQuery.data} />}
    </StackScreen>
  );
}

function AccountOverview({ overview }: { overview: SyncOverview }): ReactElement {
  const { t } = useTranslation();
  const { requestSync } = useSync();
  const status = useSyncStatus(overview);

  if (status === 'noServer') return <NoServerCard />;
  if (status === 'signedOut') return <SignedOutCard />;
  if (status === 'expired') return <ExpiredSessionCard overview={overview} />;
  return (
    <>
      <Illustration name="cloud" />
      <SyncStatusGroup overview={overview} />
      <SyncProblemBanner status={status} />
      <Button
        icon={RefreshCw}
        label={t('account.syncNow')}
        isBusy={status === 'syncing'}
        isDisabled={status === 'offline'}
        onPress={requestSync}
      />
      {overview.rejectedCount > 0 && <RejectedChanges />}
      <SessionActions />
    </>
  );
}
