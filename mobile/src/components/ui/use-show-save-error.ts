import { useTranslation } from 'react-i18next';

import { useServices } from '../../platform/services';
import { useShowToast } from './toast-provider';

/** Returns the `onError` handler for a write that happens outside a form. */
export function useShowSaveError(): (error: unknown) => void {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const showToast = useShowToast();
  return (error) => {
    crashReporter.reportError(error);
    showToast({ message: t('common.saveFailed') });
  };
}
