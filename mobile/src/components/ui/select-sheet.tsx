import type { ReactElement, ReactNode } from 'react';

import { OptionRow, type OptionContent } from './option-row';
import { RowGroup } from './row-group';
import { Sheet, type SheetProps } from './sheet';

export interface SelectOption<Value> extends OptionContent {
  value: Value;
}

interface SelectSheetProps<Value> extends SheetProps {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onSelect: (value: Value) => void;
  /** Shown below the options: "Add fuel type". */
  footer?: ReactNode;
}

/** One choice of many. Choosing closes the sheet. */
export function SelectSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  footer,
  ...sheetProps
}: SelectSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <RowGroup dividerInset={options.some((option) => option.leading) ? 'tile' : 'text'}>
        {options.map(({ value: optionValue, ...content }) => (
          <OptionRow
            key={String(optionValue)}
            {...content}
            isSelected={optionValue === value}
            onPress={() => {
              sheetProps.onClose();
              onSelect(optionValue);
            }}
          />
        ))}
      </RowGroup>
      {footer}
    </Sheet>
  );
}
