import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../components/ui/toast-provider';
import { useShowSaveError } from '../../components/ui/use-show-save-error';
import { useApplyImportMutation, useUndoImportMutation } from '../../data/import/import-hooks';
import { useCompleteOnboardingMutation } from '../../data/settings/settings-hooks';
import { yieldToEventLoop } from '../../domain/chunked-work';
import { useServices } from '../../platform/services';
import type { ImportPlan } from './plan/plan-import';

type SaveState =
  { status: 'unsaved' } | { status: 'saving' } | { status: 'saved' | 'undoing'; plan: ImportPlan };

interface ImportSaver {
  state: SaveState;
  saveImport: (plan: ImportPlan) => Promise<void>;
  undoImport: (plan: ImportPlan) => Promise<void>;
}

/** Each write first lets its busy state render, because the transaction blocks the thread. */
export function useSaveImport(): ImportSaver {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const showToast = useShowToast();
  const showSaveError = useShowSaveError();
  const applyMutation = useApplyImportMutation();
  const undoMutation = useUndoImportMutation();
  const completeOnboardingMutation = useCompleteOnboardingMutation();
  const [state, setState] = useState<SaveState>({ status: 'unsaved' });

  async function saveImport(plan: ImportPlan): Promise<void> {
    setState({ status: 'saving' });
    await yieldToEventLoop();
    try {
      await applyMutation.mutateAsync(plan.changes);
      completeOnboardingMutation.mutate(undefined, { onError: showSaveError });
      systemUi.playHaptic('success');
      setState({ status: 'saved', plan });
    } catch (error) {
      showSaveError(error);
      setState({ status: 'unsaved' });
    }
  }

  async function undoImport(plan: ImportPlan): Promise<void> {
    setState({ status: 'undoing', plan });
    await yieldToEventLoop();
    try {
      await undoMutation.mutateAsync(plan.changes);
      showToast({ message: t('import.done.undone') });
      setState({ status: 'unsaved' });
    } catch (error) {
      showSaveError(error);
      setState({ status: 'saved', plan });
    }
  }

  return { state, saveImport, undoImport };
}
