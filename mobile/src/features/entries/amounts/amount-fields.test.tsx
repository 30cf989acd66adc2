import { screen } from '@testing-library/react-native';

import { buildEntry, buildFuelType, buildVehicle } from '../../../../test/builders';
import { renderApp } from '../../../../test/render-app';
import { listStoredEntries, submitEntryForm } from '../../../../test/screens/entry-screens';
import { fillFields } from '../../../../test/screens/user-actions';

const route = '/entries/new';

it('marks the derived total and names it on the Save button', async () => {
  await renderApp({ route });

  await fillFields({ Quantity: '60,28', Price: '2,179' });

  expect(screen.getByText('Calculated')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save €131.35' })).toBeOnTheScreen();
});

it('shows numbers as they were read when their fields lose focus', async () => {
  await renderApp({ route });

  await fillFields({ Odometer: '10.400', Quantity: '٦٠٫٢٨' });

  expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('10,400');
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('60.28');
});

it('does not refill a derived field while the user clears it', async () => {
  const { user } = await renderApp({ route });
  await fillFields({ Quantity: '4', Price: '2' });

  await user.type(screen.getByLabelText('Total'), `${'{Backspace}'.repeat(4)}7`);

  expect(screen.getByLabelText('Total')).toHaveDisplayValue('7.00');
});

it('notes the difference when all three amounts are typed', async () => {
  await renderApp({ route });

  await fillFields({ Quantity: '40', Price: '1.799', Total: '69.96' });

  expect(screen.getByText('€2.00 less than quantity × price')).toBeOnTheScreen();
});

it('says that consumption needs the quantity', async () => {
  await renderApp({ route });

  await fillFields({ Total: '50' });

  expect(screen.getByText('Add the quantity to see your consumption')).toBeOnTheScreen();
});

it('stops asking for the price once the total is typed', async () => {
  await renderApp({ route });
  await submitEntryForm({ Odometer: '10400', Quantity: '40' });
  await screen.findByText('Enter the price or the total');

  await fillFields({ Total: '50' });

  expect(screen.queryByText('Enter the price or the total')).not.toBeOnTheScreen();
});

it("shows the chosen fuel type's default price", async () => {
  const fuelType = buildFuelType({ defaultUnitPrice: 1.9 });
  const { user } = await renderApp({ route, fuelTypes: [fuelType] });

  await user.press(screen.getByRole('button', { name: 'More' }));
  await user.press(await screen.findByRole('radio', { name: 'Premium' }));

  expect(await screen.findByLabelText('Price')).toHaveDisplayValue('1.90');
});

it('applies the last price only when the suggestion is tapped', async () => {
  const { user } = await renderApp({ route, entries: [buildEntry({ unitPrice: 1.769 })] });
  const suggestion = await screen.findByRole('button', { name: 'Use last price: €1.769/L' });
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('');

  await user.press(suggestion);

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('1.769');
});

it('saves a free charge with price and total 0', async () => {
  const { user, database } = await renderApp({
    route,
    vehicles: [buildVehicle({ kind: 'electric' })],
  });

  await user.press(screen.getByRole('switch', { name: 'Free' }));
  await submitEntryForm({ Odometer: '10400', Quantity: '21' });

  await screen.findByText('Entry saved');
  expect(listStoredEntries(database)).toMatchObject([{ quantity: 21, unitPrice: 0, totalCost: 0 }]);
});

it('renders only the affected fields on a keystroke', async () => {
  await renderApp({ route });
  await fillFields({ Price: '1.25' });
  const labels = ['Odometer', 'Quantity', 'Price', 'Total', 'Full tank'];
  const propsBefore = labels.map((label) => screen.getByLabelText(label).props);

  await fillFields({ Quantity: '4' });

  const renderedLabels = labels.filter(
    (label, index) => screen.getByLabelText(label).props !== propsBefore[index],
  );
  expect(renderedLabels).toEqual(['Quantity', 'Total']);
});
