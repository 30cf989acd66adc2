import { FlashList } from '@shopify/flash-list';
import type { ServiceRecord, Vehicle } from '@tankwatt/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroFigure } from '../../../components/ui/hero-figure';
import { RowGroupItem } from '../../../components/ui/row-group-item';
import { Text } from '../../../components/ui/text';
import type { ServiceTotals } from '../../../data/service-records/service-records-repository';
import { useFormatter } from '../../../i18n/localization-provider';
import { SPACING } from '../../../theme/metrics';
import { ServiceRecordRow } from './service-record-row';

interface ServiceHistoryListProps {
  records: readonly ServiceRecord[];
  totals: ServiceTotals;
  vehicles: readonly Vehicle[];
  onEndReached: () => void;
}

export function ServiceHistoryList({
  records,
  totals,
  vehicles,
  onEndReached,
}: ServiceHistoryListProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();

  return (
    <FlashList
      data={records}
      keyExtractor={(record) => record.id}
      renderItem={({ item, index }) => (
        <RowGroupItem
          isFirst={index === 0}
          isLast={index === records.length - 1}
          dividerInset="tile"
        >
          <ServiceRecordRow record={item} vehicles={vehicles} />
        </RowGroupItem>
      )}
      ListHeaderComponent={
        <View accessible style={styles.header}>
          <Text variant="bodySmall" isSecondary>
            {t('common.total')}
          </Text>
          <HeroFigure
            value={formatter.formatMoney(totals.totalCost)}
            caption={t('common.recordCount', { count: totals.recordCount })}
          />
        </View>
      }
      // Otherwise a record that is added at the top is inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xl },
  header: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
