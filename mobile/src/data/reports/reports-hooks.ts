import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '../local-query';
import { getReportSummary, type ReportScope, type ReportSummary } from './reports-repository';

export function useReportSummaryQuery(scope: ReportScope): UseQueryResult<ReportSummary> {
  return useLocalQuery(
    ['reports', 'summary', scope],
    (database) => getReportSummary(database, scope),
    {
      keepsPreviousData: true,
    },
  );
}
