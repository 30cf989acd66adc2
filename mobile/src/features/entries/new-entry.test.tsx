import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildEntry, buildVehicle, SECOND_VEHICLE_ID } from '../../../test/builders';
import { pickDate } from '../../../test/fakes/fake-date-picker';
import { renderApp } from '../../../test/render-app';
import { listStoredEntries, submitEntryForm } from '../../../test/screens/entry-screens';
import { fillFields } from '../../../test/screens/user-actions';
import { BUILT_IN_FUEL_TYPES } from '../../domain/built-in-fuel-types';

const route = '/entries/new';
const FILL_UP = { Odometer: '10900', Quantity: '40', Total: '60' };
const LEAF = buildVehicle({ id: SECOND_VEHICLE_ID, name: 'Leaf', kind: 'electric' });

async function openFormFromHistory() {
  const app = await renderApp({ route: '/history', entries: [buildEntry()] });
  await app.user.press(screen.getByRole('button', { name: 'Add entry' }));
  await screen.findByLabelText('Odometer');
  return app;
}

describe('saving', () => {
  it('returns to the previous screen and confirms with the consumption', async () => {
    await openFormFromHistory();

    await submitEntryForm(FILL_UP);

    expect(await screen.findByText('Entry saved. Consumption: 8.0 L/100 km')).toBeOnTheScreen();
    expect(
      await screen.findByLabelText('95, €60.00, 22 Mar, 40 L, 8.0 L/100 km'),
    ).toBeOnTheScreen();
  });

  it('gives no consumption after a missed fill-up', async () => {
    const { user } = await renderApp({ route, entries: [buildEntry()] });

    await user.press(screen.getByRole('switch', { name: 'I missed the last one' }));
    await submitEntryForm(FILL_UP);

    expect(await screen.findByText('Entry saved')).toBeOnTheScreen();
  });

  it('saves once on a double tap', async () => {
    const { database } = await renderApp({ route });
    await fillFields(FILL_UP);
    const saveButton = screen.getByRole('button', { name: 'Save €60.00' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await screen.findByText('Entry saved');
    expect(listStoredEntries(database)).toHaveLength(1);
  });

  it('reports a failed write and saves the same input on the next tap', async () => {
    const { database, setFaults } = await renderApp({ route });
    setFaults({ failWrites: true });
    await submitEntryForm(FILL_UP);
    expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();

    setFaults({});
    await submitEntryForm();

    await screen.findByText('Entry saved');
    expect(listStoredEntries(database)).toMatchObject([{ odometer: 10_900, totalCost: 60 }]);
  });

  it('refuses a future time', async () => {
    const { user } = await renderApp({ route });

    await user.press(screen.getByRole('button', { name: /^Date/ }));
    await pickDate('2027-03-22T18:00:00Z');

    expect(await screen.findByText("The date can't be in the future")).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('closes an unchanged form without a question', async () => {
    const { user } = await openFormFromHistory();

    await user.press(screen.getByRole('button', { name: 'Close' }));

    expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
  });

  it('keeps the input when the user goes back and then keeps editing', async () => {
    const { user } = await openFormFromHistory();
    await fillFields({ Total: '60' });

    await act(async () => router.back());
    await user.press(await screen.findByRole('button', { name: 'Keep editing' }));

    expect(await screen.findByLabelText('Total')).toHaveDisplayValue('60.00');
  });

  it('closes a changed form after the user discards it', async () => {
    const { user } = await openFormFromHistory();
    await fillFields({ Total: '60' });

    await user.press(screen.getByRole('button', { name: 'Close' }));
    await user.press(await screen.findByRole('button', { name: 'Discard' }));

    expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
  });
});

describe('vehicle and fuel type', () => {
  it('starts with the vehicle of the route', async () => {
    await renderApp({ route: `${route}?vehicleId=${LEAF.id}`, vehicles: [buildVehicle(), LEAF] });

    expect(screen.getByRole('button', { name: 'Vehicle, Leaf' })).toBeOnTheScreen();
  });

  it('changes to an electric fuel type with the vehicle', async () => {
    const { user } = await renderApp({ route, vehicles: [buildVehicle(), LEAF] });

    await user.press(screen.getByRole('button', { name: 'Vehicle, Corolla' }));
    await user.press(await screen.findByRole('radio', { name: 'Leaf' }));

    expect(await screen.findByRole('radio', { name: 'Fuel type, EV' })).toBeChecked();
  });

  it('offers to add a vehicle when none is active', async () => {
    await renderApp({ route, vehicles: [buildVehicle({ archived: true })] });

    expect(screen.getByRole('button', { name: 'Add vehicle' })).toBeOnTheScreen();
  });

  it('offers to add a fuel type when the picker is empty', async () => {
    const fuelTypes = BUILT_IN_FUEL_TYPES.map((fuelType) => ({ ...fuelType, deleted: true }));

    await renderApp({ route, fuelTypes });

    expect(screen.getByRole('button', { name: 'Add fuel type' })).toBeOnTheScreen();
  });

  it('offers to add a fuel type without the sheet when every type has a chip', async () => {
    await renderApp({ route, vehicles: [LEAF] });

    expect(screen.getByRole('button', { name: 'Add fuel type' })).toBeOnTheScreen();
  });

  it('selects a fuel type that was added from the picker', async () => {
    const { user } = await renderApp({ route });

    await user.press(screen.getByRole('button', { name: 'More' }));
    await user.press(await screen.findByRole('button', { name: 'Add fuel type' }));
    await fillFields({ Name: 'LPG' });
    await user.press(screen.getByRole('button', { name: 'Save fuel type' }));

    expect(await screen.findByRole('radio', { name: 'Fuel type, LPG' })).toBeChecked();
  });
});

it('loads the form on Retry after a failed read', async () => {
  const { user, setFaults } = await renderApp({ route, faults: { failReads: 'fuel_types' } });
  setFaults({});

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByLabelText('Odometer')).toBeOnTheScreen();
});

it('hides the confirmation of the previous entry when the form opens', async () => {
  const { user } = await openFormFromHistory();
  await submitEntryForm(FILL_UP);
  await screen.findByText(/^Entry saved/);

  await user.press(screen.getByRole('button', { name: 'Add entry' }));
  await screen.findByLabelText('Odometer');

  expect(screen.queryByText(/^Entry saved/)).not.toBeOnTheScreen();
});
