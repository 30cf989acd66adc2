import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { yieldToEventLoop, type ProgressListener } from '../../domain/chunked-work';
import { useServices } from '../../platform/services';
import { usePublishDataChange } from '../data-changes';
import { runInTransaction } from '../data-context';
import { useDataContext } from '../data-provider';
import { useUpdateDeviceStateMutation } from '../device-state/device-state-hooks';
import { useSettings } from '../settings/settings-hooks';
import { completeOnboarding } from '../settings/settings-repository';
import type { Backup } from './backup-format';
import { createBackupFile } from './create-backup';
import { InvalidBackupError, readBackupFile } from './read-backup';
import { previewRestore, restoreBackup, type RestorePreview } from './restore-backup';

export interface PickedBackup {
  backup: Backup;
  preview: RestorePreview;
}

export function useShareBackupMutation(
  onProgress: ProgressListener,
): UseMutationResult<void, Error, void> {
  const { database, clock } = useDataContext();
  const { fileAccess, crashReporter } = useServices();
  const updateDeviceStateMutation = useUpdateDeviceStateMutation();

  return useMutation({
    networkMode: 'always',
    mutationFn: async () => {
      const createdAt = clock.now();
      await fileAccess.shareFile(await createBackupFile(database, createdAt, onProgress));
      await updateDeviceStateMutation.mutateAsync({ lastBackupAt: createdAt.toISOString() });
    },
    onError: (error) => crashReporter.reportError(error),
  });
}

/** Writes nothing. The result is null when the user cancels the file picker. */
export function usePickBackupMutation(
  onProgress: ProgressListener,
): UseMutationResult<PickedBackup | null, Error, void> {
  const { database } = useDataContext();
  const { fileAccess, crashReporter } = useServices();

  return useMutation({
    networkMode: 'always',
    // Releases the records as soon as the screen has no more use for them.
    gcTime: 0,
    mutationFn: async () => {
      const file = await fileAccess.pickFile();
      if (file === null) return null;
      const backup = await readBackupFile(file, onProgress);
      return { backup, preview: previewRestore(database, backup) };
    },
    onError: (error) => {
      if (!(error instanceof InvalidBackupError)) crashReporter.reportError(error);
    },
  });
}

/** Completes onboarding in the same transaction, because a restored language can reload the app. */
export function useRestoreBackupMutation(backup: Backup): UseMutationResult<void, Error, void> {
  const dataContext = useDataContext();
  const settings = useSettings();
  const { crashReporter } = useServices();
  const publishDataChange = usePublishDataChange();

  return useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: async () => {
      await yieldToEventLoop();
      runInTransaction(dataContext, (context) => {
        restoreBackup(context, backup);
        completeOnboarding(context, settings);
      });
    },
    onSuccess: () => publishDataChange('user'),
    onError: (error) => crashReporter.reportError(error),
  });
}
