import { useState, type ReactElement } from 'react';

import { SelectSheet, type SelectOption } from '../../../components/ui/select-sheet';
import { FilterChip } from './filter-chip';

interface SelectFilterProps<Value> {
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function SelectFilter<Value extends string>({
  title,
  options,
  value,
  onChange,
}: SelectFilterProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        title={title}
        selectedLabel={options.find((option) => option.value === value)?.label}
        onOpen={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      <SelectSheet
        isOpen={isOpen}
        title={title}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
