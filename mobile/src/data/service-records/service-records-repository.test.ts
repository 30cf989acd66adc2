import { buildServiceRecord, SECOND_VEHICLE_ID, VEHICLE_ID } from '../../../test/builders';
import { explainQueries, listUsedIndexes } from '../../../test/query-plan';
import { createTestDataContext } from '../../../test/test-database';
import {
  getServiceTotals,
  listServiceReadings,
  listServiceRecordPage,
  listServiceRecordsInRange,
  sumServiceCostsByVehicle,
} from './service-records-repository';

const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };
const serviceRecords = [
  buildServiceRecord({ date: '2027-03-31', cost: 30, odometer: 12_000 }),
  buildServiceRecord({ date: '2027-03-01', cost: null, odometer: 11_000 }),
  buildServiceRecord({ date: '2027-04-01', cost: 100 }),
  buildServiceRecord({ date: '2027-03-15', cost: 999, odometer: 99_000, deleted: true }),
  buildServiceRecord({ date: '2027-03-20', cost: 5, vehicleId: SECOND_VEHICLE_ID }),
];

it('lists the records of a vehicle on both end dates of a range, oldest first', async () => {
  const { database } = await createTestDataContext({ serviceRecords });

  const records = listServiceRecordsInRange(database, VEHICLE_ID, MARCH);

  expect(records.map((record) => record.date)).toEqual(['2027-03-01', '2027-03-31']);
});

it('sums the costs in a range by vehicle', async () => {
  const { database } = await createTestDataContext({ serviceRecords });

  expect(Object.fromEntries(sumServiceCostsByVehicle(database, MARCH))).toEqual({
    [VEHICLE_ID]: 30,
    [SECOND_VEHICLE_ID]: 5,
  });
});

it.each([
  ['one vehicle', VEHICLE_ID, { recordCount: 3, totalCost: 130 }],
  ['every vehicle', null, { recordCount: 4, totalCost: 135 }],
])('totals the history of %s', async (_, vehicleId, expected) => {
  const { database } = await createTestDataContext({ serviceRecords });

  expect(getServiceTotals(database, vehicleId)).toEqual(expected);
});

it.each([
  ['the readings from the start date on', '2027-03-01', [11_000, 12_000]],
  ['the highest reading when it is before the start date', '2027-06-01', [12_000]],
])('lists %s', async (_, startDate, expected) => {
  const { database } = await createTestDataContext({ serviceRecords });

  const readings = listServiceReadings(database, [VEHICLE_ID], startDate);

  expect(readings.map((reading) => reading.odometerKm).sort()).toEqual(expected);
});

it('pages through records of one date without a gap or a duplicate', async () => {
  const sameDayRecords = Array.from({ length: 70 }, () => buildServiceRecord());
  const { database } = await createTestDataContext({ serviceRecords: sameDayRecords });

  const firstPage = listServiceRecordPage(database, null, null);
  const secondPage = listServiceRecordPage(database, null, firstPage[49]);

  expect([...firstPage, ...secondPage].map(({ id }) => id).sort()).toEqual(
    sameDayRecords.map(({ id }) => id).sort(),
  );
});

it.each([
  [['service_records_date'], (database) => listServiceRecordsInRange(database, null, MARCH)],
  [
    ['service_records_vehicle_date'],
    (database) => listServiceRecordPage(database, VEHICLE_ID, serviceRecords[0]),
  ],
  [
    ['service_records_vehicle_date', 'service_records_vehicle_odometer'],
    (database) => listServiceReadings(database, [VEHICLE_ID], MARCH.startDate),
  ],
])('reads through the indexes %j', async (expectedIndexes, read) => {
  const { database } = await createTestDataContext({ serviceRecords });

  const planSteps = explainQueries(database, () => read(database));

  expect(listUsedIndexes(planSteps)).toEqual(expect.arrayContaining(expectedIndexes));
});
