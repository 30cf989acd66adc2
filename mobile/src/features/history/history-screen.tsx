import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/button';
import { EmptyState } from '../../components/ui/empty-state';
import { ErrorState } from '../../components/ui/error-state';
import { IconButton } from '../../components/ui/icon-button';
import { Skeleton } from '../../components/ui/skeleton';
import { TabScreen } from '../../components/ui/tab-screen';
import type { HistoryFilterOptions } from '../../data/history/filter-options-repository';
import { useHistoryFilterOptionsQuery } from '../../data/history/history-hooks';
import { SPACING } from '../../theme/metrics';
import { FilterBar } from './filters/filter-bar';
import { useHistoryFilters } from './filters/use-history-filters';
import { HistoryList, LIST_SKELETON_BLOCKS } from './history-list';
import { HistorySearchField } from './history-search-field';

const SKELETON_BLOCKS = [{ height: 48 }, { height: 44 }, ...LIST_SKELETON_BLOCKS];

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: options, status, refetch } = useHistoryFilterOptionsQuery();

  if (status === 'success' && options.hasEntries) return <SearchableHistory options={options} />;
  return (
    <TabScreen title={t('common.tabs.history')}>
      {status === 'pending' && <Skeleton blocks={SKELETON_BLOCKS} />}
      {status === 'error' && <ErrorState onRetry={refetch} />}
      {status === 'success' && (
        <EmptyState
          illustration="receipt"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        >
          {options.vehicles.length === 0 ? (
            <Button
              label={t('common.addVehicle')}
              onPress={() => router.navigate('/vehicles/new')}
            />
          ) : (
            <Button label={t('common.addEntry')} onPress={() => router.navigate('/entries/new')} />
          )}
        </EmptyState>
      )}
    </TabScreen>
  );
}

function SearchableHistory({ options }: { options: HistoryFilterOptions }): ReactElement {
  const { t } = useTranslation();
  const filterState = useHistoryFilters(options);
  const { filters, clearCount, setSearchQuery, clearFilters } = filterState;

  function openExport(): void {
    const { vehicleId, dateRange } = filters;
    router.navigate({
      pathname: '/export',
      params: { ...(vehicleId && { vehicleId }), ...dateRange },
    });
  }

  return (
    <TabScreen
      title={t('common.tabs.history')}
      isScrollable={false}
      actions={
        <IconButton
          icon={Share}
          edge="end"
          accessibilityLabel={t('common.exportReport')}
          onPress={openExport}
        />
      }
    >
      <View style={styles.controls}>
        <HistorySearchField key={clearCount} onSearch={setSearchQuery} />
        <FilterBar options={options} state={filterState} />
      </View>
      <HistoryList filters={filters} vehicles={options.vehicles} onClearFilters={clearFilters} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
