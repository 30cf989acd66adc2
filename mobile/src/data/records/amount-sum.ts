import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { AMOUNT_SUM_DECIMALS } from '../../domain/money';

/** The sum of `amount` over the selected rows, or 0 when there are none. */
export function selectAmountSum(amount: SQLWrapper): SQL<number> {
  return sql<number>`round(total(${amount}), ${AMOUNT_SUM_DECIMALS})`;
}
