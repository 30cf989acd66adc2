import {
  buildCharge,
  buildEntry,
  buildReminder,
  buildServiceRecord,
  buildVehicle,
  SECOND_VEHICLE_ID,
  VEHICLE_ID,
} from '../../../test/builders';
import { explainQueries, listUsedIndexes } from '../../../test/query-plan';
import { createTestDataContext } from '../../../test/test-database';
import { countDueReminders, listReminderStatuses } from './reminders-repository';

const TODAY = '2027-03-22';
const odometerReminder = buildReminder({ mode: 'odometer', dueDate: null, dueOdometer: 15_000 });

async function listStatuses(seed, vehicleId: string | null = null) {
  const { database } = await createTestDataContext({ vehicles: [buildVehicle()], ...seed });
  return listReminderStatuses(database, vehicleId, TODAY);
}

it.each([
  ['is done', { state: 'done' }],
  ['is cancelled', { state: 'cancelled' }],
  ['is deleted', { deleted: true }],
  ['arrived before its vehicle', { vehicleId: SECOND_VEHICLE_ID }],
])('omits a reminder that %s', async (_, overrides) => {
  expect(await listStatuses({ reminders: [buildReminder(overrides)] })).toEqual([]);
});

it('omits the reminders of an archived vehicle', async () => {
  const seed = { vehicles: [buildVehicle({ archived: true })], reminders: [buildReminder()] };

  expect(await listStatuses(seed)).toEqual([]);
});

it('filters by vehicle', async () => {
  const seed = {
    vehicles: [buildVehicle(), buildVehicle({ id: SECOND_VEHICLE_ID, name: 'Leaf' })],
    reminders: [buildReminder(), buildReminder({ vehicleId: SECOND_VEHICLE_ID })],
  };

  expect(await listStatuses(seed, SECOND_VEHICLE_ID)).toMatchObject([{ vehicleName: 'Leaf' }]);
});

it.each([
  ['a higher service reading', 14_700, 300],
  ['the entry when the service reading is lower', 12_000, 1000],
])('measures the remaining distance from %s', async (_, serviceOdometer, remainingKm) => {
  const statuses = await listStatuses({
    reminders: [odometerReminder],
    entries: [buildEntry({ odometer: 14_000 })],
    serviceRecords: [buildServiceRecord({ odometer: serviceOdometer })],
  });

  expect(statuses).toMatchObject([{ nextTrigger: { remainingKm } }]);
});

it('measures each reminder against the readings of its own vehicle', async () => {
  const statuses = await listStatuses({
    vehicles: [buildVehicle(), buildVehicle({ id: SECOND_VEHICLE_ID, name: 'Leaf' })],
    reminders: [
      odometerReminder,
      buildReminder({ vehicleId: SECOND_VEHICLE_ID, mode: 'odometer', dueOdometer: 15_000 }),
    ],
    entries: [buildEntry({ odometer: 12_000 })],
    serviceRecords: [buildServiceRecord({ vehicleId: SECOND_VEHICLE_ID, odometer: 14_000 })],
  });

  expect(statuses).toMatchObject([
    { vehicleName: 'Leaf', nextTrigger: { remainingKm: 1000 } },
    { vehicleName: 'Corolla', nextTrigger: { remainingKm: 3000 } },
  ]);
});

it('adds the electric distance of a REEV since its last main reading', async () => {
  const statuses = await listStatuses({
    vehicles: [buildVehicle({ kind: 'reev', startOdometer: 14_000, startEvOdometer: 4000 })],
    reminders: [odometerReminder],
    entries: [buildCharge({ odometer: null, evOdometer: 4600 })],
  });

  expect(statuses).toMatchObject([{ urgency: 'due', nextTrigger: { remainingKm: 400 } }]);
});

it('estimates the date from the last 90 days of driving', async () => {
  const statuses = await listStatuses({
    reminders: [odometerReminder],
    entries: [
      buildEntry({ dateTime: '2026-12-21T08:00:00Z', odometer: 12_900 }),
      buildEntry({ dateTime: '2027-03-02T08:00:00Z', odometer: 13_000 }),
      buildEntry({ dateTime: '2027-03-22T08:00:00Z', odometer: 14_000 }),
    ],
  });

  expect(statuses).toMatchObject([{ nextTrigger: { date: '2027-04-11' } }]);
});

it('includes service readings in the pace', async () => {
  const statuses = await listStatuses({
    reminders: [odometerReminder],
    serviceRecords: [buildServiceRecord({ date: '2027-03-02', odometer: 13_000 })],
    entries: [buildEntry({ dateTime: '2027-03-22T08:00:00Z', odometer: 14_000 })],
  });

  expect(statuses).toMatchObject([{ nextTrigger: { date: '2027-04-11' } }]);
});

it('counts the reminders that are due or overdue', async () => {
  const { database } = await createTestDataContext({
    vehicles: [buildVehicle()],
    reminders: ['2027-03-01', '2027-03-24', '2027-06-01'].map((dueDate) =>
      buildReminder({ dueDate }),
    ),
  });

  expect(countDueReminders(database, TODAY)).toBe(2);
});

it.each([VEHICLE_ID, null])(
  'finds the open reminders of vehicle %s by index',
  async (vehicleId) => {
    const { database } = await createTestDataContext({ vehicles: [buildVehicle()] });

    const planSteps = explainQueries(database, () =>
      listReminderStatuses(database, vehicleId, TODAY),
    );

    expect(listUsedIndexes(planSteps)).toContain('reminders_state_vehicle');
  },
);
