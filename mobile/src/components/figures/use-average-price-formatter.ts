import type { EntryKind } from '@tankwatt/contract';

import { useSettings } from '../../data/settings/settings-hooks';
import { getCurrencyDecimals } from '../../domain/money';
import { useFormatter } from '../../i18n/localization-provider';

/** Formats a calculated unit price as pumps do: with one decimal beyond any minor unit. */
export function useAveragePriceFormatter(): (storedUnitPrice: number, kind: EntryKind) => string {
  const { formatUnitPrice } = useFormatter();
  const currencyDecimals = getCurrencyDecimals(useSettings().currency);
  const maximumDecimals = currencyDecimals === 0 ? 0 : currencyDecimals + 1;
  return (storedUnitPrice, kind) => formatUnitPrice(storedUnitPrice, kind, maximumDecimals);
}
