import { buildCharge, buildEntry, buildVehicle } from '../../../test/builders';
import { createTestDataContext } from '../../../test/test-database';
import { getCurrentOdometer, listRecentReadings } from './odometer-repository';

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

describe('listRecentReadings', () => {
  const entries = [
    buildReading('2027-02-28', 10_100),
    buildReading('2027-03-01', 10_400),
    buildReading('2027-03-11', 10_900),
  ];

  it('returns the readings from startDate on', async () => {
    const { database } = await createTestDataContext({ entries });

    expect(listRecentReadings(database, buildVehicle(), '2027-03-01')).toEqual([
      { date: '2027-03-01', odometerKm: 10_400 },
      { date: '2027-03-11', odometerKm: 10_900 },
    ]);
  });

  it('returns the latest reading when it precedes startDate', async () => {
    const { database } = await createTestDataContext({ entries });

    expect(listRecentReadings(database, buildVehicle(), '2027-09-01')).toEqual([
      { date: '2027-03-11', odometerKm: 10_900 },
    ]);
  });
});
