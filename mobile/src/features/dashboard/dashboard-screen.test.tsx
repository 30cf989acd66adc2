import { screen } from '@testing-library/react-native';

import {
  buildCharge,
  buildEntry,
  buildReminder,
  buildVehicle,
  SECOND_VEHICLE_ID,
} from '../../../test/builders';
import { buildMonthlyEntries } from '../../../test/fixtures/monthly-entries';
import { renderApp } from '../../../test/render-app';
import { returnToForeground } from '../../../test/screens/app-state';

const REEV = buildVehicle({ kind: 'reev', startEvOdometer: 4000 });
const REEV_CHARGE = buildCharge({ odometer: null, evOdometer: 4600, totalCost: 20 });

describe('the figures of the Dashboard', () => {
  it("shows the month's cost per distance, spending, distance and entry count", async () => {
    await renderApp({ entries: [buildEntry({ odometer: 10_400, totalCost: 50 })] });

    expect(await screen.findByText('€12.50')).toBeOnTheScreen();
    expect(screen.getByLabelText('Spent, €50.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance, 400 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Entries, 1')).toBeOnTheScreen();
  });

  it('shows a dash when the distance is 0', async () => {
    await renderApp({ entries: [buildEntry({ odometer: 10_000 })] });

    expect(await screen.findByText('—')).toBeOnTheScreen();
  });

  it.each([
    [[50, 45], '€1.00 less than February'],
    [[50, 52], '€0.40 more than February'],
    [[50, 50.01], 'The same as February'],
  ])('compares the monthly costs %j as "%s"', async (costs, expected) => {
    await renderApp({ entries: buildMonthlyEntries(costs) });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it("explains the main figure with the month's numbers", async () => {
    const { user } = await renderApp({ entries: [buildEntry()] });

    await user.press(await screen.findByText('€12.50'));

    expect(await screen.findByText('€50.00 ÷ 400 km × 100')).toBeOnTheScreen();
  });

  it('rates the latest consumption against earlier months', async () => {
    await renderApp({ entries: buildMonthlyEntries([50, 55, 52, 45]) });

    expect(await screen.findByText('Best in 3 months')).toBeOnTheScreen();
  });

  it("shows a REEV's cost per distance on battery and on fuel", async () => {
    const fillUp = buildEntry({
      dateTime: '2027-03-20T08:00:00Z',
      odometer: 11_000,
      totalCost: 40,
    });

    await renderApp({ vehicles: [REEV], entries: [REEV_CHARGE, fillUp] });

    expect(await screen.findByText('€3.33 per 100 km')).toBeOnTheScreen();
    expect(screen.getByText('€10.00 per 100 km')).toBeOnTheScreen();
  });

  it.each([
    ['main', REEV_CHARGE],
    ['electric', buildCharge()],
  ])('suggests logging the %s odometer of a REEV without such readings', async (chain, entry) => {
    await renderApp({ vehicles: [REEV], entries: [entry] });

    expect(
      await screen.findByText(`Log the ${chain} odometer`, { exact: false }),
    ).toBeOnTheScreen();
  });

  it('shows the next reminder', async () => {
    await renderApp({
      entries: [buildEntry()],
      reminders: [buildReminder({ title: 'Inspection' })],
    });

    expect(await screen.findByText('Inspection')).toBeOnTheScreen();
  });
});

describe('the states of the Dashboard', () => {
  it('starts a new month when the app returns to the foreground in it', async () => {
    const { clock } = await renderApp({ entries: [buildEntry()] });

    clock.setTime('2027-04-01T00:00:05Z');
    await returnToForeground();

    expect(await screen.findByText('No entries yet this month')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'April' })).toBeOnTheScreen();
  });

  it("keeps last month's figures in view until the month has an entry", async () => {
    await renderApp({ entries: buildMonthlyEntries([50, null]) });

    expect(await screen.findByText('€10.00 per 100 km')).toBeOnTheScreen();
  });

  it('does not ask for two full entries when all entries are older than the charts', async () => {
    await renderApp({ entries: buildMonthlyEntries([50, 55]), now: '2028-03-22T09:41:00Z' });
    await screen.findByText('No entries yet this month');

    expect(screen.queryByText('Need at least two full entries')).not.toBeOnTheScreen();
  });

  it('remembers the selected vehicle after a restart', async () => {
    const { user, restartApp } = await renderApp({
      vehicles: [buildVehicle(), buildVehicle({ id: SECOND_VEHICLE_ID, name: 'Van' })],
    });
    await user.press(await screen.findByRole('button', { name: 'Vehicle, Corolla' }));
    await user.press(await screen.findByRole('radio', { name: 'Van' }));

    await restartApp();

    expect(await screen.findByRole('button', { name: 'Vehicle, Van' })).toBeOnTheScreen();
  });

  it('leads a vehicle without entries to the entry form', async () => {
    const { user } = await renderApp();

    await user.press(await screen.findByRole('button', { name: 'Log your first entry' }));

    expect(await screen.findByRole('heading', { name: 'Add entry' })).toBeOnTheScreen();
  });

  it('offers a new vehicle, an import and a sign-in without vehicles', async () => {
    await renderApp({ vehicles: [], services: { apiUrl: 'https://api.tankwatt.invalid' } });

    expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen();
    expect(screen.getByText('Import from another app')).toBeOnTheScreen();
    expect(screen.getByText('Sign in to your account')).toBeOnTheScreen();
  });

  it('loads the figures on Retry after a failed read', async () => {
    const { user, setFaults } = await renderApp({
      entries: [buildEntry()],
      faults: { failReads: 'entries' },
    });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });

    setFaults({});
    await user.press(retryButton);

    expect(await screen.findByText('€12.50')).toBeOnTheScreen();
  });
});
