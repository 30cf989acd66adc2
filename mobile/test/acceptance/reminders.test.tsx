import { screen, waitFor } from '@testing-library/react-native';
import { scheduleNotificationAsync } from 'expo-notifications';

import { createOneMinuteNotifier } from '../../dev/notifier/one-minute-notifier';
import { createExpoNotifier } from '../../src/platform/notifier/expo-notifier';
import { buildReminder } from '../builders';
import { createFakeClock } from '../fakes/fake-clock';
import { pickDate } from '../fakes/fake-date-picker';
import { renderApp } from '../render-app';

jest.mock('expo-notifications', () =>
  jest.requireActual('../fakes/mock-expo-notifications').createExpoNotificationsMock(),
);

beforeEach(() => jest.mocked(scheduleNotificationAsync).mockClear());

it.each([
  ['09:00 tomorrow', () => createExpoNotifier(), '2027-03-23T09:00:00Z'],
  [
    'one minute ahead in a test build',
    () => createOneMinuteNotifier(createExpoNotifier(), createFakeClock('2027-03-22T09:41:00Z')),
    '2027-03-22T09:42:00Z',
  ],
])(
  'check 8: a reminder due tomorrow without notice is scheduled for %s',
  async (_, createNotifier, expectedTime) => {
    const { user } = await renderApp({
      route: '/reminders/new',
      services: { notifier: createNotifier() },
    });

    await user.paste(screen.getByLabelText('Title'), 'Inspection');
    await user.press(screen.getByRole('button', { name: /^Due date/ }));
    await pickDate('2027-03-23');
    await user.press(screen.getByRole('button', { name: 'Advance notice, 3 days' }));
    await user.press(await screen.findByRole('radio', { name: '0 days' }));
    await user.press(screen.getByRole('button', { name: 'Done' }));
    await user.press(await screen.findByRole('button', { name: 'Save reminder' }));

    await waitFor(() =>
      expect(scheduleNotificationAsync).toHaveBeenLastCalledWith({
        identifier: expect.any(String),
        content: { title: 'Inspection', body: 'Corolla: due 23 March 2027', sound: true },
        trigger: { type: 'date', date: new Date(expectedTime), channelId: 'reminders' },
      }),
    );
  },
);

it('check 9: an entry at 14,600 notifies at once of a reminder due at 15,000 with notice 500', async () => {
  const reminder = buildReminder({
    title: 'Oil change',
    mode: 'odometer',
    dueDate: null,
    dueOdometer: 15_000,
    noticeDistance: 500,
  });
  const { user, notifier } = await renderApp({ route: '/entries/new', reminders: [reminder] });

  await user.paste(screen.getByLabelText('Odometer'), '14600');
  await user.paste(screen.getByLabelText('Total'), '50');
  await user.press(screen.getByRole('button', { name: /^Save/ }));

  await waitFor(() =>
    expect(notifier.delivered).toEqual([
      {
        id: reminder.id,
        title: 'Oil change',
        body: 'Corolla: due at 15,000\u00a0km, now at 14,600\u00a0km',
        deliveryTime: null,
      },
    ]),
  );
});
