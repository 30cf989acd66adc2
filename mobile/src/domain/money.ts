import Big from 'big.js';

export const UNIT_PRICE_DECIMALS = 4;
/** Rounding a floating point sum to this keeps 1.005 + 2.01 at 3.015, which displays as 3.02. */
export const AMOUNT_SUM_DECIMALS = 6;

// CLDR 48 fraction digits: the minor units in actual use, which for IDR and others is not ISO's.
const CURRENCIES_WITHOUT_MINOR_UNITS = new Set(
  `AFN ALL BIF CLP COP DJF GNF HUF IDR IQD IRR ISK JPY KMF KPW KRW LAK LBP MGA MMK PKR PYG RWF
   SOS SYP UGX VND VUV XAF XOF XPF YER`.split(/\s+/),
);
const CURRENCIES_WITH_THREE_DECIMALS = new Set(['BHD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND']);

export function getCurrencyDecimals(currency: string): number {
  if (CURRENCIES_WITHOUT_MINOR_UNITS.has(currency)) return 0;
  return CURRENCIES_WITH_THREE_DECIMALS.has(currency) ? 3 : 2;
}

/** Rounds in decimal arithmetic: 1.005 gives 1.01, where binary floating point gives 1.00. */
export function roundHalfUp(value: number | Big, decimalCount: number): number {
  return new Big(value).round(decimalCount, Big.roundHalfUp).toNumber();
}

export function roundMoney(amount: number | Big, currency: string): number {
  return roundHalfUp(amount, getCurrencyDecimals(currency));
}

export function calculateTotalCost(quantity: number, unitPrice: number, currency: string): number {
  return roundMoney(new Big(quantity).times(unitPrice), currency);
}

export function sumAmounts(amounts: readonly number[]): number {
  return amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)).toNumber();
}
