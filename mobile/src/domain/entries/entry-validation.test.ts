import {
  buildCharge,
  buildEntry,
  buildFuelType,
  buildVehicle,
  VEHICLE_ID,
} from '../../../test/builders';
import { validateEntryChanges } from '../../../test/entry-validation';
import { BUILT_IN_FUEL_TYPE_IDS } from '../built-in-fuel-types';

const FILL_UP = { odometer: '10400', totalCost: '50' };
const ELECTRIC_VEHICLE = buildVehicle({ kind: 'electric' });
const US_UNITS = { distanceUnit: 'mi', volumeUnit: 'galUS' } as const;

describe('validateEntry on a new entry', () => {
  it('accepts a total without quantity and price, and applies the defaults', () => {
    expect(validateEntryChanges(FILL_UP).validEntry?.fields).toEqual({
      vehicleId: VEHICLE_ID,
      kind: 'fuel',
      dateTime: '2027-03-22T09:41:00Z',
      odometer: 10_400,
      evOdometer: null,
      fuelTypeId: BUILT_IN_FUEL_TYPE_IDS.petrol95,
      quantity: null,
      unitPrice: null,
      totalCost: 50,
      full: true,
      missedPrevious: false,
      note: '',
    });
  });

  it('reads decimal commas', () => {
    const result = validateEntryChanges({
      odometer: '10.400',
      quantity: '60,28',
      unitPrice: '2,179',
    });

    expect(result.validEntry?.fields).toMatchObject({ odometer: 10_400, totalCost: 131.35 });
  });

  it("derives the quantity from the fuel type's default price", () => {
    const fuelTypes = [buildFuelType({ defaultUnitPrice: 2 })];

    const result = validateEntryChanges(FILL_UP, { fuelTypes });

    expect(result.validEntry?.fields).toMatchObject({ quantity: 25, unitPrice: 2 });
  });

  it.each([
    [{ totalCost: null }, { totalCost: 'required' }],
    [{ totalCost: null, quantity: '40' }, { unitPrice: 'priceOrTotalRequired' }],
    [{ totalCost: '0' }, { totalCost: 'notPositive' }],
    [{ unitPrice: '0' }, { unitPrice: 'notPositive' }],
    [{ quantity: '0' }, { quantity: 'notPositive' }],
    [{ quantity: 'abc' }, { quantity: 'notPositive' }],
    [{ quantity: '500.1' }, { quantity: 'quantityTooLarge' }],
    [{ unitPrice: '0.05' }, { quantity: 'quantityTooLarge' }],
    [{ totalCost: '9999999999999' }, { totalCost: 'tooLarge' }],
    [{ dateTime: '2027-03-22T09:42:00Z' }, { dateTime: 'futureDate' }],
    [{ note: 'x'.repeat(201) }, { note: 'tooLong' }],
  ])('refuses %j with %j', (changes, expected) => {
    expect(validateEntryChanges({ ...FILL_UP, ...changes }).errors).toEqual(expected);
  });

  it('limits a charge to 300 kWh', () => {
    const result = validateEntryChanges(
      { ...FILL_UP, quantity: '301' },
      { vehicle: ELECTRIC_VEHICLE },
    );

    expect(result.errors).toEqual({ quantity: 'quantityTooLarge' });
  });

  it('requires a fuel type', () => {
    const result = validateEntryChanges(FILL_UP, { fuelTypes: [] });

    expect(result.errors).toEqual({ fuelTypeId: 'fuelTypeRequired' });
  });

  it('stores miles and gallons unrounded as kilometres and litres', () => {
    const changes = { odometer: '10000', quantity: '10', unitPrice: '3.50' };

    expect(validateEntryChanges(changes, { settings: US_UNITS }).validEntry?.fields).toMatchObject({
      odometer: expect.closeTo(16_093.44, 9),
      quantity: expect.closeTo(37.85411784, 9),
      unitPrice: expect.closeTo(0.924602183, 9),
      totalCost: 35,
    });
  });

  it('never converts kWh', () => {
    const options = { vehicle: ELECTRIC_VEHICLE, settings: US_UNITS };

    const result = validateEntryChanges({ ...FILL_UP, quantity: '100' }, options);

    expect(result.validEntry?.fields).toMatchObject({ quantity: 100, unitPrice: 0.5 });
  });
});

describe('validateEntry on a free charge', () => {
  it('stores price and total 0', () => {
    const changes = { ...FILL_UP, quantity: '21', isFree: true };

    const result = validateEntryChanges(changes, { vehicle: ELECTRIC_VEHICLE });

    expect(result.validEntry?.fields).toMatchObject({ quantity: 21, unitPrice: 0, totalCost: 0 });
  });

  it('requires the quantity', () => {
    const result = validateEntryChanges(
      { ...FILL_UP, isFree: true },
      { vehicle: ELECTRIC_VEHICLE },
    );

    expect(result.errors).toEqual({ quantity: 'required' });
  });

  it('asks for a price when a saved charge stops being free', () => {
    const savedEntry = buildCharge({ unitPrice: 0, totalCost: 0 });

    const result = validateEntryChanges(
      { isFree: false },
      { vehicle: ELECTRIC_VEHICLE, savedEntry },
    );

    expect(result.errors).toEqual({ unitPrice: 'priceOrTotalRequired' });
  });

  it('ignores the switch after the kind changes to fuel', () => {
    expect(validateEntryChanges({ ...FILL_UP, isFree: true }).validEntry?.fields.totalCost).toBe(
      50,
    );
  });
});

describe('validateEntry on a saved entry', () => {
  it.each([
    ['a discounted fill-up', { unitPrice: 1.799, totalCost: 69.96 }],
    ['a fill-up without a price', { unitPrice: null }],
    ['an imported fill-up without a cost', { unitPrice: null, totalCost: 0 }],
    ['an entry from another time zone', { dateTime: '2027-02-28T18:00:00-08:00' }],
    ['an entry from a device with a faster clock', { dateTime: '2027-03-22T09:43:00Z' }],
  ])('returns %s unchanged in miles and gallons', (_description, overrides) => {
    const savedEntry = buildEntry(overrides);
    const { id: _id, updatedAt: _updatedAt, deleted: _deleted, ...expected } = savedEntry;

    const result = validateEntryChanges({}, { savedEntry, settings: US_UNITS });

    expect(result.validEntry?.fields).toEqual(expected);
  });

  it('keeps the stored price when only the gallons change', () => {
    const options = { savedEntry: buildEntry(), settings: US_UNITS };

    const result = validateEntryChanges({ quantity: '10' }, options);

    expect(result.validEntry?.fields).toMatchObject({ unitPrice: 1.25, totalCost: 47.32 });
  });
});
