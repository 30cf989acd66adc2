import { screen, waitFor } from '@testing-library/react-native';

import { buildEntry } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';
import { findRecord } from '../../data/records/record-store';
import { BUILT_IN_FUEL_TYPE_IDS } from '../../domain/built-in-fuel-types';

const { petrol95: PETROL_ID } = BUILT_IN_FUEL_TYPE_IDS;

it('lists a new type with its default price', async () => {
  const { user } = await renderApp({ route: '/fuel-types' });
  await user.press(screen.getByRole('button', { name: 'Add fuel type' }));
  await user.press(await screen.findByRole('radio', { name: 'Electricity' }));
  await user.type(screen.getByLabelText('Name'), 'Home');
  await user.type(screen.getByLabelText('Default price'), '0,28');

  await user.press(screen.getByRole('button', { name: 'Save fuel type' }));

  expect(await screen.findByText('€0.28/kWh')).toBeOnTheScreen();
});

it('stores a price typed per gallon as a price per litre', async () => {
  const { user, database } = await renderApp({
    route: `/fuel-types/${PETROL_ID}`,
    settings: { volumeUnit: 'galUS' },
  });
  await user.type(screen.getByLabelText('Default price'), '3.7854');

  await user.press(screen.getByRole('button', { name: 'Save fuel type' }));

  await waitFor(() =>
    expect(findRecord(database, 'fuelType', PETROL_ID)?.defaultUnitPrice).toBeCloseTo(1, 4),
  );
});

it('rejects a name that another type has', async () => {
  const { user } = await renderApp({ route: '/fuel-types/new' });
  await user.type(screen.getByLabelText('Name'), 'diesel');

  await user.press(screen.getByRole('button', { name: 'Save fuel type' }));

  expect(await screen.findByText('You already have a fuel type with this name')).toBeOnTheScreen();
});

it('locks the energy of a type that entries use', async () => {
  await renderApp({ route: `/fuel-types/${PETROL_ID}`, entries: [buildEntry()] });

  expect(screen.getByRole('radio', { name: 'Electricity' })).toBeDisabled();
});

it('undoes a deletion', async () => {
  const { user } = await renderApp({ route: '/fuel-types' });
  await user.press(screen.getByRole('button', { name: 'Delete E85' }));
  await waitFor(() => expect(screen.queryByText('E85')).toBeNull());

  await user.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('E85')).toBeOnTheScreen();
});

it('deletes a type from its form and offers Undo', async () => {
  const { user, database } = await renderApp({ route: `/fuel-types/${PETROL_ID}` });

  await user.press(screen.getByRole('button', { name: 'Delete 95' }));

  expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  expect(findRecord(database, 'fuelType', PETROL_ID)?.deleted).toBe(true);
});

it('says so when the type does not exist', async () => {
  await renderApp({ route: '/fuel-types/unknown' });

  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});
