import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement, ReactNode } from 'react';

import { useTheme } from '../../theme/theme-provider';
import { ListRow } from './list-row';

const INDICATORS = {
  radio: { selected: CircleCheck, unselected: Circle },
  checkbox: { selected: SquareCheck, unselected: Square },
};

export interface OptionContent {
  label: string;
  description?: string;
  leading?: ReactNode;
  isDisabled?: boolean;
}

interface OptionRowProps extends OptionContent {
  role?: keyof typeof INDICATORS;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  description,
  leading,
  isDisabled,
  role = 'radio',
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  const { colors } = useTheme();
  const Indicator = INDICATORS[role][isSelected ? 'selected' : 'unselected'];
  return (
    <ListRow
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      leading={leading}
      title={label}
      subtitle={description}
      trailing={
        <Indicator size={24} color={isSelected ? colors.accent.text : colors.inputBorder} />
      }
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );
}
