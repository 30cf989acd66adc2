import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/button';
import { EmptyState } from '../../../components/ui/empty-state';
import { StackScreen } from '../../../components/ui/stack-screen';
import { useServices } from '../../../platform/services';
import { FILE_LIMITS, RefusedFileError } from '../parser/refusal';

interface FailureStepProps {
  error: Error;
  onBack: () => void;
  onPickFile: () => void;
}

export function FailureStep({ error, onBack, onPickFile }: FailureStepProps): ReactElement {
  const { t } = useTranslation();
  const { crashReporter } = useServices();

  useEffect(() => {
    if (!(error instanceof RefusedFileError)) crashReporter.reportError(error);
  }, [error, crashReporter]);

  const message =
    error instanceof RefusedFileError
      ? t(`import.refusal.${error.reason}`, FILE_LIMITS)
      : t('import.refusal.unreadable');

  return (
    <StackScreen
      title={t('import.title')}
      onBack={onBack}
      footer={<Button label={t('import.chooseAnotherFile')} onPress={onPickFile} />}
    >
      <EmptyState illustration="error" title={t('import.refusal.title')} message={message} />
    </StackScreen>
  );
}
