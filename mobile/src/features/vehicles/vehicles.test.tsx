import { screen, waitFor } from '@testing-library/react-native';

import { buildEntry, buildVehicle, VEHICLE_ID } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';
import { findRecord } from '../../data/records/record-store';

describe('vehicle list', () => {
  it('shows the lifetime cost per distance', async () => {
    await renderApp({ route: '/vehicles', entries: [buildEntry()] });

    expect(screen.getByLabelText('Per 100 km, €12.50')).toBeOnTheScreen();
  });

  it("opens the vehicle's history", async () => {
    const { user } = await renderApp({ route: '/vehicles', entries: [buildEntry()] });

    await user.press(screen.getByRole('button', { name: 'History, Corolla' }));

    expect(await screen.findByText('March 2027')).toBeOnTheScreen();
  });

  it('undoes archiving', async () => {
    const { user } = await renderApp({ route: '/vehicles' });
    await user.press(screen.getByRole('button', { name: 'Archive, Corolla' }));
    await screen.findByRole('button', { name: 'Restore, Corolla' });

    await user.press(await screen.findByRole('button', { name: 'Undo' }));

    expect(await screen.findByRole('button', { name: 'Archive, Corolla' })).toBeOnTheScreen();
  });

  it('restores an archived vehicle', async () => {
    const { user, database } = await renderApp({
      route: '/vehicles',
      vehicles: [buildVehicle({ archived: true })],
    });

    await user.press(screen.getByRole('button', { name: 'Restore, Corolla' }));
    await screen.findByText('Corolla restored');

    expect(findRecord(database, 'vehicle', VEHICLE_ID)?.archived).toBe(false);
  });

  it('loads again after a failed read', async () => {
    const { user, setFaults } = await renderApp({
      route: '/vehicles',
      faults: { failReads: 'vehicles' },
    });
    setFaults({});

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Corolla')).toBeOnTheScreen();
  });
});

describe('vehicle form', () => {
  const route = `/vehicles/${VEHICLE_ID}`;

  it('allows a vehicle with entries to change only to a range extender', async () => {
    await renderApp({ route, entries: [buildEntry()] });

    expect(screen.getByRole('radio', { name: 'Electric' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: 'Range extender' })).toBeEnabled();
  });

  it('replaces the usual fuel when the new kind cannot use it', async () => {
    const { user } = await renderApp({ route });

    await user.press(screen.getByRole('radio', { name: 'Electric' }));

    expect(screen.getByRole('button', { name: 'Usual charging, EV' })).toBeOnTheScreen();
  });

  it('keeps the exact start odometer when a vehicle is renamed in miles', async () => {
    const { user, database } = await renderApp({ route, settings: { distanceUnit: 'mi' } });
    await user.type(screen.getByLabelText('Name'), ' GR');

    await user.press(screen.getByRole('button', { name: 'Save vehicle' }));

    await waitFor(() =>
      expect(findRecord(database, 'vehicle', VEHICLE_ID)).toMatchObject({
        name: 'Corolla GR',
        startOdometer: 10_000,
      }),
    );
  });

  it('archives the vehicle', async () => {
    const { user, database } = await renderApp({ route });

    await user.press(screen.getByRole('button', { name: 'Archive' }));
    await screen.findByText('Corolla archived');

    expect(findRecord(database, 'vehicle', VEHICLE_ID)?.archived).toBe(true);
  });

  it('keeps the input when the write fails', async () => {
    const { user, setFaults } = await renderApp({ route });
    await user.type(screen.getByLabelText('Name'), ' GR');
    setFaults({ failWrites: true });

    await user.press(screen.getByRole('button', { name: 'Save vehicle' }));

    expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Corolla GR');
  });
});
