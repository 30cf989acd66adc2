import type { TestServer } from '../../../server/test/test-server';
import { createFakeTokenStore } from '../fakes/fake-token-store';
import { seedSession } from '../fixtures/seed-session';
import { renderApp, type RenderAppOptions } from '../render-app';
import { fillFields, pressButton } from './user-actions';

export async function submitCredentials(
  { email, password }: { email: string; password: string },
  buttonName = 'Sign in',
): Promise<void> {
  await fillFields({ Email: email, Password: password });
  await pressButton(buttonName);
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
