import { buildVehicle } from '../../../test/builders';
import { validateEntryChanges } from '../../../test/entry-validation';

const REEV = buildVehicle({ kind: 'reev', startEvOdometer: 4000 });
const CHARGE = { kind: 'charge', totalCost: '20' } as const;

describe('validateEntry on the odometer', () => {
  it.each([
    ['', 'required'],
    ['abc', 'notANumber'],
    ['10000001', 'tooLarge'],
    ['9000', 'odometerOutOfOrder'],
  ])('refuses "%s" with %s', (odometer, expected) => {
    const result = validateEntryChanges({ odometer, totalCost: '50' });

    expect(result.errors).toEqual({ odometer: expected });
  });

  it('lowers the start odometer once the user agrees', () => {
    const result = validateEntryChanges({
      odometer: '9000',
      totalCost: '50',
      loweredChains: ['odometer'],
    });

    expect(result.validEntry?.startReadings).toEqual({ startOdometer: 9000 });
  });

  it('never raises the start odometer', () => {
    const result = validateEntryChanges({
      odometer: '19000',
      totalCost: '50',
      loweredChains: ['odometer'],
    });

    expect(result.validEntry?.startReadings).toEqual({});
  });

  it('drops an electric reading when the vehicle is not a REEV', () => {
    const result = validateEntryChanges({ odometer: '10400', evOdometer: '4600', totalCost: '50' });

    expect(result.validEntry?.fields.evOdometer).toBeNull();
  });
});

describe('validateEntry on the readings of a REEV', () => {
  it.each([
    [{ evOdometer: '4600' }, { odometer: null, evOdometer: 4600 }],
    [{ odometer: '10600' }, { odometer: 10_600, evOdometer: null }],
  ])('accepts a charge with only %j', (readings, expected) => {
    const result = validateEntryChanges({ ...CHARGE, ...readings }, { vehicle: REEV });

    expect(result.validEntry?.fields).toMatchObject(expected);
  });

  it('refuses a charge without a reading', () => {
    const result = validateEntryChanges(CHARGE, { vehicle: REEV });

    expect(result.errors).toEqual({ evOdometer: 'readingRequired' });
  });

  it('requires the main odometer for a fill-up', () => {
    const result = validateEntryChanges({ evOdometer: '4600', totalCost: '50' }, { vehicle: REEV });

    expect(result.errors).toEqual({ odometer: 'required' });
  });

  it('refuses an electric reading above the total', () => {
    const result = validateEntryChanges(
      { ...CHARGE, odometer: '10600', evOdometer: '46000' },
      { vehicle: REEV },
    );

    expect(result.errors).toEqual({ evOdometer: 'evOdometerAboveTotal' });
  });

  it('checks the electric reading on its own chain', () => {
    const result = validateEntryChanges(
      { ...CHARGE, odometer: '10700', evOdometer: '4500' },
      { vehicle: REEV, previousReadingsKm: { odometer: 10_600, evOdometer: 4600 } },
    );

    expect(result.errors).toEqual({ evOdometer: 'odometerOutOfOrder' });
  });
});
