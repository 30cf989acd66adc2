import { screen, waitFor } from '@testing-library/react-native';

import { buildEntry } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';
import { getStoredSettings } from '../../data/settings/settings-repository';
import { listVehicles } from '../../data/vehicles/vehicles-repository';

describe('appearance', () => {
  it('applies the dark theme without a restart', async () => {
    const { user } = await renderApp({ route: '/settings' });

    await user.press(screen.getByRole('radio', { name: 'Dark' }));

    await waitFor(() => expect(screen.getByText('Units')).toHaveStyle({ color: '#f6f0e3' }));
  });

  it('keeps the accent after a restart', async () => {
    const { user, restartApp } = await renderApp({ route: '/settings' });
    await user.press(screen.getByRole('radio', { name: 'Purple' }));
    await screen.findByRole('radio', { name: 'Purple', checked: true });

    await restartApp('/settings');

    expect(screen.getByRole('radio', { name: 'Purple' })).toBeChecked();
  });
});

describe('currency', () => {
  it('warns that amounts are not converted', async () => {
    await renderApp({ route: '/settings/currency' });

    expect(screen.getByText('Amounts are not converted')).toBeOnTheScreen();
  });

  it.each([
    ['thb', 'Thai Baht'],
    ['cordoba', 'Nicaraguan Córdoba'],
  ])('finds "%s"', async (searchText, expectedName) => {
    const { user } = await renderApp({ route: '/settings/currency' });

    await user.paste(screen.getByLabelText('Search by name or code'), searchText);

    expect(await screen.findByText(expectedName)).toBeOnTheScreen();
  });

  it('changes the symbol and keeps the amounts', async () => {
    const { user } = await renderApp({ route: '/settings/currency', entries: [buildEntry()] });
    await user.paste(screen.getByLabelText('Search by name or code'), 'GBP');

    await user.press(await screen.findByRole('radio', { name: 'British Pound' }));

    expect(await screen.findByLabelText('Spent, £50.00')).toBeOnTheScreen();
  });
});

describe('language', () => {
  it.each(['deutsch', 'german'])('finds German by "%s"', async (searchText) => {
    const { user, database } = await renderApp({ route: '/settings/language' });
    await user.paste(screen.getByLabelText('Search languages'), searchText);

    await user.press(await screen.findByRole('radio', { name: 'Deutsch' }));

    await waitFor(() => expect(getStoredSettings(database).language).toBe('de'));
  });

  it('reloads the app for a right-to-left language', async () => {
    const { systemUi } = await renderApp({ route: '/settings', settings: { language: 'ar' } });

    expect(systemUi.reloadWithLayoutDirection).toHaveBeenCalledWith('rtl');
  });

  it('does not reload again when the first reload left the direction unchanged', async () => {
    const { systemUi, restartApp } = await renderApp({
      route: '/settings',
      settings: { language: 'ar' },
    });

    await restartApp('/settings');

    expect(systemUi.reloadWithLayoutDirection).toHaveBeenCalledTimes(1);
  });
});

describe('Delete all data', () => {
  async function deleteAllData() {
    const app = await renderApp({ route: '/more', entries: [buildEntry()] });
    jest.spyOn(app.fileAccess, 'clearCachedFiles');
    await app.user.press(screen.getByText('Settings'));
    await app.user.press(await screen.findByText('Delete all data'));
    await app.user.press(await screen.findByRole('button', { name: 'Delete everything' }));
    await screen.findByText('Know what every kilometre costs');
    return app;
  }

  it('returns to onboarding without any vehicle', async () => {
    const { database } = await deleteAllData();

    expect(listVehicles(database)).toEqual([]);
  });

  it('removes cached reports', async () => {
    const { fileAccess } = await deleteAllData();

    expect(fileAccess.clearCachedFiles).toHaveBeenCalledTimes(1);
  });
});
