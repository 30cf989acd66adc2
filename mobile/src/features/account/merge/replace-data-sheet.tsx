import type { Session } from '@tankwatt/contract';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ui/confirm-sheet';
import { startSessionWithAccountData } from '../../../sync/session/sign-in';
import { RequestErrorBanner } from '../forms/request-error-banner';
import { useAccountRequest } from '../forms/use-account-request';
import { useCompleteSignIn } from './use-complete-sign-in';

interface ReplaceDataSheetProps {
  session: Session;
  isOpen: boolean;
  onClose: () => void;
}

/** Closing the sheet during the download keeps the local data. */
export function ReplaceDataSheet({
  session,
  isOpen,
  onClose,
}: ReplaceDataSheetProps): ReactElement {
  const { t } = useTranslation();
  const completeSignIn = useCompleteSignIn();
  const downloadControllerRef = useRef<AbortController>(null);

  const request = useAccountRequest(() => {
    const controller = new AbortController();
    downloadControllerRef.current = controller;
    return completeSignIn(session, (client) =>
      startSessionWithAccountData(client, session, controller.signal),
    );
  });

  function handleClose(): void {
    downloadControllerRef.current?.abort();
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('account.merge.replaceTitle')}
      message={t('account.merge.replaceMessage')}
      confirmLabel={t('account.merge.replaceConfirm')}
      isBusy={request.isPending}
      onConfirm={request.send}
      onClose={handleClose}
    >
      <RequestErrorBanner error={request.error} />
    </ConfirmSheet>
  );
}
