import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RegisterSheetContext } from './sheet-contexts';
import { ToastProvider } from './toast-provider';

/**
 * Hosts sheets and toasts above `children`, and hides `children` from screen readers while a sheet
 * is open. Sheet content is rendered here, so it sees only the contexts above this provider.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <ToastProvider>
      <RegisterSheetContext value={registerSheet}>
        <BottomSheetModalProvider>
          <View collapsable={false} aria-hidden={openSheetCount > 0} style={styles.content}>
            {children}
          </View>
        </BottomSheetModalProvider>
      </RegisterSheetContext>
    </ToastProvider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
