import {
  BottomSheetBackdrop,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';

// The library's own backdrop, background and handle describe themselves in English.

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { close } = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      style={[props.style, { backgroundColor: colors.scrim }]}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      pressBehavior="none"
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={() => close()}
        // VoiceOver would otherwise tap the centre of the screen, which a tall sheet covers.
        onAccessibilityTap={() => close()}
        style={StyleSheet.absoluteFill}
      />
    </BottomSheetBackdrop>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.background }]} />;
}

export function SheetHandle(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.inputBorder }]} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
    pointerEvents: 'none',
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: SPACING.md,
    borderRadius: RADII.full,
  },
});
