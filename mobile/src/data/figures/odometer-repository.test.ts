import { buildCharge, buildEntry, buildVehicle } from '../../../test/builders';
import { createTestDataContext } from '../../../test/test-database';
import { getCurrentOdometer, getDrivingPace } from './odometer-repository';

const TODAY = '2027-03-22';
const buildReading = (date, odometer) => buildEntry({ dateTime: `${date}T08:00:00Z`, odometer });

describe('getCurrentOdometer', () => {
  it('returns the start odometer without entries', async () => {
    const { database } = await createTestDataContext();

    expect(getCurrentOdometer(database, buildVehicle())).toEqual({
      odometerKm: 10_000,
      date: null,
    });
  });

  it('returns the latest reading with its date', async () => {
    const entries = [buildReading('2027-03-15', 10_900), buildReading('2027-03-01', 10_400)];
    const { database } = await createTestDataContext({ entries });

    expect(getCurrentOdometer(database, buildVehicle())).toEqual({
      odometerKm: 10_900,
      date: '2027-03-15',
    });
  });

  it('estimates the reading of a REEV from its electric odometer', async () => {
    const { database } = await createTestDataContext({
      entries: [buildCharge({ odometer: null, evOdometer: 4600 })],
    });
    const vehicle = buildVehicle({ kind: 'reev', startEvOdometer: 4000 });

    expect(getCurrentOdometer(database, vehicle).odometerKm).toBe(10_600);
  });
});

describe('getDrivingPace', () => {
  it('uses only the readings of the last 90 days', async () => {
    const entries = [
      buildReading('2026-12-21', 10_001),
      buildReading('2027-03-01', 10_400),
      buildReading('2027-03-11', 10_900),
    ];
    const { database } = await createTestDataContext({ entries });

    expect(getDrivingPace(database, buildVehicle(), TODAY)).toBe(50);
  });

  it.each([
    ['no reading', []],
    [
      'readings of one date',
      [buildReading('2027-03-01', 10_400), buildReading('2027-03-01', 10_900)],
    ],
    [
      'an unchanged odometer',
      [buildReading('2027-03-01', 10_400), buildReading('2027-03-11', 10_400)],
    ],
  ])('returns null for %s', async (_, entries) => {
    const { database } = await createTestDataContext({ entries });

    expect(getDrivingPace(database, buildVehicle(), TODAY)).toBeNull();
  });
});
