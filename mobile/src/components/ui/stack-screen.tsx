import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton, type BackButtonProps } from './back-button';
import { ScreenBody, type ScreenBodyProps } from './screen-body';
import { ScreenFooter } from './screen-footer';
import { ScreenFrame, type ScreenHeaderProps } from './screen-frame';

interface StackScreenProps extends ScreenHeaderProps, ScreenBodyProps, BackButtonProps {
  footer?: ReactNode;
}

/** A pushed screen. Use `FormScreen` for one with text fields. */
export function StackScreen({
  title,
  actions,
  backIcon,
  onBack,
  footer,
  ...bodyProps
}: StackScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame
      title={title}
      titleVariant="titleMedium"
      leading={<BackButton backIcon={backIcon} onBack={onBack} />}
      actions={actions}
    >
      <ScreenBody {...bodyProps} bottomInset={footer ? 0 : insets.bottom} />
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </ScreenFrame>
  );
}
