import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/ui/empty-state';
import { OptionRow } from '../../components/ui/option-row';
import { RowGroupItem } from '../../components/ui/row-group-item';
import { SearchField } from '../../components/ui/search-field';
import { StackScreen } from '../../components/ui/stack-screen';
import { normalizeSearchText } from '../../domain/text/search-text';
import { SPACING } from '../../theme/metrics';

interface SearchableOption {
  value: string;
  label: string;
  description: string;
}

interface SearchableOptionsScreenProps {
  title: string;
  searchPlaceholder: string;
  /** Shown above the options. */
  notice?: ReactNode;
  options: readonly SearchableOption[];
  value: string;
  onSelect: (value: string) => void;
}

/** Lists the selected option first, and searches labels and descriptions. */
export function SearchableOptionsScreen({
  title,
  searchPlaceholder,
  notice,
  options,
  value,
  onSelect,
}: SearchableOptionsScreenProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [initialValue] = useState(value);
  const searchTerm = normalizeSearchText(searchText.trim());
  const matches = options
    .filter(({ label, description }) =>
      normalizeSearchText(`${label} ${description}`).includes(searchTerm),
    )
    .sort(
      (first, second) =>
        Number(second.value === initialValue) - Number(first.value === initialValue),
    );

  return (
    <StackScreen title={title} isScrollable={false}>
      <View style={styles.search}>
        <SearchField
          placeholder={searchPlaceholder}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlashList
        // A new search starts at the top of the list.
        key={searchTerm}
        data={matches}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListHeaderComponent={notice ? <View style={styles.notice}>{notice}</View> : null}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title={t('common.noMatches')}
            message={t('settings.noMatchMessage')}
          />
        }
        renderItem={({ item: option, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
            <OptionRow
              label={option.label}
              description={option.description}
              isSelected={option.value === value}
              onPress={() => onSelect(option.value)}
            />
          </RowGroupItem>
        )}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.md },
  list: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xl },
  notice: { paddingBottom: SPACING.md },
});
