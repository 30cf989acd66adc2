import type { TFunction } from 'i18next';

import { getCurrencyDecimals, roundHalfUp } from '../../domain/money';
import { memoizeByOptions } from '../../domain/memoize-by-options';

export interface NumberFormatter {
  /** Both decimal counts default to 0. */
  formatNumber: (value: number, maximumDecimals?: number, minimumDecimals?: number) => string;
  /** `1.2M`, for chart axes. */
  formatCompactNumber: (value: number) => string;
  /** 0.24 gives `24%`. */
  formatPercent: (ratio: number) => string;
  /** `maximumDecimals` defaults to the currency's own. */
  formatMoney: (amount: number, maximumDecimals?: number) => string;
  /** `currencyCode` defaults to the app's currency. */
  getCurrencySymbol: (currencyCode?: string) => string;
  isCurrencySymbolFirst: () => boolean;
}

export function createNumberFormatter(
  locale: string,
  currency: string,
  t: TFunction,
): NumberFormatter {
  const currencyDecimals = getCurrencyDecimals(currency);
  const getNumberFormat = memoizeByOptions(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
  );

  // iOS and Android round differently, so the value is rounded first. Adding 0 turns -0 into 0.
  function formatRounded(
    value: number,
    maximumFractionDigits: number,
    options: Intl.NumberFormatOptions,
  ): string {
    const roundedValue = roundHalfUp(value, maximumFractionDigits) + 0;
    return getNumberFormat({ ...options, maximumFractionDigits }).format(roundedValue);
  }

  function formatNumber(value: number, maximumDecimals = 0, minimumDecimals = 0): string {
    return formatRounded(value, maximumDecimals, { minimumFractionDigits: minimumDecimals });
  }

  function formatMoney(amount: number, maximumDecimals = currencyDecimals): string {
    return formatRounded(amount, maximumDecimals, {
      style: 'currency',
      currency,
      minimumFractionDigits: Math.min(currencyDecimals, maximumDecimals),
    });
  }

  // Hermes on iOS has no compact notation.
  function formatCompactNumber(value: number): string {
    if (value >= 1e6) return t('units.millions', { value: formatNumber(value / 1e6, 2) });
    if (value >= 1e4) return t('units.thousands', { value: formatNumber(value / 1e3, 1) });
    return formatNumber(value, 2);
  }

  // Hermes on iOS has no formatToParts, so the symbol is a formatted 0 without the digit.
  function getCurrencySymbol(currencyCode = currency): string {
    const options = {
      style: 'currency',
      currency: currencyCode,
      minimumFractionDigits: 0,
    } as const;
    return formatRounded(0, 0, options)
      .replace(formatNumber(0), '')
      .replace(/[\u200e\u200f\u061c]/g, '')
      .trim();
  }

  function isCurrencySymbolFirst(): boolean {
    const formattedZero = formatMoney(0);
    return formattedZero.indexOf(getCurrencySymbol()) < formattedZero.indexOf(formatNumber(0));
  }

  return {
    formatNumber,
    formatCompactNumber,
    formatPercent: (ratio) => getNumberFormat({ style: 'percent' }).format(roundHalfUp(ratio, 2)),
    formatMoney,
    getCurrencySymbol,
    isCurrencySymbolFirst,
  };
}
