import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { EntryRow } from '../../components/entries/entry-row';
import { useDeleteEntry } from '../../components/entries/use-delete-entry';
import type { EntryListItem } from '../../data/history/history-repository';
import type { EntryAction } from './swipe-action';
import { useRowSwipe } from './use-row-swipe';

interface SwipeableEntryRowProps {
  item: EntryListItem;
  vehicleName: string | undefined;
}

export const SwipeableEntryRow = memo(function SwipeableEntryRow({
  item,
  vehicleName,
}: SwipeableEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const deleteEntry = useDeleteEntry();
  const { id } = item.entry;

  async function runAction(action: EntryAction): Promise<void> {
    if (action === 'delete') await deleteEntry(id);
    else router.navigate(`/entries/${id}`);
  }

  const { swipeableProps, isSwiping } = useRowSwipe(id, runAction);

  return (
    <Swipeable {...swipeableProps}>
      <EntryRow
        item={item}
        vehicleName={vehicleName}
        // The release that ends a swipe must not also count as a press.
        onPress={() => !isSwiping() && runAction('edit')}
        accessibilityActions={[
          { name: 'edit', label: t('common.edit') },
          { name: 'delete', label: t('common.delete') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          runAction(nativeEvent.actionName === 'delete' ? 'delete' : 'edit')
        }
      />
    </Swipeable>
  );
});
