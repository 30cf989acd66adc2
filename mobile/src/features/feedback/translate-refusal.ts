import type { TFunction } from 'i18next';

import type { ApiErrorCode } from '../../sync/api/api-error';

/** `code` is the stored code of an `ApiError`. */
export function translateRefusal(t: TFunction, { code }: { code: string }): string {
  return t(`serverErrors.${code as ApiErrorCode}`);
}
