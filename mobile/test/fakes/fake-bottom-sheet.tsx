import type { BottomSheetProps } from '@gorhom/bottom-sheet';
import { act } from '@testing-library/react-native';
import { useEffect, useEffectEvent, useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';

/**
 * Replaces the animated view inside `BottomSheetModal`, which waits for a native layout pass and
 * so never closes in Jest. The modal's own state and its portal stay real.
 */
export function FakeBottomSheet({
  ref,
  onChange,
  onClose,
  children,
}: BottomSheetProps & { ref: Ref<unknown> }) {
  const reportOpened = useEffectEvent(() => onChange?.(0, 0, 0));

  useEffect(() => reportOpened(), []);
  useImperativeHandle(ref, () => {
    // The real sheet also reports later, when its animation ends.
    const close = () => setTimeout(() => act(() => onClose?.()));
    return { close, forceClose: close, snapToIndex: () => {} };
  });

  return <View>{children}</View>;
}
