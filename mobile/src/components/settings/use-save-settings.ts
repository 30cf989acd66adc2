import type { Settings } from '@tankwatt/contract';

import { useUpdateSettingsMutation } from '../../data/settings/settings-hooks';
import { useShowSaveError } from '../ui/use-show-save-error';

/** Returns a function that applies `changes` at once and reports a failed write. */
export function useSaveSettings(): (changes: Partial<Settings>) => void {
  const { mutateAsync: updateSettings } = useUpdateSettingsMutation();
  const showSaveError = useShowSaveError();
  return (changes) => {
    updateSettings(changes).catch(showSaveError);
  };
}
