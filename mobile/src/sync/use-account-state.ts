import { useSyncOverviewQuery } from '../data/sync/sync-hooks';

export interface AccountState {
  /** Null when signed out. */
  email: string | null;
  /** Pending and rejected changes. It is 0 for data that has never belonged to an account. */
  unsyncedChangeCount: number;
  /** True while an account holds a copy of the data, also after a sign-out. */
  hasCloudCopy: boolean;
}

export function useAccountState(): AccountState {
  const overview = useSyncOverviewQuery().data;
  if (overview === undefined) return { email: null, unsyncedChangeCount: 0, hasCloudCopy: false };
  return {
    email: overview.sessionStatus === 'signedIn' ? overview.ownerEmail : null,
    unsyncedChangeCount: overview.pendingCount + overview.rejectedCount,
    hasCloudCopy: overview.ownerAccountId !== null,
  };
}
