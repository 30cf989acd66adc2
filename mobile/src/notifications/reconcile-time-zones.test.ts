/** @jest-environment ./mobile/test/setup/time-zone-environment.js */
import { buildReminder } from '../../test/builders';
import { createReconcileContext } from '../../test/reconcile-context';
import { reconcileNotifications } from './reconcile-notifications';

declare function setTimeZone(timeZone: string): void;

// Berlin changes to summer time on 28 March 2027, and back on 31 October.
it.each([
  ['before a change that precedes the due date', '2027-03-30', 3, '2027-03-27T09:00:00+01:00'],
  ['on the day that summer time starts', '2027-03-28', 0, '2027-03-28T09:00:00+02:00'],
  ['after summer time starts', '2027-04-05', 3, '2027-04-02T09:00:00+02:00'],
  ['on the day that summer time ends', '2027-11-03', 3, '2027-10-31T09:00:00+01:00'],
])('schedules 09:00 local time %s', async (_, dueDate, noticeDays, expectedTime) => {
  setTimeZone('Europe/Berlin');
  const context = await createReconcileContext({
    reminders: [buildReminder({ dueDate, noticeDays })],
  });

  await reconcileNotifications(context);

  expect(context.notifier.getPending()).toMatchObject([{ deliveryTime: new Date(expectedTime) }]);
});

it('moves a pending notification to 09:00 in a new time zone', async () => {
  setTimeZone('Europe/Berlin');
  const context = await createReconcileContext({ reminders: [buildReminder()] });
  await reconcileNotifications(context);

  setTimeZone('America/Los_Angeles');
  await reconcileNotifications(context);

  expect(context.notifier.getPending()).toMatchObject([
    { deliveryTime: new Date('2027-05-11T09:00:00-07:00') },
  ]);
});

it('does not notify again in a time zone where 09:00 is still ahead', async () => {
  setTimeZone('Europe/Berlin');
  const context = await createReconcileContext({ reminders: [buildReminder()] });
  await reconcileNotifications(context);
  context.advanceTimeTo('2027-05-11T10:00:00+02:00');

  setTimeZone('America/Los_Angeles');
  await reconcileNotifications(context);

  expect(context.notifier.getPending()).toEqual([]);
});
