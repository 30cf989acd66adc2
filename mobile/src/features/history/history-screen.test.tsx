import { fireEvent, screen } from '@testing-library/react-native';

import { buildCharge, buildEntry } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';
import { swipeEntryRow } from '../../../test/screens/entry-screens';

const route = '/history';
const ROW_LABEL = /^95, €50.00/;

it('groups entries by month with totals', async () => {
  const entries = [
    buildEntry({ dateTime: '2027-02-10T08:00:00Z', totalCost: 30 }),
    buildEntry({ totalCost: 0.1 }),
    buildEntry({ totalCost: 0.2 }),
  ];

  await renderApp({ route, entries });

  expect(await screen.findByLabelText('March 2027, €0.30')).toBeOnTheScreen();
  expect(await screen.findByLabelText('February 2027, €30.00')).toBeOnTheScreen();
});

it('reads a free partial charge as one sentence', async () => {
  await renderApp({ route, entries: [buildCharge({ totalCost: 0, full: false, note: 'Hotel' })] });

  expect(
    await screen.findByLabelText('EV, Free, 10 Mar, 40 kWh, Partial, Hotel'),
  ).toBeOnTheScreen();
});

it('marks an entry whose odometer is out of order', async () => {
  await renderApp({ route, entries: [buildEntry({ odometer: 9000 })] });

  expect(await screen.findByText('Odometer out of order')).toBeOnTheScreen();
});

it('opens the form with haptic feedback on a swipe to the right', async () => {
  const { systemUi } = await renderApp({ route, entries: [buildEntry()] });

  await swipeEntryRow(ROW_LABEL, 'right');

  expect(await screen.findByLabelText('Total')).toHaveDisplayValue('50.00');
  expect(systemUi.playHaptic).toHaveBeenCalledWith('impact');
});

it('deletes an entry through its accessibility action', async () => {
  await renderApp({ route, entries: [buildEntry()] });

  fireEvent(await screen.findByLabelText(ROW_LABEL), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });

  expect(await screen.findByText('Entry deleted')).toBeOnTheScreen();
});

it('keeps the row and says so when a deletion fails', async () => {
  const { setFaults } = await renderApp({ route, entries: [buildEntry()] });
  setFaults({ failWrites: true });

  await swipeEntryRow(ROW_LABEL, 'left');

  expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByLabelText(ROW_LABEL)).toBeOnTheScreen();
});

it('loads the list on Retry after a failed read', async () => {
  const { user, setFaults } = await renderApp({
    route,
    entries: [buildEntry()],
    faults: { failReads: 'entries' },
  });
  setFaults({});

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByLabelText(ROW_LABEL)).toBeOnTheScreen();
});

it('offers to add a vehicle when there is none', async () => {
  await renderApp({ route: '/history', vehicles: [] });

  expect(await screen.findByRole('button', { name: 'Add vehicle' })).toBeOnTheScreen();
});
