import { createFakeClock } from '../../test/fakes/fake-clock';
import { createFakeNotifier } from '../../test/fakes/fake-notifier';
import { createOneMinuteNotifier } from './one-minute-notifier';

const content = { id: 'reminder-1', title: 'Inspection', body: 'Corolla' };

it('moves a scheduled notification to one minute from now', async () => {
  const deviceNotifier = createFakeNotifier();
  const notifier = createOneMinuteNotifier(deviceNotifier, createFakeClock('2027-03-22T09:41:00Z'));

  await notifier.schedule({ ...content, deliveryTime: new Date('2027-03-23T09:00:00Z') });

  expect(deviceNotifier.getPending()).toEqual([
    { ...content, deliveryTime: new Date('2027-03-22T09:42:00Z') },
  ]);
});

it('does not delay an immediate notification', async () => {
  const deviceNotifier = createFakeNotifier();
  const notifier = createOneMinuteNotifier(deviceNotifier, createFakeClock());

  await notifier.schedule({ ...content, deliveryTime: null });

  expect(deviceNotifier.delivered).toEqual([{ ...content, deliveryTime: null }]);
});
