import type { ReactElement } from 'react';

import { useTheme } from '../../theme/theme-provider';
import { FieldFrame, getFieldBoxStyle, type FieldFrameProps } from './field-frame';
import { Text } from './text';
import { Touchable } from './touchable';

interface PickerFieldProps extends FieldFrameProps {
  value: string | null;
  placeholder: string;
  onPress: () => void;
}

/** Looks like a `TextField` and opens a picker. */
export function PickerField({
  value,
  placeholder,
  onPress,
  ...frameProps
}: PickerFieldProps): ReactElement {
  const { colors } = useTheme();
  const hasError = frameProps.error !== undefined;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}, ${value ?? placeholder}`}
        onPress={() => onPress()}
        style={getFieldBoxStyle(colors, { isFocused: false, hasError })}
      >
        <Text variant="input" isSecondary={value === null}>
          {value ?? placeholder}
        </Text>
      </Touchable>
    </FieldFrame>
  );
}
