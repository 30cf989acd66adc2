import { useState, type ReactElement } from 'react';

import { SelectSheet, type SelectOption } from './select-sheet';
import { ValueRow } from './value-row';

interface SelectRowProps<Value> {
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  /** Shown when no option has `value`. */
  placeholder?: string;
  onSelect: (value: Value) => void;
}

/** A `ValueRow` that opens a `SelectSheet`. */
export function SelectRow<Value extends string | number | null>({
  label,
  placeholder,
  ...selectProps
}: SelectRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = selectProps.options.find((option) => option.value === selectProps.value);
  return (
    <>
      <ValueRow
        label={label}
        value={selectedOption?.label ?? placeholder}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        {...selectProps}
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
