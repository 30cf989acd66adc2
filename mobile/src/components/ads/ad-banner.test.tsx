import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeAdSlot, SAMPLE_AD } from '../../../dev/fake-ad-slot';
import { renderApp } from '../../../test/render-app';

function renderWithAd(route: string, ad = SAMPLE_AD) {
  return renderApp({ route, services: { adSlot: createFakeAdSlot(ad) } });
}

it.each(['/', '/history', '/statistics'])('shows a labelled ad on %s', async (route) => {
  await renderWithAd(route);

  expect(await screen.findByRole('link', { name: 'Ad' })).toHaveTextContent(/Northway Tyres/);
});

it.each(['/more', '/entries/new', '/vehicles/new'])('shows no ad on %s', async (route) => {
  await renderWithAd(route);

  expect(screen.queryByText('Ad')).not.toBeOnTheScreen();
});

it('collapses when no ad loads', async () => {
  await renderWithAd('/', null);

  expect(screen.queryByText('Ad')).not.toBeOnTheScreen();
});

it('collapses when the image fails to load', async () => {
  await renderWithAd('/', { ...SAMPLE_AD, imageUrl: 'https://example.com/tyre.png' });

  fireEvent(await screen.findByTestId('ad-image'), 'error');

  expect(screen.queryByText('Ad')).not.toBeOnTheScreen();
});

it("opens the sponsor's link", async () => {
  const { user, systemUi } = await renderWithAd('/');

  await user.press(await screen.findByRole('link', { name: 'Ad' }));

  expect(systemUi.openUrl).toHaveBeenCalledWith('https://example.com/tyres');
});
