import { useLayoutEffect, useMemo, useRef } from 'react';
import type {
  SwipeableMethods,
  SwipeableProps,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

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

interface RowSwipe {
  /** Keeps its identity when the row is recycled, so that Swipeable does not rebuild its gestures. */
  swipeableProps: SwipeableProps;
  /** True from the start of a drag until the row has closed. */
  isSwiping: () => boolean;
}

export function useRowSwipe(
  entryId: string,
  runAction: (action: EntryAction) => Promise<void>,
): RowSwipe {
  const { colors, layoutDirection } = useTheme();
  const { systemUi } = useServices();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);
  const runActionRef = useRef(runAction);

  useLayoutEffect(() => {
    runActionRef.current = runAction;
  });

  // FlashList recycles a row together with its swipe position.
  useLayoutEffect(() => {
    swipeableRef.current?.reset();
    isSwipingRef.current = false;
  }, [entryId]);

  const swipeableProps = useMemo((): SwipeableProps => {
    const actions = SWIPE_ACTIONS[layoutDirection];
    return {
      ref: swipeableRef,
      leftThreshold: SWIPE_THRESHOLD,
      rightThreshold: SWIPE_THRESHOLD,
      overshootLeft: false,
      overshootRight: false,
      childrenContainerStyle: { backgroundColor: colors.surface },
      renderLeftActions: () => <SwipeAction action={actions.right} />,
      renderRightActions: () => <SwipeAction action={actions.left} />,
      onSwipeableOpenStartDrag: () => {
        isSwipingRef.current = true;
      },
      onSwipeableWillOpen: async (direction) => {
        systemUi.playHaptic('impact');
        await runActionRef.current(actions[direction]);
        swipeableRef.current?.close();
      },
      onSwipeableClose: () => {
        isSwipingRef.current = false;
      },
    };
  }, [colors.surface, layoutDirection, systemUi]);

  return { swipeableProps, isSwiping: () => isSwipingRef.current };
}
