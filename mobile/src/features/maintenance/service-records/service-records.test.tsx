import { screen, waitFor } from '@testing-library/react-native';

import { buildReminder, buildServiceRecord } from '../../../../test/builders';
import { pickDate } from '../../../../test/fakes/fake-date-picker';
import { renderApp } from '../../../../test/render-app';
import { findRecord } from '../../../data/records/record-store';

const record = buildServiceRecord({ title: 'Oil change', odometer: 12_345.678, cost: 120 });

it('adds a service to the history and its total', async () => {
  const { user } = await renderApp({ route: '/service-records', serviceRecords: [record] });

  await user.press(screen.getByLabelText('Log service'));
  await user.paste(await screen.findByLabelText('Title'), 'Wipers');
  await user.paste(screen.getByLabelText('Cost'), '24,90');
  await user.press(screen.getByLabelText('Save service'));

  expect(await screen.findByText('€144.90')).toBeOnTheScreen();
  expect(screen.getByText('Wipers')).toBeOnTheScreen();
});

it('confirms a new service', async () => {
  const { user } = await renderApp({ route: '/service-records/new' });

  await user.paste(screen.getByLabelText('Title'), 'Wipers');
  await user.press(screen.getByLabelText('Save service'));

  expect(await screen.findByText('Service saved')).toBeOnTheScreen();
});

it('refuses a future date', async () => {
  const { user } = await renderApp({ route: '/service-records/new' });

  await user.press(screen.getByLabelText('Date, 22 Mar 2027'));
  await pickDate('2027-03-23');
  await user.press(screen.getByLabelText('Save service'));

  expect(await screen.findByText('For a future date, set a reminder')).toBeOnTheScreen();
});

it('marks the chosen reminder done', async () => {
  const reminder = buildReminder();
  const { user, database } = await renderApp({
    route: '/service-records/new',
    reminders: [reminder],
  });

  await user.press(screen.getByLabelText('Mark reminder done, None'));
  await user.press(await screen.findByRole('radio', { name: 'Inspection' }));
  await user.press(await screen.findByLabelText('Save service'));

  await waitFor(() => expect(findRecord(database, 'reminder', reminder.id)?.state).toBe('done'));
});

it('writes only the edited field, so that the odometer is not rounded', async () => {
  const { user, database } = await renderApp({
    route: `/service-records/${record.id}`,
    serviceRecords: [record],
    settings: { distanceUnit: 'mi' },
  });

  await user.paste(screen.getByLabelText('Cost'), '135');
  await user.press(screen.getByLabelText('Save service'));

  await waitFor(() =>
    expect(findRecord(database, 'serviceRecord', record.id)).toMatchObject({
      cost: 135,
      odometer: 12_345.678,
    }),
  );
});

it('restores a deleted service with Undo', async () => {
  const { user } = await renderApp({ route: '/service-records', serviceRecords: [record] });
  await user.press(screen.getByText('Oil change'));
  await user.press(await screen.findByLabelText('Delete service'));
  await screen.findByText('No services yet');

  await user.press(screen.getByText('Undo'));

  expect(await screen.findByText('Oil change')).toBeOnTheScreen();
});
