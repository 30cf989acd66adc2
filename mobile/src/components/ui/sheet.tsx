import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../platform/services';
import { MOTION_DURATION_MS, RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import { InsideSheetContext, RegisterSheetContext } from './sheet-contexts';
import { Text } from './text';
import { useShowToast } from './toast-provider';

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

export interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Called when the user dismisses the sheet by a swipe, the backdrop or the back button. */
  onClose: () => void;
}

/** A bottom sheet as tall as its content, which scrolls when it exceeds the screen. */
export function Sheet({
  isOpen,
  title,
  onClose,
  children,
}: SheetProps & { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { systemUi } = useServices();
  const showToast = useShowToast();
  const registerSheet = use(RegisterSheetContext);
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (!isOpen) return;
    const modal = modalRef.current;
    // The keyboard and an earlier toast would cover the sheet's buttons.
    Keyboard.dismiss();
    showToast(null);
    modal?.present();
    isPresentedRef.current = true;
    const unregisterSheet = registerSheet?.();
    const releaseBackButton = systemUi.interceptBackButton(() => modal?.dismiss());

    return () => {
      releaseBackButton();
      unregisterSheet?.();
      // dismiss() on a modal that the user already closed would block its next present().
      if (isPresentedRef.current) modal?.dismiss();
      isPresentedRef.current = false;
    };
  }, [isOpen, registerSheet, showToast, systemUi]);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      topInset={insets.top + SPACING.xl}
      stackBehavior="push"
      animationConfigs={ANIMATION_CONFIG}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={SheetBackdrop}
      handleComponent={SheetHandle}
      backgroundStyle={[styles.background, { backgroundColor: colors.background }]}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          onAccessibilityEscape={onClose}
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

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      style={[props.style, { backgroundColor: colors.scrim }]}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessibilityLabel={t('common.close')}
      accessibilityHint={null}
    />
  );
}

function SheetHandle(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.inputBorder }]} />;
}

const styles = StyleSheet.create({
  background: { borderRadius: RADII.sheet, borderBottomStartRadius: 0, borderBottomEndRadius: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.screen },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: SPACING.md,
    borderRadius: RADII.full,
  },
});
