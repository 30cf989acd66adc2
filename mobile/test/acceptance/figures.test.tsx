import { screen } from '@testing-library/react-native';

import { buildEntry, buildVehicle, SECOND_VEHICLE_ID } from '../builders';
import { buildMonthlyEntries } from '../fixtures/monthly-entries';
import { renderApp } from '../render-app';
import { getBarSeries, layOutCharts } from '../screens/charts';

it('check 6: shows 400 km as 248.5 mi after the switch to miles', async () => {
  const { user } = await renderApp({ entries: [buildEntry({ odometer: 10_400 })] });
  expect(await screen.findByText('400 km')).toBeOnTheScreen();

  await user.press(screen.getByText('More'));
  await user.press(await screen.findByText('Settings'));
  await user.press(await screen.findByText('Kilometres'));
  await user.press(await screen.findByRole('radio', { name: 'Miles' }));
  await user.press(await screen.findByRole('button', { name: 'Back' }));
  await user.press(await screen.findByText('Dashboard'));

  expect(await screen.findByText('248.5 mi')).toBeOnTheScreen();
});

it('check 7: draws exactly 6 bars a vehicle from 8 months of entries', async () => {
  const { user } = await renderApp({
    route: '/statistics',
    vehicles: [buildVehicle(), buildVehicle({ id: SECOND_VEHICLE_ID, name: 'Van' })],
    entries: [
      ...buildMonthlyEntries([11, 12, 13, 14, 15, 16, 17, 18]),
      ...buildMonthlyEntries([21, 22, 23, 24, null, 26, 27, 28], { vehicleId: SECOND_VEHICLE_ID }),
    ],
  });

  await user.press(await screen.findByRole('radio', { name: '6 months' }));
  await layOutCharts();

  expect(getBarSeries()).toEqual([
    [13, 14, 15, 16, 17, 18],
    [23, 24, 0, 26, 27, 28],
  ]);
});
