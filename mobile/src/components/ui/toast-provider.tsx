import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../platform/services';
import { SPACING } from '../../theme/metrics';
import { Toast, type ToastContent } from './toast';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;

/** Replaces the current toast. Null hides it. */
type ShowToast = (content: ToastContent | null) => void;

const ToastContext = createContext<ShowToast | null>(null);
export const ToastOffsetContext = createContext<((bottomOffset: number) => void) | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastContent | null>(null);
  const [bottomOffset, setBottomOffset] = useState(0);

  useEffect(() => {
    if (toast === null) return;
    systemUi.announce(toast.message);

    let isCurrent = true;
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const defaultTimeoutMs = toast.onUndo || toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    void systemUi.getMessageTimeoutMs(defaultTimeoutMs).then((timeoutMs) => {
      if (isCurrent) timeout = setTimeout(() => setToast(null), timeoutMs);
    });
    return () => {
      isCurrent = false;
      clearTimeout(timeout);
    };
  }, [systemUi, toast]);

  async function runUndo(): Promise<void> {
    setToast(null);
    try {
      await toast?.onUndo?.();
    } catch {
      setToast({ message: t('common.undoFailed'), onUndo: toast?.onUndo });
    }
  }

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      <ToastOffsetContext value={setBottomOffset}>{children}</ToastOffsetContext>
      {toast && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[
            styles.position,
            { bottom: Math.max(bottomOffset, insets.bottom) + SPACING.sm },
            !toast.onUndo && !toast.action && styles.nonInteractive,
          ]}
        >
          <Toast
            message={toast.message}
            onUndo={toast.onUndo && runUndo}
            action={toast.action && { label: toast.action.label, onPress: runAction }}
          />
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

export function useShowToast(): ShowToast {
  const showToast = use(ToastContext);
  if (showToast === null) throw new Error('useShowToast must be called inside ToastProvider');
  return showToast;
}

const styles = StyleSheet.create({
  position: { position: 'absolute', start: SPACING.lg, end: SPACING.lg },
  nonInteractive: { pointerEvents: 'none' },
});
