import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from '../../test/render-app';
import { AboutScreen } from '../features/about/about-screen';
import { StatisticsScreen } from '../features/statistics/statistics-screen';

jest.mock('../features/about/about-screen', () => ({ AboutScreen: jest.fn() }));
jest.mock('../features/statistics/statistics-screen', () => ({ StatisticsScreen: jest.fn() }));

const RENDER_ERROR = new Error('Render failed');

function throwRenderError(): never {
  throw RENDER_ERROR;
}

beforeEach(() => {
  jest.mocked(AboutScreen).mockImplementation(throwRenderError);
  jest.mocked(StatisticsScreen).mockImplementation(throwRenderError);
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

it('reports the error', async () => {
  const { crashReporter } = await renderApp({ route: '/about' });

  expect(crashReporter.reportError).toHaveBeenCalledWith(RENDER_ERROR);
});

it('renders the screen again after Retry', async () => {
  const { user } = await renderApp({ route: '/about' });
  jest
    .mocked(AboutScreen)
    .mockImplementation(jest.requireActual('../features/about/about-screen').AboutScreen);

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});

it('returns to the previous screen', async () => {
  const { user } = await renderApp({ route: '/history' });
  act(() => router.push('/about'));

  await user.press(await screen.findByRole('button', { name: 'Back' }));

  expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
});

it('keeps the tab bar when a tab fails', async () => {
  await renderApp({ route: '/statistics' });

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'History' })).toBeOnTheScreen();
});
