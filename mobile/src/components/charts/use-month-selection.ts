import { useState } from 'react';

import type { IsoMonth } from '../../domain/dates';

export interface MonthSelection {
  months: readonly IsoMonth[];
  selectedMonth: IsoMonth;
  onSelectMonth: (month: IsoMonth) => void;
}

/** Selects the last of `months` that has data, until the user presses one of them. */
export function useMonthSelection(
  months: readonly IsoMonth[],
  hasData: (monthIndex: number) => boolean,
): MonthSelection {
  const [pressedMonth, setPressedMonth] = useState<IsoMonth | null>(null);
  const selectedMonth =
    months.find((month) => month === pressedMonth) ??
    months.filter((_, index) => hasData(index)).at(-1);
  if (selectedMonth === undefined) {
    throw new Error(
      `hasData must be true for at least one of months, received ${months.join(', ')}`,
    );
  }
  return { months, selectedMonth, onSelectMonth: setPressedMonth };
}
