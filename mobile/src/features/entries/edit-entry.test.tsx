import { screen } from '@testing-library/react-native';

import { buildEntry, buildFuelType } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';
import { listStoredEntries, submitEntryForm } from '../../../test/screens/entry-screens';
import { fillFields, pressButton } from '../../../test/screens/user-actions';

const ENTRY = buildEntry();
const route = `/entries/${ENTRY.id}`;

it('writes nothing when an entry is opened and saved in miles and gallons', async () => {
  const settings = { distanceUnit: 'mi', volumeUnit: 'galUS' } as const;
  const { database } = await renderApp({ route, entries: [ENTRY], settings });

  await submitEntryForm();

  await screen.findByText('Entry saved');
  expect(listStoredEntries(database)).toEqual([ENTRY]);
});

it('saves the total derived from a new quantity', async () => {
  const { database } = await renderApp({ route, entries: [ENTRY] });

  await submitEntryForm({ Quantity: '20' });

  await screen.findByText('Entry saved');
  expect(listStoredEntries(database)).toMatchObject([
    { quantity: 20, unitPrice: 1.25, totalCost: 25 },
  ]);
});

it('keeps a deleted fuel type selected', async () => {
  const fuelType = buildFuelType({ deleted: true });

  await renderApp({
    route,
    fuelTypes: [fuelType],
    entries: [{ ...ENTRY, fuelTypeId: fuelType.id }],
  });

  expect(screen.getByRole('radio', { name: 'Fuel type, Premium' })).toBeChecked();
});

describe('Delete entry on a changed form', () => {
  async function changeAndDeleteEntry() {
    const { user } = await renderApp({ route: '/history', entries: [ENTRY] });
    await user.press(await screen.findByLabelText(/^95, €50.00/));
    await fillFields({ Total: '60' });
    await pressButton('Delete entry');
  }

  it('deletes the entry without a question', async () => {
    await changeAndDeleteEntry();

    expect(await screen.findByText('No records yet')).toBeOnTheScreen();
  });

  it('restores the saved entry on Undo', async () => {
    await changeAndDeleteEntry();
    await screen.findByText('No records yet');

    await pressButton('Undo');

    expect(await screen.findByLabelText(/^95, €50.00/)).toBeOnTheScreen();
  });
});

it('says that an unknown entry was not found', async () => {
  await renderApp({ route });

  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});
