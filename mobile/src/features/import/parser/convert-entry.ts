import { getMaximumQuantity, RECORD_LIMITS } from '@tankwatt/contract';
import Big from 'big.js';

import { resolveAmounts, type Amounts } from '../../../domain/entries/entry-amounts';
import { LITRES_PER_UK_GALLON, toStoredQuantity } from '../../../domain/units';
import {
  addRowError,
  readCurrency,
  readDateTime,
  readDistance,
  readFlag,
  readName,
  readNumber,
  readText,
  type RowContext,
} from './cell-readers';
import type { FileQuantityUnit, ImportedEntry } from './import-types';
import { findRecordQuantityUnits } from './record-unit';
import type { SourceRecord } from './source-file';

type StoredAmounts = Pick<ImportedEntry, 'kind' | 'quantity' | 'unitPrice' | 'totalCost'>;

const NO_AMOUNTS: Amounts = { quantity: null, unitPrice: null, totalCost: null };
/** The ISO 4217 code for no currency. It rounds to two decimals. */
const NO_CURRENCY = 'XXX';

/** Returns null for a unit that cannot be stored. */
function readQuantityUnit(context: RowContext, record: SourceRecord): FileQuantityUnit | null {
  const units = findRecordQuantityUnits(record);
  const { quantityUnit } = context.conventions;
  return units.includes(quantityUnit) ? quantityUnit : (units[0] ?? null);
}

function readUnitPrice(context: RowContext, record: SourceRecord): number | null {
  const unitPrice = readNumber(context, record.unitPrice);
  return unitPrice && record.isPriceInCents ? new Big(unitPrice).div(100).toNumber() : unitPrice;
}

/** Derives the one amount that is missing. Other apps write 0 for an unknown quantity or price. */
function readFileAmounts(context: RowContext, record: SourceRecord): Amounts {
  const recordedAmounts = {
    quantity: readNumber(context, record.quantity) || null,
    unitPrice: readUnitPrice(context, record) || null,
    totalCost: readNumber(context, record.totalCost),
  };
  const currency = context.options.currency ?? NO_CURRENCY;
  const { amounts } = resolveAmounts(NO_AMOUNTS, recordedAmounts, currency);
  const isFree = amounts.totalCost === 0 && amounts.quantity !== null;
  return isFree ? { ...amounts, unitPrice: amounts.unitPrice ?? 0 } : amounts;
}

function readStoredAmounts(context: RowContext, record: SourceRecord): StoredAmounts {
  const amounts = readFileAmounts(context, record);
  if (amounts.totalCost === null) {
    addRowError(context, amounts.quantity === null ? 'missingAmounts' : 'missingCost');
  }
  const totalCost = amounts.totalCost ?? 0;
  if (Math.max(totalCost, amounts.unitPrice ?? 0) > RECORD_LIMITS.amount) {
    addRowError(context, 'numberOutOfRange', record.totalCost || record.unitPrice);
  }

  const unit = readQuantityUnit(context, record);
  if (unit === null) {
    if (amounts.quantity !== null) addRowError(context, 'unsupportedUnit');
    return { kind: 'fuel', quantity: null, unitPrice: null, totalCost };
  }

  const kind = unit === 'kWh' ? 'charge' : 'fuel';
  const unitSize = unit === 'galUK' ? LITRES_PER_UK_GALLON : toStoredQuantity(1, unit);
  const quantity = amounts.quantity ? amounts.quantity * unitSize : null;
  if (
    quantity !== null &&
    (quantity < RECORD_LIMITS.minimumQuantity || quantity > getMaximumQuantity(kind))
  ) {
    addRowError(context, 'numberOutOfRange', record.quantity || String(amounts.quantity));
  }
  const unitPrice = amounts.unitPrice === null ? null : amounts.unitPrice / unitSize;
  return { kind, quantity, unitPrice, totalCost };
}

/** The result is valid only if `context.errors` then holds no error that skips the row. */
export function convertEntry(context: RowContext, record: SourceRecord): ImportedEntry {
  const entry: ImportedEntry = {
    rowNumber: context.rowNumber,
    dateTime: readDateTime(context, record) ?? '',
    odometer: readDistance(context, record.odometer),
    evOdometer: readDistance(context, record.evOdometer),
    fuelTypeName: readName(context, record.fuelType, RECORD_LIMITS.fuelTypeNameLength),
    ...readStoredAmounts(context, record),
    currency: readCurrency(context, record),
    full: readFlag(context, record.full) ?? !readFlag(context, record.partial),
    missedPrevious: readFlag(context, record.missedPrevious) ?? false,
    note: readText(context, record.note, RECORD_LIMITS.noteLength),
  };
  if (entry.odometer === null && entry.evOdometer === null) addRowError(context, 'missingOdometer');
  return entry;
}
