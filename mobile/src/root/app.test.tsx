import { screen } from '@testing-library/react-native';

import { createSeededDataContext } from '../../test/fixtures/app-seed';
import { renderApp } from '../../test/render-app';

const OPEN_ERROR = new Error('disk I/O error');

describe('when the database cannot be opened', () => {
  async function renderAfterFailedOpen() {
    const { database } = await createSeededDataContext({});
    const openDatabase = jest.fn().mockRejectedValueOnce(OPEN_ERROR).mockResolvedValue(database);
    return renderApp({ route: '/about', services: { openDatabase } });
  }

  it('shows an error screen', async () => {
    await renderAfterFailedOpen();

    expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();
  });

  it('reports the error', async () => {
    const { crashReporter } = await renderAfterFailedOpen();

    expect(crashReporter.reportError).toHaveBeenCalledWith(OPEN_ERROR);
  });

  it('starts the app after Retry', async () => {
    const { user } = await renderAfterFailedOpen();

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Version 1.0.0')).toBeOnTheScreen();
  });
});

it('shows the not-found screen for an unknown link', async () => {
  await renderApp({ route: '/unknown' });

  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});
