import { screen, waitFor } from '@testing-library/react-native';

import {
  buildEntry,
  buildReminder,
  buildServiceRecord,
  buildVehicle,
  SECOND_VEHICLE_ID,
} from '../../../../test/builders';
import { buildDeviceLocale } from '../../../../test/fakes/fake-services';
import { renderApp } from '../../../../test/render-app';

const route = '/maintenance';
const oilChange = buildReminder({
  title: 'Oil change',
  mode: 'odometer',
  dueDate: null,
  dueOdometer: 15_000,
  repeatDistance: 10_000,
});

describe('calendar', () => {
  it('marks the days of services, reminders and estimates', async () => {
    await renderApp({
      route,
      reminders: [oilChange, buildReminder({ dueDate: '2027-03-30' })],
      serviceRecords: [buildServiceRecord({ date: '2027-03-12' })],
      entries: [
        buildEntry({ dateTime: '2027-03-12T08:00:00Z', odometer: 13_500 }),
        buildEntry({ dateTime: '2027-03-22T08:00:00Z', odometer: 14_500 }),
      ],
    });

    expect(screen.getByLabelText('Friday 12 March, Service')).toBeOnTheScreen();
    expect(screen.getByLabelText('Saturday 27 March, Estimated date')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tuesday 30 March, Reminder')).toBeOnTheScreen();
  });

  it('lists the services of a tapped day in another month', async () => {
    const { user } = await renderApp({
      route,
      serviceRecords: [buildServiceRecord({ date: '2027-02-10' })],
    });

    await user.press(screen.getByLabelText('Previous month'));
    await user.press(await screen.findByLabelText('Wednesday 10 February, Service'));

    expect(screen.getByText('Corolla, 10 Feb 2027')).toBeOnTheScreen();
  });

  it.each([
    [0, 'Sun'],
    [6, 'Sat'],
  ])('starts the week on weekday %i, %s', async (firstWeekday, expectedLabel) => {
    await renderApp({ route, services: { deviceLocale: buildDeviceLocale({ firstWeekday }) } });

    const [firstLabel] = screen.getAllByText(/^(Sat|Sun|Mon)$/, { includeHiddenElements: true });

    expect(firstLabel).toHaveTextContent(expectedLabel);
  });

  it('starts a new reminder on the selected day', async () => {
    const { user } = await renderApp({ route });

    await user.press(screen.getByLabelText('Tuesday 30 March'));
    await user.press(screen.getByLabelText('New reminder'));

    expect(await screen.findByLabelText('Due date, 30 Mar 2027')).toBeOnTheScreen();
  });
});

describe('lists', () => {
  it('lists an overdue reminder under its own heading', async () => {
    await renderApp({ route, reminders: [buildReminder({ dueDate: '2027-02-20' })] });

    expect(screen.getByText('Overdue')).toBeOnTheScreen();
    expect(screen.getByText('30 days late')).toBeOnTheScreen();
  });

  it('opens a reminder that has no date', async () => {
    const { user } = await renderApp({ route, reminders: [oilChange] });

    await user.press(screen.getByText('Corolla, at 15,000 km'));

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Oil change');
  });

  it('filters by vehicle', async () => {
    const { user } = await renderApp({
      route,
      vehicles: [buildVehicle(), buildVehicle({ id: SECOND_VEHICLE_ID, name: 'Leaf' })],
      reminders: [oilChange, buildReminder({ vehicleId: SECOND_VEHICLE_ID })],
    });

    await user.press(screen.getByLabelText('Vehicle, All vehicles'));
    await user.press(await screen.findByRole('radio', { name: 'Leaf' }));

    expect(await screen.findByText('Leaf, 14 May')).toBeOnTheScreen();
    expect(screen.queryByText('Oil change')).not.toBeOnTheScreen();
  });

  it('loads after Retry', async () => {
    const { user, setFaults } = await renderApp({
      route,
      faults: { failReads: 'service_records' },
    });
    setFaults({});

    await user.press(screen.getByLabelText('Retry'));

    expect(await screen.findByText('Never miss a service')).toBeOnTheScreen();
  });
});

describe('Done', () => {
  async function markOilChangeDone() {
    const app = await renderApp({
      route,
      reminders: [oilChange],
      entries: [buildEntry({ odometer: 14_900 })],
    });
    await app.user.press(screen.getByLabelText('Mark Oil change done'));
    await screen.findByText('Marked done');
    return app;
  }

  it('replaces a repeating reminder with the next one', async () => {
    await markOilChangeDone();

    expect(await screen.findByText('Corolla, at 25,000 km')).toBeOnTheScreen();
    expect(screen.queryByText('Corolla, at 15,000 km')).not.toBeOnTheScreen();
  });

  it('is reverted by Undo', async () => {
    const { user } = await markOilChangeDone();

    await user.press(screen.getByText('Undo'));

    await waitFor(() => expect(screen.queryByText('Corolla, at 25,000 km')).not.toBeOnTheScreen());
    expect(screen.getByText('Corolla, at 15,000 km')).toBeOnTheScreen();
  });

  it('offers a prefilled service, from which the repeat then counts', async () => {
    const { user } = await markOilChangeDone();
    const [, toastButton] = screen.getAllByText('Log service');

    await user.press(toastButton);
    await user.paste(await screen.findByLabelText('Odometer'), '15300');
    await user.press(screen.getByLabelText('Save service'));

    expect(await screen.findByText('Corolla, at 25,300 km')).toBeOnTheScreen();
  });
});

it('names the vehicle in the header when there is only one', async () => {
  await renderApp({ route: '/maintenance' });

  expect(screen.getByLabelText('Vehicle, Corolla')).toBeOnTheScreen();
});
