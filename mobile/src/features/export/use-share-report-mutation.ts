import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDataContext } from '../../data/data-provider';
import { getReport, type ReportScope } from '../../data/reports/reports-repository';
import { useSettings } from '../../data/settings/settings-hooks';
import { yieldToEventLoop, type ProgressListener } from '../../domain/chunked-work';
import { toIsoDate } from '../../domain/dates';
import { useFormatter } from '../../i18n/localization-provider';
import { useServices } from '../../platform/services';
import type { ReportFormat } from './report-formats';
import { shareReport } from './share-report';

export function useShareReportMutation(
  onProgress: ProgressListener,
): UseMutationResult<void, Error, { scope: ReportScope; format: ReportFormat }> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const settings = useSettings();
  const { database, clock } = useDataContext();
  const { fileAccess, deviceLocale, crashReporter } = useServices();

  return useMutation({
    networkMode: 'always',
    mutationFn: async ({ scope, format }) => {
      onProgress(0);
      await yieldToEventLoop();
      const today = toIsoDate(clock.now());
      const context = { t, formatter, settings, regionCode: deviceLocale.regionCode, today };
      await shareReport(getReport(database, scope), { format, context, fileAccess, onProgress });
    },
    onError: (error) => crashReporter.reportError(error),
  });
}
