import { buildReminder, buildVehicle, VEHICLE_ID } from '../../../test/builders';
import { createTestDataContext } from '../../../test/test-database';
import { getSuccessorId } from '../../domain/reminders/successor';
import { findRecord } from '../records/record-store';
import { updateRecord } from '../records/write-record';
import { createServiceRecord, updateServiceRecord } from './service-record-writes';

const reminder = buildReminder({ mode: 'odometer', dueOdometer: 15_000, repeatDistance: 10_000 });
const successorId = getSuccessorId(reminder.id);
const fields = {
  vehicleId: VEHICLE_ID,
  date: '2027-03-22',
  odometer: 15_300,
  title: 'Oil change',
  cost: 120,
  note: '',
  reminderId: reminder.id,
};

function createContext() {
  return createTestDataContext({ vehicles: [buildVehicle()], reminders: [reminder] });
}

it('marks the linked reminder done', async () => {
  const context = await createContext();

  createServiceRecord(context, fields);

  expect(findRecord(context.database, 'reminder', reminder.id)?.state).toBe('done');
});

it('counts the repeat from the reading of the service', async () => {
  const context = await createContext();

  createServiceRecord(context, fields);

  expect(findRecord(context.database, 'reminder', successorId)?.dueOdometer).toBe(25_300);
});

it('marks a reminder done when an edit links it', async () => {
  const context = await createContext();
  const id = createServiceRecord(context, { ...fields, reminderId: null });

  updateServiceRecord(context, id, { reminderId: reminder.id });

  expect(findRecord(context.database, 'reminder', reminder.id)?.state).toBe('done');
});

it('moves the successor when the reading is corrected', async () => {
  const context = await createContext();
  const id = createServiceRecord(context, { ...fields, odometer: 153_000 });

  updateServiceRecord(context, id, { odometer: 15_300 });

  expect(findRecord(context.database, 'reminder', successorId)?.dueOdometer).toBe(25_300);
});

it('does not move a successor whose due odometer the user has edited', async () => {
  const context = await createContext();
  const id = createServiceRecord(context, fields);
  updateRecord(context, 'reminder', successorId, { dueOdometer: 22_000 });

  updateServiceRecord(context, id, { odometer: 15_400 });

  expect(findRecord(context.database, 'reminder', successorId)?.dueOdometer).toBe(22_000);
});

it('restores a record that a sync deleted while it was being edited', async () => {
  const context = await createContext();
  const id = createServiceRecord(context, fields);
  updateRecord(context, 'serviceRecord', id, { deleted: true });

  updateServiceRecord(context, id, { cost: 150 });

  expect(findRecord(context.database, 'serviceRecord', id)).toMatchObject({
    cost: 150,
    deleted: false,
  });
});
