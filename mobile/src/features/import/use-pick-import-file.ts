import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { runInChunks, yieldToEventLoop } from '../../domain/chunked-work';
import { useServices } from '../../platform/services';
import { readCsvRows, type CsvRow } from './parser/csv-rows';
import { assertFileSize } from './parser/refusal';

export interface LoadedFile {
  name: string;
  rows: CsvRow[];
}

interface ImportFilePicker {
  /** Resolves to null when the user cancels. */
  pickMutation: UseMutationResult<LoadedFile | null, Error, void>;
  /** Null unless a picked file is being read. */
  progress: number | null;
}

export function usePickImportFile(): ImportFilePicker {
  const { fileAccess } = useServices();
  const [progress, setProgress] = useState<number | null>(null);

  const pickMutation = useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: async () => {
      const file = await fileAccess.pickFile();
      if (file === null) return null;
      assertFileSize(file.sizeBytes);
      setProgress(0);
      await yieldToEventLoop();
      const rows = await runInChunks(readCsvRows(await file.readBytes()), setProgress);
      return { name: file.name, rows };
    },
    onMutate: () => setProgress(null),
  });

  return { pickMutation, progress: pickMutation.isPending ? progress : null };
}
