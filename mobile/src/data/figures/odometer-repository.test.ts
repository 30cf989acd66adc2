import { buildCharge, buildEntry, buildVehicle, SECOND_VEHICLE_ID } from '../../../test/builders';
import { createTestDataContext } from '../../../test/test-database';
import { listRecentReadingsByVehicle } from './odometer-repository';

const buildReading = (date, odometer) => buildEntry({ dateTime: `${date}T08:00:00Z`, odometer });

async function listReadings(entries, startDate, vehicle = buildVehicle()) {
  const { database } = await createTestDataContext({ entries });
  const vehicles = [vehicle, buildVehicle({ id: SECOND_VEHICLE_ID })];
  return listRecentReadingsByVehicle(database, vehicles, startDate).get(vehicle.id);
}

describe('listRecentReadingsByVehicle', () => {
  const entries = [
    buildReading('2027-02-28', 10_100),
    buildReading('2027-03-01', 10_400),
    buildReading('2027-03-11', 10_900),
  ];

  it('returns the readings from startDate on', async () => {
    expect(await listReadings(entries, '2027-03-01')).toEqual([
      { date: '2027-03-01', odometerKm: 10_400 },
      { date: '2027-03-11', odometerKm: 10_900 },
    ]);
  });

  it('returns the latest reading when it precedes startDate', async () => {
    expect(await listReadings(entries, '2027-09-01')).toEqual([
      { date: '2027-03-11', odometerKm: 10_900 },
    ]);
  });

  it('returns no reading of another vehicle', async () => {
    expect(
      await listReadings([buildEntry({ vehicleId: SECOND_VEHICLE_ID })], '2027-03-01'),
    ).toEqual([]);
  });

  it('estimates the reading of a REEV from its electric odometer', async () => {
    const charge = buildCharge({ odometer: null, evOdometer: 4600 });
    const vehicle = buildVehicle({ kind: 'reev', startEvOdometer: 4000 });

    expect(await listReadings([charge], '2027-09-01', vehicle)).toMatchObject([
      { odometerKm: 10_600 },
    ]);
  });
});
