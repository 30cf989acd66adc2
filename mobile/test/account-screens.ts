import { screen } from '@testing-library/react-native';

import type { TestServer } from '../../server/test/test-server';
import { createFakeTokenStore } from './fake-token-store';
import { renderApp, type RenderAppOptions } from './render-app';
import { seedSession } from './seed-session';

type User = Awaited<ReturnType<typeof renderApp>>['user'];

export async function pressButton(user: User, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function fillField(user: User, label: string, text: string): Promise<void> {
  await user.paste(await screen.findByLabelText(label), text);
}

export async function submitCredentials(
  user: User,
  { email, password }: { email: string; password: string },
  buttonName = 'Sign in',
): Promise<void> {
  await fillField(user, 'Email', email);
  await fillField(user, 'Password', password);
  await pressButton(user, buttonName);
}

/** Starts the app on Account, signed in to a new account of `server`. */
export async function renderSignedInApp(server: TestServer, options: RenderAppOptions = {}) {
  const session = await server.createAccount();
  const app = await renderApp({
    route: '/account',
    seedDatabase: ({ database }) => seedSession(database, session),
    ...options,
    services: {
      apiUrl: server.url,
      tokenStore: createFakeTokenStore(session.token),
      ...options.services,
    },
  });
  return { ...app, session };
}
