import { screen } from '@testing-library/react-native';

import { generateEmail } from '../../../../server/test/test-accounts';
import { buildVehicle } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';
import { submitCredentials } from '../../../test/screens/account-screens';
import { fillFields, pressButton } from '../../../test/screens/user-actions';
import { setUpSyncServer } from '../../../test/sync/sync-server';
import { createApiClient } from '../../sync/api/api-client';

const server = setUpSyncServer();

function renderAccount(vehicles = []) {
  return renderApp({ route: '/account', vehicles, services: { apiUrl: server.url } });
}

async function startSignUp({ password = 'correct horse', vehicles = [] } = {}) {
  const email = generateEmail();
  const app = await renderAccount(vehicles);
  await pressButton('Create account');
  await submitCredentials({ email, password }, 'Create account');
  return { ...app, email };
}

async function readMailedCode(email) {
  await screen.findByText('Check your email');
  return server.getLatestCode(email);
}

it('refuses a password shorter than 8 characters', async () => {
  await startSignUp({ password: 'short' });

  expect(await screen.findByRole('alert', { name: 'Use at least 8 characters' })).toBeOnTheScreen();
});

it('signs in as soon as the mailed code is pasted, even with spaces', async () => {
  const { email } = await startSignUp();
  const code = await readMailedCode(email);

  await fillFields({ Code: ` ${code.slice(0, 3)} ${code.slice(3)}` });

  expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
});

it('clears a wrong code and says so', async () => {
  const { email } = await startSignUp();
  const code = await readMailedCode(email);

  await fillFields({ Code: code === '000000' ? '111111' : '000000' });

  expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
});

it('does not offer to replace the local data with that of a new account', async () => {
  const { email } = await startSignUp({ vehicles: [buildVehicle()] });

  await fillFields({ Code: await readMailedCode(email) });

  expect(await screen.findByRole('button', { name: 'Add to my account' })).toBeOnTheScreen();
  expect(screen.queryByText("Use only my account's data")).not.toBeOnTheScreen();
});

it('continues on the sign-in form when the merge prompt is cancelled', async () => {
  const { email } = await startSignUp({ vehicles: [buildVehicle()] });
  await fillFields({ Code: await readMailedCode(email) });

  await pressButton('Cancel sign-in');

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
});

it('sends a new code after the countdown', async () => {
  const { email, clock } = await startSignUp();
  await screen.findByText('You can ask for a new code in 45 seconds');

  clock.setTime('2027-03-22T09:41:45Z');
  await pressButton('Send a new code');

  await screen.findByText('New code sent');
  expect(server.getMessages(email)).toHaveLength(2);
});

it('replaces a forgotten password and signs in', async () => {
  const { account } = await server.createAccount();
  await renderAccount();
  await pressButton('Sign in');
  await fillFields({ Email: account.email });
  await pressButton('Forgot your password?');
  await pressButton('Send code');

  await fillFields({ Code: await readMailedCode(account.email), 'New password': 'a new password' });
  await pressButton('Set new password');

  expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
  const credentials = { email: account.email, password: 'a new password' };
  expect(await createApiClient(server.url).signIn(credentials)).toMatchObject({ account });
});
