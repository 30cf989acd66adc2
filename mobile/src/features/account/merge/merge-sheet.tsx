import type { Session } from '@tankwatt/contract';
import { useQuery } from '@tanstack/react-query';
import { useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/button';
import { Sheet } from '../../../components/ui/sheet';
import { Skeleton } from '../../../components/ui/skeleton';
import { TextButton } from '../../../components/ui/text-button';
import { loadMergePrompt } from '../../../sync/session/sign-in';
import { useSyncClient } from '../../../sync/sync-provider';
import { RequestErrorBanner } from '../forms/request-error-banner';
import { useAccountRequest } from '../forms/use-account-request';
import { MergeSummary } from './merge-summary';
import { ReplaceDataSheet } from './replace-data-sheet';
import { useCompleteSignIn } from './use-complete-sign-in';

const SKELETON_BLOCKS = [{ height: 121 }, { height: 52 }, { height: 52 }];

interface MergeSheetProps {
  session: Session;
  onCancel: () => void;
}

export function MergeSheet({ session, onCancel }: MergeSheetProps): ReactElement {
  const { t } = useTranslation();
  const client = useSyncClient();
  const completeSignIn = useCompleteSignIn();
  const [isReplacing, setIsReplacing] = useState(false);
  const mergeRequest = useAccountRequest(() => completeSignIn(session));
  const promptQuery = useQuery({
    // Unique to this sheet, so that it never shows the counts of an earlier sign-in.
    queryKey: ['mergePrompt', useId()],
    queryFn: () => loadMergePrompt(client, session),
    networkMode: 'always',
    retry: false,
  });
  const isAccountEmpty = promptQuery.data?.account.recordCounts.vehicle === 0;

  return (
    <>
      <Sheet isOpen title={t('account.merge.title')} onClose={onCancel}>
        <RequestErrorBanner error={promptQuery.error ?? mergeRequest.error} />
        {promptQuery.isPending && <Skeleton blocks={SKELETON_BLOCKS} />}
        {promptQuery.isError && <Button label={t('common.retry')} onPress={promptQuery.refetch} />}
        {promptQuery.isSuccess && (
          <>
            <MergeSummary prompt={promptQuery.data} email={session.account.email} />
            <Button
              label={isAccountEmpty ? t('account.merge.upload') : t('account.merge.merge')}
              isBusy={mergeRequest.isPending}
              onPress={mergeRequest.send}
            />
            {!isAccountEmpty && (
              <Button
                variant="secondary"
                label={t('account.merge.replace')}
                isDisabled={mergeRequest.isPending}
                onPress={() => setIsReplacing(true)}
              />
            )}
          </>
        )}
        <TextButton
          label={t('account.merge.cancel')}
          isDisabled={mergeRequest.isPending}
          onPress={onCancel}
        />
      </Sheet>
      <ReplaceDataSheet
        session={session}
        isOpen={isReplacing}
        onClose={() => setIsReplacing(false)}
      />
    </>
  );
}
