import type { Entry } from '@tankwatt/contract';

import { addMonthsToMonth } from '../src/domain/dates';
import { buildEntry } from './builders';

/**
 * Returns a full fill-up for each of `costs`, one a month up to March 2027 and 500 km apart.
 * A null cost leaves its month empty.
 */
export function buildMonthlyEntries(
  costs: readonly (number | null)[],
  overrides: Partial<Entry> = {},
): Entry[] {
  const unitPrice = overrides.unitPrice ?? 1.25;
  return costs
    .flatMap((totalCost, index) =>
      totalCost === null
        ? []
        : { totalCost, month: addMonthsToMonth('2027-03', index + 1 - costs.length) },
    )
    .map(({ totalCost, month }, index) =>
      buildEntry({
        dateTime: `${month}-10T08:00:00Z`,
        odometer: 10_500 + index * 500,
        quantity: totalCost / unitPrice,
        totalCost,
        ...overrides,
      }),
    );
}
