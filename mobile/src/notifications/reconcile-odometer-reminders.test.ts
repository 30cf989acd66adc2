import { buildEntry, buildReminder, buildServiceRecord, buildVehicle } from '../../test/builders';
import { createReconcileContext } from '../../test/reconcile-context';
import { seedRecords } from '../../test/test-database';
import { updateRecord } from '../data/records/write-record';
import { completeReminder, undoReminderCompletion } from '../data/reminders/reminder-completion';
import { toStoredDistance } from '../domain/units';
import { reconcileNotifications } from './reconcile-notifications';

const reminder = buildReminder({
  title: 'Oil change',
  mode: 'odometer',
  dueDate: null,
  dueOdometer: 15_000,
  noticeDistance: 500,
});

async function logEntry(context, odometer: number) {
  seedRecords(context.database, { entries: [buildEntry({ odometer })] });
  await reconcileNotifications(context);
}

describe('odometer mode', () => {
  it('does not notify below the notice odometer', async () => {
    const context = await createReconcileContext({ reminders: [reminder] });

    await logEntry(context, 14_499);

    expect(context.notifier.calls).toEqual([]);
  });

  it('notifies at exactly the notice odometer, in the displayed unit', async () => {
    const dueOdometer = toStoredDistance(15_500, 'mi');
    const noticeDistance = toStoredDistance(500, 'mi');
    const context = await createReconcileContext(
      { reminders: [{ ...reminder, dueOdometer, noticeDistance }] },
      { distanceUnit: 'mi' },
    );

    await logEntry(context, toStoredDistance(15_000, 'mi'));

    expect(context.notifier.delivered).toMatchObject([
      { title: 'Oil change', body: 'Corolla: due at 15,500\u00a0mi, now at 15,000\u00a0mi' },
    ]);
  });

  it('does not notify again on the next entry', async () => {
    const context = await createReconcileContext({ reminders: [reminder] });
    await logEntry(context, 14_600);

    await logEntry(context, 15_100);

    expect(context.notifier.delivered).toHaveLength(1);
  });

  it('does not notify again after Done is undone', async () => {
    const context = await createReconcileContext({ reminders: [reminder] });
    await logEntry(context, 14_600);
    completeReminder(context, reminder.id);
    await reconcileNotifications(context);

    undoReminderCompletion(context, reminder.id);
    await reconcileNotifications(context);

    expect(context.notifier.delivered).toHaveLength(1);
  });

  it('notifies again at an edited threshold', async () => {
    const context = await createReconcileContext({ reminders: [reminder] });
    await logEntry(context, 14_600);
    updateRecord(context, 'reminder', reminder.id, { dueOdometer: 16_000 });

    await logEntry(context, 15_600);

    expect(context.notifier.delivered).toHaveLength(2);
  });

  it('counts the reading of a service record', async () => {
    const context = await createReconcileContext({
      reminders: [reminder],
      serviceRecords: [buildServiceRecord({ odometer: 14_700 })],
    });

    await reconcileNotifications(context);

    expect(context.notifier.delivered).toHaveLength(1);
  });

  it('does not notify for an archived vehicle', async () => {
    const context = await createReconcileContext({
      vehicles: [buildVehicle({ archived: true })],
      reminders: [reminder],
    });

    await logEntry(context, 14_600);

    expect(context.notifier.delivered).toEqual([]);
  });
});

describe('both mode', () => {
  const reminders = [{ ...reminder, mode: 'both', dueDate: '2027-05-14' }];

  it('cancels the date notification when the odometer comes first', async () => {
    const context = await createReconcileContext({ reminders });
    await reconcileNotifications(context);

    await logEntry(context, 14_600);
    context.advanceTimeTo('2027-05-12T00:00:00Z');
    await reconcileNotifications(context);

    expect(context.notifier.delivered).toMatchObject([
      { body: 'Corolla: due at 15,000\u00a0km, now at 14,600\u00a0km' },
    ]);
  });

  it('skips the odometer notification when the date comes first', async () => {
    const context = await createReconcileContext({ reminders });
    await reconcileNotifications(context);

    context.advanceTimeTo('2027-05-12T00:00:00Z');
    await logEntry(context, 14_600);

    expect(context.notifier.delivered).toMatchObject([{ body: 'Corolla: due 14 May 2027' }]);
  });
});

describe('a failing Notifier', () => {
  async function createContextAfterOneFailure() {
    const context = await createReconcileContext({
      reminders: [reminder, buildReminder({ dueDate: '2027-03-01' })],
    });
    jest.spyOn(context.notifier, 'schedule').mockRejectedValueOnce(new Error('Unavailable'));
    await expect(logEntry(context, 14_600)).rejects.toThrow('Unavailable');
    return context;
  }

  it('still delivers the other notifications', async () => {
    const context = await createContextAfterOneFailure();

    expect(context.notifier.delivered).toMatchObject([{ title: 'Oil change' }]);
  });

  it('delivers only the failed notification on the next run', async () => {
    const context = await createContextAfterOneFailure();

    await reconcileNotifications(context);

    expect(context.notifier.delivered).toMatchObject([
      { title: 'Oil change' },
      { title: 'Inspection' },
    ]);
  });
});
