import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDataContext } from '../../data/data-provider';
import { LOCAL_QUERY_OPTIONS, LOCAL_QUERY_SCOPE } from '../../data/local-query';
import { useSettings } from '../../data/settings/settings-hooks';
import { runInChunks, scaleProgress } from '../../domain/chunked-work';
import { useToday } from '../../platform/use-today';
import type { CsvRow } from './parser/csv-rows';
import type { ImportOptions, ParsedFile } from './parser/import-types';
import { parseRows } from './parser/parse-rows';
import { getDefaultNames } from './plan/default-names';
import { planImport, type ImportChoices, type ImportPlan } from './plan/plan-import';

export interface ImportPreview {
  file: ParsedFile;
  plan: ImportPlan;
}

interface PreviewInput {
  rows: readonly CsvRow[];
  answers: ImportOptions;
  choices: ImportChoices;
  isEnabled: boolean;
}

const PARSE_PROGRESS_SHARE = 0.7;

/** Parses and plans in chunks, and again when an answer, a choice or the stored data changes. */
export function useImportPreview({ rows, answers, choices, isEnabled }: PreviewInput): {
  previewQuery: UseQueryResult<ImportPreview>;
  progress: number;
} {
  const { t } = useTranslation();
  const dataContext = useDataContext();
  const { currency } = useSettings();
  const today = useToday();
  // Identifies `rows`, which are too large for a query key and do not change while mounted.
  const fileId = useId();
  const [progress, setProgress] = useState(0);

  async function createPreview(signal: AbortSignal): Promise<ImportPreview> {
    function reportProgress(completedFraction: number): void {
      if (signal.aborted) throw new Error('The preview query was cancelled');
      setProgress(completedFraction);
    }

    const file = await runInChunks(
      parseRows(rows, { ...answers, currency, today }),
      scaleProgress(reportProgress, 0, PARSE_PROGRESS_SHARE),
    );
    const plan = await runInChunks(
      planImport(dataContext, file, { ...choices, currency, defaultNames: getDefaultNames(t) }),
      scaleProgress(reportProgress, PARSE_PROGRESS_SHARE, 1),
    );
    return { file, plan };
  }

  const previewQuery = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [LOCAL_QUERY_SCOPE, 'import', fileId, answers, choices, currency, today],
    queryFn: ({ signal }) => createPreview(signal),
    enabled: isEnabled,
    gcTime: 0,
    structuralSharing: false,
    placeholderData: keepPreviousData,
  });

  return { previewQuery, progress };
}
