import { startTestServer, type TestServer } from '../../server/test/test-server';
import { submitCredentials } from '../support/account-page';
import { expect, test } from '../support/app-test';
import { clickButton, fillFields } from '../support/user-actions';

const EMAIL = 'driver@example.com';
let server: TestServer;

test.beforeAll(async () => {
  server = await startTestServer();
});
test.afterAll(() => server.stop());

test('check 11: a vehicle added on one device appears on another', async ({
  page: deviceA,
  openApp,
  openSecondDevice,
}) => {
  const scenario = { route: '/more', apiUrl: server.url, vehicles: [], usesSystemClock: true };

  await test.step('device A creates an account with the mailed code', async () => {
    await openApp(scenario);
    await deviceA.getByText('Sign in to sync').click();
    await clickButton(deviceA, 'Create account');
    await submitCredentials(deviceA, EMAIL, 'Create account');
    await expect(deviceA.getByText('Check your email')).toBeVisible();
    await fillFields(deviceA, { Code: server.getLatestCode(EMAIL) });
    await expect(deviceA.getByRole('button', { name: 'Sync now' })).toBeEnabled();
    await clickButton(deviceA, 'Back');
  });

  await test.step('device A adds a vehicle, which syncs by itself', async () => {
    await deviceA.getByRole('button', { name: /^Vehicles/ }).click();
    await clickButton(deviceA, 'Add vehicle');
    await fillFields(deviceA, { Name: 'Octavia', Odometer: '10000' });
    await clickButton(deviceA, 'Add Octavia');
    await expect(deviceA.getByText('Octavia')).toBeVisible();
    await clickButton(deviceA, 'Back');
    await expect(deviceA.getByText('Synced just now')).toBeVisible();
  });

  await test.step('device B signs in and receives it', async () => {
    const deviceB = await openSecondDevice(scenario);
    await deviceB.getByText('Sign in to sync').click();
    await clickButton(deviceB, 'Sign in');
    await submitCredentials(deviceB, EMAIL);
    await clickButton(deviceB, 'Sync now');
    await clickButton(deviceB, 'Back');
    await deviceB.getByRole('button', { name: /^Vehicles/ }).click();
    await expect(deviceB.getByText('Octavia')).toBeVisible();
  });
});
