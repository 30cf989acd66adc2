import { useFocusEffect } from 'expo-router';
import { use, useCallback, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { ToastOffsetContext } from './toast-provider';

/** A bar at the bottom of a screen. Toasts appear above it while that screen is focused. */
export function ToastAnchor(viewProps: ViewProps): ReactElement {
  const setToastOffset = use(ToastOffsetContext);
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      setToastOffset?.(height);
      return () => setToastOffset?.(0);
    }, [height, setToastOffset]),
  );

  return <View {...viewProps} onLayout={(event) => setHeight(event.nativeEvent.layout.height)} />;
}
