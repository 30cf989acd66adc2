import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { useTheme } from '../../theme/theme-provider';
import { DirectionalIcon } from './directional-icon';

export function RowChevron(): ReactElement {
  const { colors } = useTheme();
  return <DirectionalIcon icon={ChevronRight} size={20} color={colors.textSecondary} />;
}
