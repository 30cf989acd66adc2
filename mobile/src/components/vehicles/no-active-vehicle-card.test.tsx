import { screen } from '@testing-library/react-native';

import { buildVehicle } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';

it.each(['/', '/entries/new', '/reminders/new', '/service-records/new'])(
  'leads from %s to the archived vehicles when none is active',
  async (route) => {
    const { user } = await renderApp({ route, vehicles: [buildVehicle({ archived: true })] });

    await user.press(await screen.findByRole('button', { name: 'See archived vehicles' }));

    expect(await screen.findByRole('button', { name: 'Restore, Corolla' })).toBeOnTheScreen();
  },
);
