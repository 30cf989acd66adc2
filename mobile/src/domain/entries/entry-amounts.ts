import Big from 'big.js';

import { calculateTotalCost, roundHalfUp, sumAmounts, UNIT_PRICE_DECIMALS } from '../money';
import { QUANTITY_INPUT } from '../text/number-input';

export const AMOUNT_FIELDS = ['quantity', 'unitPrice', 'totalCost'] as const;
export type AmountField = (typeof AMOUNT_FIELDS)[number];

/** In display units, because the receipt's arithmetic holds in the units of the pump. */
export type Amounts = Record<AmountField, number | null>;

export interface ResolvedAmounts {
  amounts: Amounts;
  derivedField: AmountField | null;
}

/** The quantity is absent because it is a meter reading, which no other edit overwrites. */
const REPLACEABLE_FIELDS = ['totalCost', 'unitPrice'] as const;

/** Calculates `field` from the other two amounts. Returns null unless both are positive. */
function deriveAmount(field: AmountField, amounts: Amounts, currency: string): number | null {
  const { quantity, unitPrice, totalCost } = amounts;
  switch (field) {
    case 'totalCost':
      return quantity && unitPrice ? calculateTotalCost(quantity, unitPrice, currency) : null;
    case 'unitPrice':
      return totalCost && quantity
        ? roundHalfUp(new Big(totalCost).div(quantity), UNIT_PRICE_DECIMALS)
        : null;
    case 'quantity':
      return totalCost && unitPrice
        ? roundHalfUp(new Big(totalCost).div(unitPrice), QUANTITY_INPUT.maximumDecimals)
        : null;
  }
}

/**
 * Applies `typedAmounts` to `initialAmounts` (a saved entry's, or only a default price) and derives
 * at most one field. In `typedAmounts` an untouched field is absent and a cleared field is null.
 */
export function resolveAmounts(
  initialAmounts: Amounts,
  typedAmounts: Partial<Amounts>,
  currency: string,
): ResolvedAmounts {
  const amounts = { ...initialAmounts, ...typedAmounts };
  const isSavedAndUnchanged =
    initialAmounts.totalCost !== null &&
    AMOUNT_FIELDS.every((field) => amounts[field] === initialAmounts[field]);
  const emptyFields = AMOUNT_FIELDS.filter((field) => amounts[field] === null);
  const derivedField =
    emptyFields[0] ?? REPLACEABLE_FIELDS.find((field) => !(field in typedAmounts));

  if (isSavedAndUnchanged || emptyFields.length > 1 || derivedField === undefined) {
    return { amounts, derivedField: null };
  }
  const derivedAmount = deriveAmount(derivedField, amounts, currency);
  return {
    amounts: { ...amounts, [derivedField]: derivedAmount },
    derivedField: derivedAmount === null ? null : derivedField,
  };
}

/**
 * Returns the total minus quantity × price, which is negative after a discount. Returns 0 when an
 * amount is missing, or when the rounding of a derived field explains the difference.
 */
export function calculateTotalDifference(amounts: Amounts, currency: string): number {
  const calculatedTotal = deriveAmount('totalCost', amounts, currency);
  const isConsistent = AMOUNT_FIELDS.some(
    (field) => deriveAmount(field, amounts, currency) === amounts[field],
  );
  if (calculatedTotal === null || !amounts.totalCost || isConsistent) return 0;
  return sumAmounts([amounts.totalCost, -calculatedTotal]);
}
