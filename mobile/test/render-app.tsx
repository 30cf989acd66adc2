import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';

import { injectDatabaseFaults, type DatabaseFaults } from '../dev/database-faults';
import type { Services } from '../src/platform/services';
import { App } from '../src/root/app';
import { createFakeServices } from './fakes/fake-services';
import { createSeededDataContext, type AppSeed } from './fixtures/app-seed';

/** The first launch in a file also compiles the screens that it opens. */
const LAUNCH_TIMEOUT_MS = 150_000;

export interface RenderAppOptions extends AppSeed {
  route?: string;
  /** Replaces the fakes of the same name. */
  services?: Partial<Services>;
  /** Active from the launch; `setFaults` replaces them later. */
  faults?: DatabaseFaults;
}

/** Lets pending query results render, and with them the queries that depend on those results. */
async function waitUntilQueriesSettle({ queryClient }: Services) {
  let previousQueryCount;
  do {
    previousQueryCount = queryClient.getQueryCache().getAll().length;
    await act(() => new Promise((resolve) => setTimeout(resolve, 5)));
  } while (queryClient.getQueryCache().getAll().length !== previousQueryCount);
}

async function launchApp(services: Services, route: string) {
  // The route arrives as a deep link, which iOS and Android read from different modules.
  const url = `tankwatt://${route}`;
  jest.mocked(getLinkingURL).mockReturnValue(url);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  const hideSplashScreen = jest.spyOn(services.systemUi, 'hideSplashScreen').mockClear();

  render(<App services={services} />);
  await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled(), { timeout: LAUNCH_TIMEOUT_MS });
  await waitUntilQueriesSettle(services);
}

/** Starts the whole app on `route`, with real routes, real SQLite and fake device services. */
export async function renderApp(options: RenderAppOptions = {}) {
  const dataContext = await createSeededDataContext(options);
  const services = Object.assign(createFakeServices(dataContext), options.services);
  let activeFaults = options.faults ?? {};
  injectDatabaseFaults(dataContext.sqliteClient, () => activeFaults);

  await launchApp(services, options.route ?? '/');

  return {
    ...services,
    user: userEvent.setup(),
    database: dataContext.database,
    dataContext,
    /** `setFaults({})` makes the database work again. */
    setFaults: (faults: DatabaseFaults) => {
      activeFaults = faults;
    },
    /** Closes the app and starts it again on the same database and services. */
    restartApp: async (route = '/') => {
      screen.unmount();
      services.queryClient.clear();
      await launchApp(services, route);
    },
  };
}
