import { router } from 'expo-router';
import { memo, useLayoutEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { EntryRow } from '../../components/entries/entry-row';
import { useDeleteEntry } from '../../components/entries/use-delete-entry';
import type { EntryListItem } from '../../data/history/history-repository';
import { useServices } from '../../platform/services';
import { useTheme } from '../../theme/theme-provider';
import { SwipeAction, type EntryAction } from './swipe-action';

/** How far a row must be dragged for its release to run the action. */
const SWIPE_THRESHOLD = 72;

/** The action for each direction of the finger. Swipeable's directions are never mirrored. */
const SWIPE_ACTIONS = {
  ltr: { left: 'delete', right: 'edit' },
  rtl: { left: 'edit', right: 'delete' },
} as const;

interface SwipeableEntryRowProps {
  item: EntryListItem;
  vehicleName: string | undefined;
}

export const SwipeableEntryRow = memo(function SwipeableEntryRow({
  item,
  vehicleName,
}: SwipeableEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors, layoutDirection } = useTheme();
  const { systemUi } = useServices();
  const deleteEntry = useDeleteEntry();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The release that ends a swipe must not also count as a press.
  const isSwipingRef = useRef(false);
  const swipeActions = SWIPE_ACTIONS[layoutDirection];
  const { id } = item.entry;

  // FlashList recycles a row together with its swipe position.
  useLayoutEffect(() => {
    swipeableRef.current?.reset();
    isSwipingRef.current = false;
  }, [id]);

  async function runAction(action: EntryAction): Promise<void> {
    if (action === 'delete') await deleteEntry(id);
    else router.navigate(`/entries/${id}`);
  }

  async function completeSwipe(direction: 'left' | 'right'): Promise<void> {
    systemUi.playHaptic('impact');
    await runAction(swipeActions[direction]);
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={SWIPE_THRESHOLD}
      rightThreshold={SWIPE_THRESHOLD}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={() => <SwipeAction action={swipeActions.right} />}
      renderRightActions={() => <SwipeAction action={swipeActions.left} />}
      onSwipeableOpenStartDrag={() => {
        isSwipingRef.current = true;
      }}
      onSwipeableWillOpen={completeSwipe}
      onSwipeableClose={() => {
        isSwipingRef.current = false;
      }}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      <EntryRow
        item={item}
        vehicleName={vehicleName}
        onPress={() => !isSwipingRef.current && runAction('edit')}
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
