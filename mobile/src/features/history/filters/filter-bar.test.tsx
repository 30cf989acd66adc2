import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  buildCharge,
  buildEntry,
  buildVehicle,
  SECOND_VEHICLE_ID,
} from '../../../../test/builders';
import { pickDate } from '../../../../test/fakes/fake-date-picker';
import { renderApp } from '../../../../test/render-app';

const SEED = {
  route: '/history',
  vehicles: [
    buildVehicle(),
    buildVehicle({ id: SECOND_VEHICLE_ID, name: 'Leaf', kind: 'electric' }),
  ],
  entries: [
    buildEntry({ totalCost: 50, note: 'Köln' }),
    buildCharge({ totalCost: 20, vehicleId: SECOND_VEHICLE_ID, dateTime: '2027-03-20T08:00:00Z' }),
  ],
};

it.each([
  ['Vehicle', 'Leaf'],
  ['Kind', 'Charge'],
  ['Fuel type', 'EV'],
])('filters by %s', async (filter, option) => {
  const { user } = await renderApp(SEED);

  await user.press(screen.getByRole('button', { name: filter }));
  await user.press(await screen.findByRole('radio', { name: option }));

  expect(await screen.findByLabelText('March 2027, €20.00')).toBeOnTheScreen();
});

it('filters by a custom date range', async () => {
  const { user } = await renderApp(SEED);

  await user.press(screen.getByRole('button', { name: 'Dates' }));
  await user.press(await screen.findByRole('button', { name: 'From, 1 March 2027' }));
  await pickDate('2027-03-20');
  await user.press(screen.getByRole('button', { name: 'Show these dates' }));

  expect(await screen.findByLabelText('March 2027, €20.00')).toBeOnTheScreen();
});

it("removes the route's vehicle filter with its chip", async () => {
  const { user } = await renderApp({ ...SEED, route: `/history?vehicleId=${SECOND_VEHICLE_ID}` });

  await user.press(screen.getByRole('button', { name: 'Remove filter: Leaf' }));

  expect(await screen.findByLabelText('March 2027, €70.00')).toBeOnTheScreen();
});

it('searches notes', async () => {
  const { user } = await renderApp(SEED);

  await user.paste(screen.getByRole('searchbox'), 'koln');

  expect(await screen.findByLabelText('March 2027, €50.00')).toBeOnTheScreen();
});

it('clears a search without matches', async () => {
  const { user } = await renderApp(SEED);
  await user.paste(screen.getByRole('searchbox'), 'ferry');
  await screen.findByText('No matches');

  await user.press(screen.getByRole('button', { name: 'Clear search and filters' }));

  expect(await screen.findByLabelText('March 2027, €70.00')).toBeOnTheScreen();
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});

it('passes its vehicle and dates to Export', async () => {
  const { user } = await renderApp({ ...SEED, route: `/history?vehicleId=${SECOND_VEHICLE_ID}` });
  await user.press(screen.getByRole('button', { name: 'Dates' }));
  await user.press(await screen.findByRole('radio', { name: 'Last month' }));
  const navigate = jest.spyOn(router, 'navigate').mockImplementationOnce(() => {});

  await user.press(await screen.findByRole('button', { name: 'Export a report' }));

  expect(navigate).toHaveBeenCalledWith({
    pathname: '/export',
    params: { vehicleId: SECOND_VEHICLE_ID, startDate: '2027-02-01', endDate: '2027-02-28' },
  });
});
