import type { Entry, EntryKind, FuelType, Vehicle } from '@tankwatt/contract';

import { roundHalfUp } from '../money';
import {
  DISTANCE_INPUT,
  getAmountInput,
  getUnitPriceInput,
  parseNumberInput,
  QUANTITY_INPUT,
  type NumberInputFormat,
} from '../text/number-input';
import {
  getQuantityUnit,
  toDisplayDistance,
  toDisplayQuantity,
  toDisplayUnitPrice,
  toStoredDistance,
  toStoredQuantity,
  toStoredUnitPrice,
  type QuantityUnit,
} from '../units';
import {
  AMOUNT_FIELDS,
  resolveAmounts,
  type AmountField,
  type Amounts,
  type ResolvedAmounts,
} from './entry-amounts';
import { isFreeCharge, type EntryInput, type EntryInputContext } from './entry-input';
import { selectFuelType, selectKind, selectVehicle } from './entry-selection';
import type { OdometerChain } from './odometer-order';

/** An `EntryInput` with its defaults applied and its text read. It may be invalid. */
export interface EntryDraft extends ResolvedAmounts {
  vehicle: Vehicle;
  kind: EntryKind;
  isFree: boolean;
  /** `amounts` in litres or kWh. */
  storedAmounts: Amounts;
  /** Null for a blank, hidden or unreadable field. */
  readingsKm: Pick<Entry, OdometerChain>;
}

type ConvertAmount = (amount: number, unit: QuantityUnit) => number;

const CONVERSIONS: Record<AmountField, { toDisplay: ConvertAmount; toStored: ConvertAmount }> = {
  quantity: { toDisplay: toDisplayQuantity, toStored: toStoredQuantity },
  unitPrice: { toDisplay: toDisplayUnitPrice, toStored: toStoredUnitPrice },
  totalCost: { toDisplay: (amount) => amount, toStored: (amount) => amount },
};

export function getAmountFieldFormat(field: AmountField, currency: string): NumberInputFormat {
  if (field === 'quantity') return QUANTITY_INPUT;
  return field === 'unitPrice' ? getUnitPriceInput(currency) : getAmountInput(currency);
}

function mapAmounts(
  amounts: Amounts,
  convert: (amount: number, field: AmountField) => number | null,
): Amounts {
  const convertedAmounts = { ...amounts };
  for (const field of AMOUNT_FIELDS) {
    const amount = amounts[field];
    if (amount !== null) convertedAmounts[field] = convert(amount, field);
  }
  return convertedAmounts;
}

function getInitialAmounts(savedEntry: Entry | null, fuelType: FuelType | null): Amounts {
  const quantity = savedEntry?.quantity ?? null;
  return savedEntry === null || isFreeCharge(savedEntry)
    ? { quantity, unitPrice: fuelType?.defaultUnitPrice ?? null, totalCost: null }
    : { quantity, unitPrice: savedEntry.unitPrice, totalCost: savedEntry.totalCost };
}

/** Unreadable text counts as 0, so it derives nothing and is refused. */
function parseTypedAmounts(input: EntryInput, currency: string): Partial<Amounts> {
  const typedAmounts: Partial<Amounts> = {};
  for (const field of AMOUNT_FIELDS) {
    const text = input[field]?.trim();
    if (text === undefined) continue;
    typedAmounts[field] =
      text === '' ? null : (parseNumberInput(text, getAmountFieldFormat(field, currency)) ?? 0);
  }
  return typedAmounts;
}

/** Text that still shows the saved reading gives that reading, which is more precise. */
export function parseReading(
  chain: OdometerChain,
  input: EntryInput,
  context: EntryInputContext,
): number | null {
  const reading = parseNumberInput(input[chain], DISTANCE_INPUT);
  const isHidden = chain === 'evOdometer' && selectVehicle(input, context).kind !== 'reev';
  if (reading === null || isHidden) return null;

  const { savedEntry, settings, initialDistanceUnit } = context;
  const savedKm = savedEntry?.[chain] ?? null;
  const isUnchanged =
    savedKm !== null &&
    reading ===
      roundHalfUp(toDisplayDistance(savedKm, initialDistanceUnit), DISTANCE_INPUT.maximumDecimals);
  return isUnchanged ? savedKm : toStoredDistance(reading, settings.distanceUnit);
}

export function createEntryDraft(input: EntryInput, context: EntryInputContext): EntryDraft {
  const { currency, volumeUnit } = context.settings;
  const kind = selectKind(input, context);
  const fuelType = selectFuelType(input, context);
  const unit = getQuantityUnit(kind, volumeUnit);
  const isFree = kind === 'charge' && input.isFree;

  const initialStoredAmounts = getInitialAmounts(context.savedEntry, fuelType);
  const initialAmounts = mapAmounts(initialStoredAmounts, (amount, field) =>
    roundHalfUp(
      CONVERSIONS[field].toDisplay(amount, unit),
      getAmountFieldFormat(field, currency).maximumDecimals,
    ),
  );
  const typedAmounts = parseTypedAmounts(input, currency);
  const { amounts, derivedField } = resolveAmounts(
    initialAmounts,
    isFree ? { ...typedAmounts, unitPrice: 0, totalCost: 0 } : typedAmounts,
    currency,
  );

  return {
    vehicle: selectVehicle(input, context),
    kind,
    isFree,
    amounts,
    derivedField,
    storedAmounts: mapAmounts(amounts, (amount, field) =>
      amount === initialAmounts[field]
        ? initialStoredAmounts[field]
        : CONVERSIONS[field].toStored(amount, unit),
    ),
    readingsKm: {
      odometer: parseReading('odometer', input, context),
      evOdometer: parseReading('evOdometer', input, context),
    },
  };
}
