import { act, screen, waitFor } from '@testing-library/react-native';

import { buildReminder } from '../../test/builders';
import {
  createFakeNotifier,
  DENIED_PERMISSION,
  GRANTED_PERMISSION,
} from '../../test/fakes/fake-notifier';
import { renderApp } from '../../test/render-app';
import { returnToForeground } from '../../test/screens/app-state';

const NOT_ASKED_PERMISSION = { granted: false, canAskAgain: true };
const NEW_REMINDER_ROUTE = '/reminders/new?date=2027-05-14';
const reminder = buildReminder();

async function saveTyreReminder(user) {
  await user.press(screen.getByRole('button', { name: 'Tyres' }));
  await user.press(screen.getByRole('button', { name: 'Save reminder' }));
}

describe('tapping a notification', () => {
  it('opens its reminder while the app is running', async () => {
    const { notifier } = await renderApp({ reminders: [reminder] });

    await act(async () => notifier.tapNotification(reminder.id));

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Inspection');
  });

  it('opens its reminder on a cold start', async () => {
    const notifier = createFakeNotifier();
    notifier.tapNotification(reminder.id);

    await renderApp({ reminders: [reminder], services: { notifier } });

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Inspection');
  });
});

describe('permission', () => {
  const createUnaskedNotifier = () =>
    createFakeNotifier({
      permission: NOT_ASKED_PERMISSION,
      permissionAfterRequest: GRANTED_PERMISSION,
    });

  it('is not requested at launch', async () => {
    const { notifier } = await renderApp({
      reminders: [reminder],
      services: { notifier: createUnaskedNotifier() },
    });

    expect(notifier.calls).not.toContain('permission.request');
  });

  it('is requested when the first reminder is saved, which is then scheduled', async () => {
    const { user, notifier } = await renderApp({
      route: NEW_REMINDER_ROUTE,
      services: { notifier: createUnaskedNotifier() },
    });

    await saveTyreReminder(user);

    await waitFor(() => expect(notifier.getPending()).toMatchObject([{ title: 'Tyres' }]));
  });

  it('is requested from the banner for reminders that came from another device', async () => {
    const { user, notifier } = await renderApp({
      route: '/maintenance',
      reminders: [reminder],
      services: { notifier: createUnaskedNotifier() },
    });

    await user.press(screen.getByRole('button', { name: 'Turn on' }));

    await waitFor(() => expect(notifier.getPending()).toHaveLength(1));
  });
});

describe('denied permission', () => {
  function renderDeniedApp(options) {
    return renderApp({
      ...options,
      services: { notifier: createFakeNotifier({ permission: DENIED_PERMISSION }) },
    });
  }

  it('still saves the reminder', async () => {
    const { user } = await renderDeniedApp({ route: NEW_REMINDER_ROUTE });

    await saveTyreReminder(user);

    expect(await screen.findByText('Due 14 May, in 53 days')).toBeOnTheScreen();
  });

  it('shows a banner that opens the system settings', async () => {
    const { user, systemUi } = await renderDeniedApp({ route: NEW_REMINDER_ROUTE });

    await user.press(screen.getByRole('button', { name: 'Open settings' }));

    expect(screen.getByText('Notifications off')).toBeOnTheScreen();
    expect(systemUi.openSettings).toHaveBeenCalledTimes(1);
  });

  it('clears the banner and schedules on return with the permission granted', async () => {
    const { notifier } = await renderDeniedApp({ route: '/maintenance', reminders: [reminder] });
    const banner = screen.getByText('Notifications off');

    notifier.setPermission(GRANTED_PERMISSION);
    await returnToForeground();

    await waitFor(() => expect(banner).not.toBeOnTheScreen());
    expect(notifier.getPending()).toHaveLength(1);
  });
});

describe('a failing Notifier', () => {
  const error = new Error('Notifications are unavailable');

  it('does not lose the saved reminder', async () => {
    const { user, notifier, crashReporter } = await renderApp({ route: NEW_REMINDER_ROUTE });
    jest.spyOn(notifier.permission, 'get').mockRejectedValue(error);

    await saveTyreReminder(user);

    expect(await screen.findByText('Due 14 May, in 53 days')).toBeOnTheScreen();
    expect(crashReporter.reportError).toHaveBeenCalledWith(error);
  });

  it('does not lose the saved entry', async () => {
    const { user, notifier, crashReporter } = await renderApp({
      route: '/entries/new',
      reminders: [buildReminder({ mode: 'odometer', dueOdometer: 15_000 })],
    });
    jest.spyOn(notifier, 'schedule').mockRejectedValue(error);

    await user.paste(screen.getByLabelText('Odometer'), '14600');
    await user.paste(screen.getByLabelText('Total'), '50');
    await user.press(screen.getByRole('button', { name: /^Save/ }));

    expect(await screen.findByText('Inspection in 400 km')).toBeOnTheScreen();
    expect(crashReporter.reportError).toHaveBeenCalledWith(error);
  });
});
