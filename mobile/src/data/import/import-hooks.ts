import type { UseMutationResult } from '@tanstack/react-query';

import { useLocalMutation } from '../local-mutation';
import { applyImport, undoImport, type ImportChanges } from './import-repository';

export function useApplyImportMutation(): UseMutationResult<void, Error, ImportChanges> {
  return useLocalMutation(applyImport);
}

export function useUndoImportMutation(): UseMutationResult<void, Error, ImportChanges> {
  return useLocalMutation(undoImport);
}
