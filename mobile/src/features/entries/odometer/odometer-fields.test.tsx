import { screen } from '@testing-library/react-native';

import { buildEntry, VEHICLE_ID } from '../../../../test/builders';
import { pickDate } from '../../../../test/fakes/fake-date-picker';
import { renderApp } from '../../../../test/render-app';
import { submitEntryForm } from '../../../../test/screens/entry-screens';
import { fillFields } from '../../../../test/screens/user-actions';
import { findRecord } from '../../../data/records/record-store';

const route = '/entries/new';
const entries = [buildEntry({ dateTime: '2027-03-10T08:00:00Z', odometer: 10_400 })];

it('shows the last reading as a hint', async () => {
  await renderApp({ route, entries });

  expect(await screen.findByText('Last: 10,400 km')).toBeOnTheScreen();
});

it('shows the distance since the last reading', async () => {
  await renderApp({ route, entries });

  await fillFields({ Odometer: '11312' });

  expect(screen.getByText('912 km driven')).toBeOnTheScreen();
});

it('names the date and reading of a conflicting earlier entry', async () => {
  await renderApp({ route, entries });

  await submitEntryForm({ Odometer: '10300', Total: '50' });

  expect(
    await screen.findByText('An earlier entry, on 10 Mar 2027, already shows 10,400 km.'),
  ).toBeOnTheScreen();
});

it('checks a backdated entry against the entry after it', async () => {
  const { user } = await renderApp({ route, entries });

  await user.press(screen.getByRole('button', { name: 'Date, Today, 09:41' }));
  await pickDate('2027-03-05T08:00:00Z');
  await submitEntryForm({ Odometer: '10500', Total: '50' });

  expect(
    await screen.findByText('A later entry, on 10 Mar 2027, shows only 10,400 km.'),
  ).toBeOnTheScreen();
});

it('lowers the starting odometer for an earlier receipt', async () => {
  const { user, database } = await renderApp({ route });
  await submitEntryForm({ Odometer: '9500', Total: '50' });

  await user.press(await screen.findByRole('button', { name: 'Lower it to 9,500 km' }));
  await submitEntryForm();

  await screen.findByText('Entry saved');
  expect(findRecord(database, 'vehicle', VEHICLE_ID)?.startOdometer).toBe(9500);
});
