import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/button';
import { EmptyState } from '../../components/ui/empty-state';
import { ErrorState } from '../../components/ui/error-state';
import { RowGroupItem } from '../../components/ui/row-group-item';
import { ScreenBody } from '../../components/ui/screen-body';
import { Skeleton } from '../../components/ui/skeleton';
import { useLoadNextPage } from '../../components/ui/use-load-next-page';
import type { HistoryFilterOptions } from '../../data/history/filter-options-repository';
import type { HistoryFilters } from '../../data/history/history-filters';
import { useHistoryQuery } from '../../data/history/history-hooks';
import { SPACING } from '../../theme/metrics';
import { createHistoryRows, type HistoryRow } from './history-rows';
import { MonthHeader } from './month-header';
import { SwipeableEntryRow } from './swipeable-entry-row';

export const LIST_SKELETON_BLOCKS = [{ height: 20, width: 120 }, { height: 380 }];

interface HistoryListProps {
  filters: HistoryFilters;
  vehicles: HistoryFilterOptions['vehicles'];
  onClearFilters: () => void;
}

export function HistoryList({ filters, vehicles, onClearFilters }: HistoryListProps): ReactElement {
  const { t } = useTranslation();
  const historyQuery = useHistoryQuery(filters);
  const loadNextPage = useLoadNextPage(historyQuery);
  const { data, isPending, isError, refetch } = historyQuery;
  const rows = useMemo(() => createHistoryRows(data?.pages ?? []), [data]);
  const listRef = useRef<FlashListRef<HistoryRow>>(null);
  const namedVehicles = filters.vehicleId === null && vehicles.length > 1 ? vehicles : [];

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filters]);

  function renderRow({ item: row }: { item: HistoryRow }): ReactElement {
    if (row.type === 'month') return <MonthHeader month={row.month} totalCost={row.totalCost} />;
    const vehicle = namedVehicles.find(({ id }) => id === row.item.entry.vehicleId);
    return (
      <View style={row.isLast && styles.lastRow}>
        <RowGroupItem isFirst={row.isFirst} isLast={row.isLast} dividerInset="tile">
          <SwipeableEntryRow item={row.item} vehicleName={vehicle?.name} />
        </RowGroupItem>
      </View>
    );
  }

  function renderState(): ReactElement {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (isPending) return <Skeleton blocks={LIST_SKELETON_BLOCKS} />;
    return (
      <EmptyState
        illustration="search"
        title={t('common.noMatches')}
        message={t('history.noMatchesMessage')}
      >
        <Button variant="secondary" label={t('history.clearFilters')} onPress={onClearFilters} />
      </EmptyState>
    );
  }

  if (isError || rows.length === 0) return <ScreenBody>{renderState()}</ScreenBody>;
  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      // When enabled, it scrolls an entry that was added or restored at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.md },
  lastRow: { paddingBottom: SPACING.md },
});
