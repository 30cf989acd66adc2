import type { EntryKind } from '@tankwatt/contract';
import type { TFunction } from 'i18next';

import { UNIT_PRICE_DECIMALS } from '../../domain/money';
import type { UnitSettings } from '../../domain/unit-settings';
import {
  getConsumptionUnit,
  getQuantityUnit,
  toDisplayConsumption,
  toDisplayCostPer100,
  toDisplayDistance,
  toDisplayQuantity,
  toDisplayUnitPrice,
} from '../../domain/units';
import type { NumberFormatter } from './number-formatter';

const NO_BREAK_SPACE = '\u00a0';

/** Replaces a figure that the data does not support. */
export const MISSING_VALUE = '—';

/** Takes stored values (km, litres, kWh) and displays them in the user's units. */
export interface UnitFormatter {
  /** `km` */
  distanceUnitLabel: string;
  /** `L` */
  getQuantityUnitLabel: (kind: EntryKind) => string;
  /** `€/L` */
  getUnitPriceLabel: (kind: EntryKind) => string;
  /** `L/100 km` */
  getConsumptionUnitLabel: (kind: EntryKind) => string;
  /** `248.5 mi`, and whole units from 1,000. */
  formatDistance: (distanceKm: number) => string;
  /** `12,400.5 km`: keeps the decimal at any size, as an odometer field does. */
  formatExactDistance: (distanceKm: number) => string;
  /** `28.6 L` */
  formatQuantity: (storedQuantity: number, kind: EntryKind) => string;
  /** `€1.769/L` */
  formatUnitPrice: (storedUnitPrice: number, kind: EntryKind, maximumDecimals?: number) => string;
  /** `€8.07`: the amount per 100 of the distance unit, without that unit. Null gives a dash. */
  formatCostPer100: (costPer100Km: number | null) => string;
  /** `6.3 L/100 km` */
  formatConsumption: (quantityPer100Km: number, kind: EntryKind) => string;
}

export function createUnitFormatter(
  { formatNumber, formatMoney, getCurrencySymbol }: NumberFormatter,
  { distanceUnit, volumeUnit, consumptionUnit }: UnitSettings,
  t: TFunction,
): UnitFormatter {
  const distanceUnitLabel = t(`units.symbol.${distanceUnit}`);

  function getQuantityUnitLabel(kind: EntryKind): string {
    return t(`units.symbol.${getQuantityUnit(kind, volumeUnit)}`);
  }

  function getConsumptionUnitLabel(kind: EntryKind): string {
    return t(`units.symbol.${getConsumptionUnit(kind, consumptionUnit)}`);
  }

  return {
    distanceUnitLabel,
    getQuantityUnitLabel,
    getConsumptionUnitLabel,
    getUnitPriceLabel: (kind) => `${getCurrencySymbol()}/${getQuantityUnitLabel(kind)}`,
    formatDistance: (distanceKm) => {
      const distance = toDisplayDistance(distanceKm, distanceUnit);
      return `${formatNumber(distance, distance < 1000 ? 1 : 0)}${NO_BREAK_SPACE}${distanceUnitLabel}`;
    },
    formatExactDistance: (distanceKm) =>
      `${formatNumber(toDisplayDistance(distanceKm, distanceUnit), 1)}${NO_BREAK_SPACE}${distanceUnitLabel}`,
    formatQuantity: (storedQuantity, kind) => {
      const quantity = toDisplayQuantity(storedQuantity, getQuantityUnit(kind, volumeUnit));
      return `${formatNumber(quantity, 2)}${NO_BREAK_SPACE}${getQuantityUnitLabel(kind)}`;
    },
    formatUnitPrice: (storedUnitPrice, kind, maximumDecimals = UNIT_PRICE_DECIMALS) => {
      const unitPrice = toDisplayUnitPrice(storedUnitPrice, getQuantityUnit(kind, volumeUnit));
      return `${formatMoney(unitPrice, maximumDecimals)}/${getQuantityUnitLabel(kind)}`;
    },
    formatCostPer100: (costPer100Km) =>
      costPer100Km === null
        ? MISSING_VALUE
        : formatMoney(toDisplayCostPer100(costPer100Km, distanceUnit)),
    formatConsumption: (quantityPer100Km, kind) => {
      const unit = getConsumptionUnit(kind, consumptionUnit);
      const consumption = toDisplayConsumption(quantityPer100Km, unit);
      return `${formatNumber(consumption, 1, 1)}${NO_BREAK_SPACE}${getConsumptionUnitLabel(kind)}`;
    },
  };
}
