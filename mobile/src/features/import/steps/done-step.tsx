import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/button';
import { Columns } from '../../../components/ui/columns';
import { EmptyState } from '../../../components/ui/empty-state';
import { returnToDashboard } from '../../../components/ui/navigation';
import { RowGroup } from '../../../components/ui/row-group';
import { StackScreen } from '../../../components/ui/stack-screen';
import { ValueRow } from '../../../components/ui/value-row';
import { useFormatter } from '../../../i18n/localization-provider';
import type { ImportSummary } from '../plan/import-summary';
import { SummaryCard } from '../preview/summary-card';

interface DoneStepProps {
  summary: ImportSummary;
  isUndoing: boolean;
  onUndo: () => void;
}

export function DoneStep({ summary, isUndoing, onUndo }: DoneStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatDateRange } = useFormatter();
  return (
    <StackScreen
      title={t('import.title')}
      backIcon="close"
      onBack={returnToDashboard}
      footer={
        <Columns>
          <Button
            label={t('common.undo')}
            variant="secondary"
            isBusy={isUndoing}
            onPress={onUndo}
          />
          <Button label={t('common.done')} onPress={returnToDashboard} />
        </Columns>
      }
    >
      <EmptyState
        illustration="success"
        title={t('import.done.title')}
        message={summary.period ? formatDateRange(summary.period) : undefined}
      />
      <RowGroup>
        {summary.subject !== 'serviceRecords' && (
          <ValueRow label={t('common.entries')} value={formatNumber(summary.count)} />
        )}
        {summary.serviceRecordCount > 0 && (
          <ValueRow
            label={t('common.serviceRecords')}
            value={formatNumber(summary.serviceRecordCount)}
          />
        )}
      </RowGroup>
      <SummaryCard summary={summary} />
    </StackScreen>
  );
}
