import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/metrics';
import { BackButton, type BackButtonProps } from './back-button';
import { SCREEN_CONTENT_STYLE } from './screen-body';
import { ScreenFooter } from './screen-footer';
import { ScreenFrame, type ScreenHeaderProps } from './screen-frame';
import { useShowToast } from './toast-provider';

/** Keeps the rest of the focused field, and the hint or error below it, above the footer. */
const FOCUSED_FIELD_MARGIN = SPACING.xxl + SPACING.lg;

interface FormScreenProps extends ScreenHeaderProps, Pick<BackButtonProps, 'backIcon'> {
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen whose footer and focused field stay above the keyboard. */
export function FormScreen({
  title,
  actions,
  backIcon = 'close',
  footer,
  children,
}: FormScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(insets.bottom);
  const showToast = useShowToast();

  // An earlier toast would cover a field, and would seem to describe this form.
  useEffect(() => showToast(null), [showToast]);

  return (
    <ScreenFrame
      title={title}
      titleVariant="titleMedium"
      leading={<BackButton backIcon={backIcon} />}
      actions={actions}
    >
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - insets.bottom + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </ScreenFrame>
  );
}
