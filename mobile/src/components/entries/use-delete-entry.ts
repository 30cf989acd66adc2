import { useTranslation } from 'react-i18next';

import { useSetEntryDeletedMutation } from '../../data/entries/entry-hooks';
import { useShowToast } from '../ui/toast-provider';
import { useShowSaveError } from '../ui/use-show-save-error';

/** Returns a function that deletes an entry and offers Undo. It resolves to false on failure. */
export function useDeleteEntry(): (id: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { mutateAsync: setEntryDeleted } = useSetEntryDeletedMutation();
  const showToast = useShowToast();
  const showSaveError = useShowSaveError();

  return async (id) => {
    try {
      await setEntryDeleted({ id, deleted: true });
    } catch (error) {
      showSaveError(error);
      return false;
    }
    showToast({
      message: t('entries.deleted'),
      onUndo: () => setEntryDeleted({ id, deleted: false }),
    });
    return true;
  };
}
