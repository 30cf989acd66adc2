import { buildReminder, VEHICLE_ID } from '../../test/builders';
import { DENIED_PERMISSION, GRANTED_PERMISSION } from '../../test/fakes/fake-notifier';
import { createTestLocalization } from '../../test/localization';
import { createReconcileContext } from '../../test/reconcile-context';
import { createTestDataContext } from '../../test/test-database';
import { updateRecord } from '../data/records/write-record';
import { addDaysToDate } from '../domain/dates';
import { reconcileNotifications } from './reconcile-notifications';

const reminder = buildReminder({ dueDate: '2027-05-14', noticeDays: 3 });
const AFTER_NOTICE_TIME = '2027-05-11T09:30:00Z';

async function createReconciledContext(reminders = [reminder]) {
  const context = await createReconcileContext({ reminders });
  await reconcileNotifications(context);
  return context;
}

describe('scheduling', () => {
  it('schedules 09:00 on the due date minus the notice days', async () => {
    const { notifier } = await createReconciledContext();

    expect(notifier.getPending()).toEqual([
      {
        id: reminder.id,
        title: 'Inspection',
        body: 'Corolla: due 14 May 2027',
        deliveryTime: new Date('2027-05-11T09:00:00Z'),
      },
    ]);
  });

  it('notifies immediately when the notice time has passed', async () => {
    const { notifier } = await createReconciledContext([buildReminder({ dueDate: '2027-03-25' })]);

    expect(notifier.delivered).toMatchObject([{ title: 'Inspection', deliveryTime: null }]);
  });

  it('does not schedule an unchanged notification again', async () => {
    const context = await createReconciledContext();

    await reconcileNotifications(context);

    expect(context.notifier.calls).toEqual(['schedule']);
  });

  it('registers the channel and repeats the request with reschedulesAll', async () => {
    const context = await createReconciledContext();

    await reconcileNotifications(context, { reschedulesAll: true });

    expect(context.notifier.calls).toEqual(['schedule', 'registerChannel', 'schedule']);
  });

  it('reschedules after an edit of the due date', async () => {
    const context = await createReconciledContext();

    updateRecord(context, 'reminder', reminder.id, { dueDate: '2027-06-01' });
    await reconcileNotifications(context);

    expect(context.notifier.getPending()).toMatchObject([
      { id: reminder.id, deliveryTime: new Date('2027-05-29T09:00:00Z') },
    ]);
  });

  it('rewrites the text for a new locale', async () => {
    const context = await createReconciledContext();

    await reconcileNotifications({ ...context, ...createTestLocalization({}, 'US') });

    expect(context.notifier.getPending()).toMatchObject([{ body: 'Corolla: due May 14, 2027' }]);
  });
});

describe('cancelling', () => {
  it.each([{ state: 'done' }, { state: 'cancelled' }, { deleted: true }])(
    'cancels after the change %o',
    async (changes) => {
      const context = await createReconciledContext();

      updateRecord(context, 'reminder', reminder.id, changes);
      await reconcileNotifications(context);

      expect(context.notifier.getPending()).toEqual([]);
    },
  );

  it('cancels when the vehicle is archived', async () => {
    const context = await createReconciledContext();

    updateRecord(context, 'vehicle', VEHICLE_ID, { archived: true });
    await reconcileNotifications(context);

    expect(context.notifier.getPending()).toEqual([]);
  });

  it('notifies when a vehicle is restored after the notice time', async () => {
    const context = await createReconciledContext();
    updateRecord(context, 'vehicle', VEHICLE_ID, { archived: true });
    await reconcileNotifications(context);
    context.advanceTimeTo(AFTER_NOTICE_TIME);

    updateRecord(context, 'vehicle', VEHICLE_ID, { archived: false });
    await reconcileNotifications(context);

    expect(context.notifier.delivered).toMatchObject([{ deliveryTime: null }]);
  });

  it('cancels a notification of which the database has no trace', async () => {
    const context = await createReconciledContext();
    const { database: emptyDatabase } = await createTestDataContext();

    await reconcileNotifications({ ...context, database: emptyDatabase });

    expect(context.notifier.getPending()).toEqual([]);
  });
});

describe('after the notice time', () => {
  it('does not repeat a delivered notification, even after an edit of the title', async () => {
    const context = await createReconciledContext();
    context.advanceTimeTo(AFTER_NOTICE_TIME);

    updateRecord(context, 'reminder', reminder.id, { title: 'MOT' });
    await reconcileNotifications(context, { reschedulesAll: true });

    expect(context.notifier.delivered).toMatchObject([{ title: 'Inspection' }]);
  });

  it('schedules again when the reminder is postponed', async () => {
    const context = await createReconciledContext();
    context.advanceTimeTo(AFTER_NOTICE_TIME);

    updateRecord(context, 'reminder', reminder.id, { dueDate: '2027-06-01' });
    await reconcileNotifications(context);

    expect(context.notifier.getPending()).toHaveLength(1);
  });

  it('replaces a request that the system has not delivered with an immediate one', async () => {
    const context = await createReconciledContext();
    context.clock.setTime(AFTER_NOTICE_TIME);

    await reconcileNotifications(context);

    expect(context.notifier.delivered).toMatchObject([{ deliveryTime: null }]);
    expect(context.notifier.getPending()).toEqual([]);
  });
});

describe('denied permission', () => {
  it('schedules nothing', async () => {
    const context = await createReconcileContext({ reminders: [reminder] });
    context.notifier.setPermission(DENIED_PERMISSION);

    await reconcileNotifications(context);

    expect(context.notifier.calls).toEqual([]);
  });

  it('delivers a missed notification once the permission is granted', async () => {
    const context = await createReconciledContext();
    context.notifier.setPermission(DENIED_PERMISSION);
    await reconcileNotifications(context);
    context.advanceTimeTo(AFTER_NOTICE_TIME);

    context.notifier.setPermission(GRANTED_PERMISSION);
    await reconcileNotifications(context);

    expect(context.notifier.delivered).toMatchObject([{ deliveryTime: null }]);
  });
});

describe('100 open reminders', () => {
  const reminders = Array.from({ length: 100 }, (_, index) =>
    buildReminder({ dueDate: addDaysToDate('2027-04-01', index), noticeDays: 0 }),
  );
  const collectIds = (items) => new Set(items.map((item) => item.id));

  it('schedules the nearest 60', async () => {
    const { notifier } = await createReconciledContext(reminders);

    expect(collectIds(notifier.getPending())).toEqual(collectIds(reminders.slice(0, 60)));
  });

  it('schedules the next ones after the first 10 were delivered', async () => {
    const context = await createReconciledContext(reminders);
    context.advanceTimeTo('2027-04-10T12:00:00Z');

    await reconcileNotifications(context);

    expect(collectIds(context.notifier.getPending())).toEqual(collectIds(reminders.slice(10, 70)));
  });
});
