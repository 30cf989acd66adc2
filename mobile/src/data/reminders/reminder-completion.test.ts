import { RECORD_SCHEMAS } from '@tankwatt/contract';

import { buildReminder, buildVehicle } from '../../../test/builders';
import { createTestDataContext } from '../../../test/test-database';
import { getSuccessorId } from '../../domain/reminders/successor';
import { findRecord } from '../records/record-store';
import { completeReminder, undoReminderCompletion } from './reminder-completion';
import { listOpenRemindersByVehicle } from './reminders-repository';

const reminder = buildReminder({ mode: 'odometer', dueOdometer: 15_000, repeatDistance: 10_000 });
const successorId = getSuccessorId(reminder.id);

function createContext(reminders = [reminder]) {
  return createTestDataContext({ vehicles: [buildVehicle()], reminders });
}

function listOpenReminders({ database }) {
  return listOpenRemindersByVehicle(database, null).flatMap((group) => group.openReminders);
}

it('leaves no open reminder after completing one that does not repeat', async () => {
  const context = await createContext([{ ...reminder, repeatDistance: null }]);

  completeReminder(context, reminder.id);

  expect(listOpenReminders(context)).toEqual([]);
});

it('replaces a repeating reminder with its successor', async () => {
  const context = await createContext();

  completeReminder(context, reminder.id);

  expect(listOpenReminders(context)).toMatchObject([
    { id: successorId, title: 'Inspection', dueOdometer: 25_000, repeatDistance: 10_000 },
  ]);
});

it('creates a successor that the sync contract accepts', async () => {
  const context = await createContext([{ ...reminder, dueOdometer: 9_999_999 }]);

  completeReminder(context, reminder.id);

  expect(RECORD_SCHEMAS.reminder.safeParse(listOpenReminders(context)[0]).error).toBeUndefined();
});

it('counts the successor again from a service that is logged after completion', async () => {
  const context = await createContext();
  completeReminder(context, reminder.id);

  completeReminder(context, reminder.id, { date: '2027-03-22', odometer: 15_300 });

  expect(listOpenReminders(context)).toMatchObject([{ dueOdometer: 25_300 }]);
});

it('keeps a successor that another device created', async () => {
  const context = await createContext([
    reminder,
    { ...reminder, id: successorId, dueOdometer: 25_300 },
  ]);

  completeReminder(context, reminder.id);

  expect(listOpenReminders(context)).toMatchObject([{ id: successorId, dueOdometer: 25_300 }]);
});

it('reopens the reminder and removes its successor on undo', async () => {
  const context = await createContext();
  completeReminder(context, reminder.id);

  undoReminderCompletion(context, reminder.id);

  expect(listOpenReminders(context)).toMatchObject([{ id: reminder.id, dueOdometer: 15_000 }]);
});

it('stamps a successor later than the tombstone that it replaces', async () => {
  const context = await createContext();
  completeReminder(context, reminder.id);
  undoReminderCompletion(context, reminder.id);

  completeReminder(context, reminder.id);

  expect(findRecord(context.database, 'reminder', successorId)).toMatchObject({
    deleted: false,
    updatedAt: '2027-03-22T09:41:00.002Z',
  });
});
