import { buildCharge, buildEntry, buildVehicle, SECOND_VEHICLE_ID } from '../../../test/builders';
import { createTestDataContext } from '../../../test/test-database';
import { getMonthRange } from '../../domain/dates';
import { getPeriodFigures } from './period-repository';

const FEBRUARY = '2027-02-10T08:00:00Z';
const LATE_MARCH = '2027-03-20T08:00:00Z';
const APRIL = '2027-04-10T08:00:00Z';
const REEV = buildVehicle({ kind: 'reev', startEvOdometer: 4000 });

async function getMarchFigures(entries, vehicle = buildVehicle()) {
  const { database } = await createTestDataContext({ vehicles: [vehicle], entries });
  return getPeriodFigures(database, vehicle, getMonthRange('2027-03'));
}

describe('getPeriodFigures', () => {
  it('measures the first month from the start odometer', async () => {
    expect(await getMarchFigures([buildEntry({ odometer: 10_400, totalCost: 50 })])).toEqual({
      openingOdometerKm: 10_000,
      closingOdometerKm: 10_400,
      distanceKm: 400,
      totalCost: 50,
      entryCount: 1,
      costPer100Km: 12.5,
    });
  });

  it('measures a later month from the last reading before it', async () => {
    const entries = [
      buildEntry({ dateTime: FEBRUARY, odometer: 10_100 }),
      buildEntry({ odometer: 10_400 }),
    ];

    expect(await getMarchFigures(entries)).toMatchObject({
      openingOdometerKm: 10_100,
      distanceKm: 300,
    });
  });

  it('has no distance and no ratio when the odometer decreases', async () => {
    const entries = [
      buildEntry({ dateTime: FEBRUARY, odometer: 10_900 }),
      buildEntry({ odometer: 10_400 }),
    ];

    expect(await getMarchFigures(entries)).toMatchObject({ distanceKm: 0, costPer100Km: null });
  });

  it('never opens below the start odometer', async () => {
    const entries = [
      buildEntry({ dateTime: FEBRUARY, odometer: 9000 }),
      buildEntry({ odometer: 10_400 }),
    ];

    expect((await getMarchFigures(entries)).distanceKm).toBe(400);
  });

  it('assigns an entry to the month of its recorded local date', async () => {
    const entries = [
      buildEntry({ dateTime: '2027-03-01T01:00:00+13:00', odometer: 10_100 }),
      buildEntry({ dateTime: '2027-03-31T18:00:00-07:00', odometer: 10_400 }),
      buildEntry({ dateTime: '2027-04-01T01:00:00-07:00', odometer: 10_500 }),
    ];

    expect(await getMarchFigures(entries)).toMatchObject({ entryCount: 2, distanceKm: 400 });
  });

  it.each([
    ['a deleted entry', { deleted: true }],
    ['an entry of another vehicle', { vehicleId: SECOND_VEHICLE_ID }],
  ])('ignores %s', async (_, overrides) => {
    expect(await getMarchFigures([buildEntry(overrides)])).toMatchObject({
      entryCount: 0,
      distanceKm: 0,
    });
  });

  it('sums amounts in decimal arithmetic', async () => {
    const entries = [buildEntry({ totalCost: 0.1 }), buildEntry({ totalCost: 0.2 })];

    expect((await getMarchFigures(entries)).totalCost).toBe(0.3);
  });
});

describe('the estimated odometer of a REEV', () => {
  const charge = buildCharge({ odometer: null, evOdometer: 4600, totalCost: 20 });

  it('adds the electric distance since the start readings', async () => {
    expect((await getMarchFigures([charge], REEV)).distanceKm).toBe(600);
  });

  it('is replaced by a later main reading', async () => {
    const fillUp = buildEntry({ dateTime: LATE_MARCH, odometer: 11_000, totalCost: 40 });

    expect(await getMarchFigures([charge, fillUp], REEV)).toMatchObject({
      distanceKm: 1000,
      costPer100Km: 6,
    });
  });

  it('is capped at the next main reading', async () => {
    const fillUp = buildEntry({ dateTime: APRIL, odometer: 10_500 });

    expect((await getMarchFigures([charge, fillUp], REEV)).closingOdometerKm).toBe(10_500);
  });

  it('counts from the electric reading taken with the main reading', async () => {
    const fillUp = buildEntry({ dateTime: FEBRUARY, odometer: 11_000, evOdometer: 4500 });

    expect((await getMarchFigures([fillUp, charge], REEV)).closingOdometerKm).toBe(11_100);
  });

  it('counts from the first electric reading after a main reading without one', async () => {
    const fillUp = buildEntry({ dateTime: FEBRUARY, odometer: 11_000 });
    const laterCharge = buildCharge({ dateTime: LATE_MARCH, odometer: null, evOdometer: 4750 });

    expect((await getMarchFigures([fillUp, charge, laterCharge], REEV)).closingOdometerKm).toBe(
      11_150,
    );
  });
});
