import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from '../../../test/render-app';
import { pressBackButton } from '../../../test/screens/back-button';

const querySheetTitles = () => screen.queryAllByRole('heading', { name: 'Volume' });
const getVolumeRow = () => screen.getByLabelText(/^Volume, /, { includeHiddenElements: true });
const waitForAnimations = () => act(() => new Promise((resolve) => setTimeout(resolve, 50)));

async function openVolumeSheet() {
  const app = await renderApp({ route: '/settings' });
  fireEvent.press(getVolumeRow());
  await screen.findByRole('heading', { name: 'Volume' });
  return app;
}

it('announces its title', async () => {
  const { systemUi } = await openVolumeSheet();

  expect(systemUi.announce).toHaveBeenCalledWith('Volume');
});

it("closes on Android's back button", async () => {
  const { systemUi } = await openVolumeSheet();

  pressBackButton(systemUi);

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  expect(querySheetTitles()).toHaveLength(0);
});

it('opens again while it is still closing', async () => {
  await openVolumeSheet();

  fireEvent.press(screen.getByRole('radio', { checked: true }));
  fireEvent.press(getVolumeRow());
  await waitForAnimations();

  expect(querySheetTitles()).toHaveLength(1);
});

it('does not cover a screen that a link opens', async () => {
  await openVolumeSheet();

  act(() => router.navigate('/about'));

  await waitFor(() => expect(querySheetTitles().length).toBe(0));
});
