import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './icon-button';
import { navigateBack } from './navigation';
import { useBackButtonListener } from './use-back-button-listener';

export interface BackButtonProps {
  backIcon?: 'back' | 'close';
  /** Replaces leaving the screen, also for Android's back button. */
  onBack?: () => void;
}

export function BackButton({ backIcon = 'back', onBack }: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  useBackButtonListener(onBack);
  return (
    <IconButton
      icon={backIcon === 'back' ? ChevronLeft : X}
      accessibilityLabel={t(`common.${backIcon}`)}
      isDirectional
      edge="start"
      onPress={onBack ?? navigateBack}
    />
  );
}
