import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS, SPACING } from '../../theme/metrics';
import { InsideSheetContext, RegisterSheetContext } from './sheet-contexts';
import { SheetBackdrop, SheetBackground, SheetHandle } from './sheet-parts';
import { Text } from './text';
import { useShowToast } from './toast-provider';
import { useAnnouncement } from './use-announcement';
import { useBackButtonListener } from './use-back-button-listener';

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

export interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Called when the user dismisses the sheet by a swipe, the backdrop or the back button. */
  onClose: () => void;
}

interface OpenSheetProps extends Omit<SheetProps, 'isOpen'> {
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls when it exceeds the screen. */
export function Sheet({ isOpen, ...props }: SheetProps & OpenSheetProps): ReactElement | null {
  // Sheets are above all screens, so this one would cover a screen that a notification opens.
  const isScreenFocused = useIsFocused();
  return isOpen && isScreenFocused ? <OpenSheet {...props} /> : null;
}

/**
 * Each opening has its own modal, because a modal that is still closing ignores `present()`.
 * After this component unmounts, the library keeps the content until it has slid away.
 */
function OpenSheet({ title, onClose, children }: OpenSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const showToast = useShowToast();
  const registerSheet = use(RegisterSheetContext);
  const modalRef = useRef<BottomSheetModal>(null);
  useAnnouncement(title);
  useBackButtonListener(() => modalRef.current?.dismiss());

  useEffect(() => {
    const modal = modalRef.current;
    // The keyboard and an earlier toast would cover the sheet's buttons.
    Keyboard.dismiss();
    showToast(null);
    modal?.present();
    const unregisterSheet = registerSheet?.();

    return () => {
      unregisterSheet?.();
      modal?.dismiss();
    };
  }, [registerSheet, showToast]);

  function isUnmounted(): boolean {
    return modalRef.current === null;
  }

  function handleDismiss(): void {
    if (!isUnmounted()) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      topInset={insets.top + SPACING.xl}
      stackBehavior="push"
      animationConfigs={ANIMATION_CONFIG}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          collapsable={false}
          onAccessibilityEscape={onClose}
          // The second tap of a double tap would press whichever button is sliding past.
          onStartShouldSetResponderCapture={isUnmounted}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <Text role="heading" variant="titleLarge">
            {title}
          </Text>
          <InsideSheetContext value>{children}</InsideSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.screen },
});
