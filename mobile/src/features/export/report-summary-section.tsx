import type { UseQueryResult } from '@tanstack/react-query';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EntryKindTile } from '../../components/entries/entry-kind-tile';
import { Banner } from '../../components/ui/banner';
import { IconTile } from '../../components/ui/icon-tile';
import { ListRow } from '../../components/ui/list-row';
import { RowContainer } from '../../components/ui/row-container';
import { RowGroup } from '../../components/ui/row-group';
import { Section } from '../../components/ui/section';
import { Skeleton } from '../../components/ui/skeleton';
import { Text } from '../../components/ui/text';
import { getFuelTypeTotalKey, type ReportSummary } from '../../data/reports/reports-repository';
import { useFormatter } from '../../i18n/localization-provider';
import { SPACING } from '../../theme/metrics';

interface ReportSummarySectionProps {
  summaryQuery: UseQueryResult<ReportSummary>;
}

export function ReportSummarySection({ summaryQuery }: ReportSummarySectionProps): ReactElement {
  const { t } = useTranslation();

  if (summaryQuery.isPending)
    return <Skeleton blocks={[{ height: 20, width: '40%' }, { height: 120 }]} />;
  if (summaryQuery.isError) {
    const retryAction = { label: t('common.retry'), onPress: () => void summaryQuery.refetch() };
    return (
      <Banner
        colorRole="error"
        icon={CircleAlert}
        title={t('common.loadFailedTitle')}
        action={retryAction}
      />
    );
  }
  if (summaryQuery.data.isEmpty) {
    return (
      <Banner
        colorRole="warning"
        icon={CalendarSearch}
        title={t('common.noEntriesInPeriod')}
        message={t('export.emptyMessage')}
      />
    );
  }
  return (
    <Section
      title={t('export.summaryTitle')}
      caption={t('common.entryCount', { count: summaryQuery.data.entryCount })}
    >
      <SummaryRows summary={summaryQuery.data} />
    </Section>
  );
}

function SummaryRows({ summary }: { summary: ReportSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormatter();

  return (
    <RowGroup dividerInset="tile">
      {summary.fuelTypeTotals.map((total) => (
        <ListRow
          key={getFuelTypeTotalKey(total)}
          leading={<EntryKindTile kind={total.kind} />}
          title={total.fuelTypeName}
          subtitle={
            total.quantity === null ? undefined : formatQuantity(total.quantity, total.kind)
          }
          value={formatMoney(total.totalCost)}
        />
      ))}
      {summary.serviceRecords.length > 0 && (
        <ListRow
          leading={<IconTile icon={Wrench} colorRole="service" />}
          title={t('common.service')}
          subtitle={t('common.recordCount', { count: summary.serviceRecords.length })}
          value={formatMoney(summary.serviceTotal)}
        />
      )}
      <RowContainer>
        <View style={styles.total}>
          <Text variant="titleMedium">{t('common.total')}</Text>
          <Text variant="titleLarge" isNumeric>
            {formatMoney(summary.grandTotal)}
          </Text>
        </View>
      </RowContainer>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  total: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
