import { FlashList } from '@shopify/flash-list';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../../components/ui/icon-tile';
import { ListRow } from '../../../components/ui/list-row';
import { RowGroupItem } from '../../../components/ui/row-group-item';
import { SCREEN_CONTENT_STYLE } from '../../../components/ui/screen-body';
import { Section } from '../../../components/ui/section';
import { SPACING } from '../../../theme/metrics';
import type { RowError } from '../parser/row-error';

type GroupName = 'problemRows' | 'storedRows';
type ListItem =
  | { type: 'heading'; groupName: GroupName; rowCount: number }
  | { type: 'row'; error: RowError; isFirst: boolean; isLast: boolean };

interface RowErrorListProps {
  rowErrors: readonly RowError[];
  /** The content that scrolls above the rows. */
  children: ReactNode;
}

function createGroupItems(groupName: GroupName, errors: readonly RowError[]): ListItem[] {
  if (errors.length === 0) return [];
  const rowCount = new Set(errors.map((error) => error.rowNumber)).size;
  const rowItems = errors.map((error, index): ListItem => ({
    type: 'row',
    error,
    isFirst: index === 0,
    isLast: index === errors.length - 1,
  }));
  return [{ type: 'heading', groupName, rowCount }, ...rowItems];
}

function createListItems(rowErrors: readonly RowError[]): ListItem[] {
  const problems = rowErrors.filter((error) => error.reason !== 'alreadyStored');
  const duplicates = rowErrors.filter((error) => error.reason === 'alreadyStored');
  return createGroupItems('problemRows', problems).concat(
    createGroupItems('storedRows', duplicates),
  );
}

function RowErrorListItem({ item }: { item: ListItem }): ReactElement {
  const { t } = useTranslation();
  if (item.type === 'heading') {
    return (
      <View style={styles.heading}>
        <Section title={t(`import.preview.${item.groupName}`, { count: item.rowCount })} />
      </View>
    );
  }

  const { rowNumber, action, reason, value } = item.error;
  return (
    <RowGroupItem isFirst={item.isFirst} isLast={item.isLast} dividerInset="tile">
      <ListRow
        leading={
          reason === 'alreadyStored' ? (
            <IconTile icon={CopyCheck} colorRole="accent" />
          ) : (
            <IconTile icon={TriangleAlert} colorRole="warning" />
          )
        }
        title={t(`import.rowAction.${action}`, { rowNumber })}
        subtitle={t(`import.rowReason.${reason}`, { value })}
      />
    </RowGroupItem>
  );
}

/** Virtualized, because every row of a file can have an error. */
export function RowErrorList({ rowErrors, children }: RowErrorListProps): ReactElement {
  const items = useMemo(() => createListItems(rowErrors), [rowErrors]);
  return (
    <FlashList
      data={items}
      getItemType={(item) => item.type}
      renderItem={({ item }) => <RowErrorListItem item={item} />}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT_STYLE, gap: 0 },
  header: { gap: SPACING.lg },
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
