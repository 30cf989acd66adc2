import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './icon-button';
import { navigateBack } from './navigation';

export interface BackButtonProps {
  backIcon?: 'back' | 'close';
  onBack?: () => void;
}

export function BackButton({
  backIcon = 'back',
  onBack = navigateBack,
}: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={backIcon === 'back' ? ChevronLeft : X}
      accessibilityLabel={t(`common.${backIcon}`)}
      isDirectional
      edge="start"
      onPress={onBack}
    />
  );
}
