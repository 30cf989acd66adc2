import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app';

it('shows the version of the build', async () => {
  await renderApp({ route: '/about', services: { appVersion: '2.3.4' } });

  expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
});

it('lists each way that data leaves the phone', async () => {
  await renderApp({ route: '/about' });

  for (const topic of [
    'Account and sync',
    'Feedback',
    'Reports and backups',
    'Crash reports',
    'Ads',
  ]) {
    expect(screen.getByText(topic)).toBeOnTheScreen();
  }
});
