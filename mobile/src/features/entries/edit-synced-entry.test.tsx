import { screen } from '@testing-library/react-native';

import { buildCharge, buildEntry, buildFuelType } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';
import { renderSignedInApp } from '../../../test/screens/account-screens';
import { returnToForeground } from '../../../test/screens/app-state';
import { listStoredEntries, submitEntryForm } from '../../../test/screens/entry-screens';
import { createSignedInDevice } from '../../../test/sync/sync-device';
import { setUpSyncServer } from '../../../test/sync/sync-server';
import { updateSettings } from '../../data/settings/settings-repository';
import { BUILT_IN_FUEL_TYPE_IDS } from '../../domain/built-in-fuel-types';

const server = setUpSyncServer();

it.each([
  ['a charge', buildCharge()],
  ['an electric reading', buildEntry({ evOdometer: 4600 })],
])('keeps %s on a vehicle that another device made a gas vehicle', async (_, entry) => {
  const { kind, fuelTypeId, evOdometer } = entry;
  const { database } = await renderApp({ route: `/entries/${entry.id}`, entries: [entry] });

  await submitEntryForm({ Total: '30' });

  await screen.findByText('Entry saved');
  expect(listStoredEntries(database)).toMatchObject([
    { kind, fuelTypeId, evOdometer, totalCost: 30 },
  ]);
});

it('keeps an untouched reading when a sync changes the distance unit', async () => {
  const entry = buildEntry({ odometer: 10_400 });
  const { database, session } = await renderSignedInApp(server, {
    route: `/entries/${entry.id}`,
    entries: [entry],
  });
  const otherDevice = await createSignedInDevice(server.url, session);
  otherDevice.clock.setTime(new Date('2027-03-22T09:42:00Z'));
  updateSettings(otherDevice, { distanceUnit: 'mi' });
  await otherDevice.runSync();
  await returnToForeground();
  await screen.findByText('mi', { includeHiddenElements: true });

  await submitEntryForm({ Total: '30' });

  await screen.findByText('Entry saved');
  expect(listStoredEntries(database)).toMatchObject([{ odometer: 10_400, totalCost: 30 }]);
});

describe('an entry whose fuel type has not arrived', () => {
  const entry = buildEntry({ fuelTypeId: buildFuelType().id });
  const route = `/entries/${entry.id}`;

  it('keeps its fuel type when another field is edited', async () => {
    const { database } = await renderApp({ route, entries: [entry] });

    await submitEntryForm({ Total: '30' });

    await screen.findByText('Entry saved');
    expect(listStoredEntries(database)).toMatchObject([
      { fuelTypeId: entry.fuelTypeId, totalCost: 30 },
    ]);
  });

  it('takes the fuel type that the user picks', async () => {
    const { user, database } = await renderApp({ route, entries: [entry] });

    await user.press(screen.getByRole('radio', { name: 'Fuel type, 95', checked: false }));
    await submitEntryForm();

    await screen.findByText('Entry saved');
    expect(listStoredEntries(database)).toMatchObject([
      { fuelTypeId: BUILT_IN_FUEL_TYPE_IDS.petrol95 },
    ]);
  });
});
