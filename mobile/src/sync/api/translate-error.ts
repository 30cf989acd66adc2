import type { TFunction } from 'i18next';

import { ApiError } from './api-error';

/** Returns the text to show for an error that a request, or the code around it, threw. */
export function translateError(t: TFunction, error: unknown): string {
  return error instanceof ApiError ? t(`serverErrors.${error.code}`) : t('serverErrors.unknown');
}
