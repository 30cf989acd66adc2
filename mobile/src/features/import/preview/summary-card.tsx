import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/card';
import { StatRow } from '../../../components/ui/stat-row';
import { useFormatter } from '../../../i18n/localization-provider';
import type { ImportSummary } from '../plan/import-summary';

export function SummaryCard({ summary }: { summary: ImportSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDistance } = useFormatter();
  const cost = summary.subject === 'serviceRecords' ? summary.serviceCost : summary.entryCost;
  const spentStat = { label: t('common.spent'), value: formatMoney(cost) };
  const distanceStat = { label: t('common.distance'), value: formatDistance(summary.distanceKm) };
  return (
    <Card>
      <StatRow stats={summary.distanceKm > 0 ? [spentStat, distanceStat] : [spentStat]} />
    </Card>
  );
}
