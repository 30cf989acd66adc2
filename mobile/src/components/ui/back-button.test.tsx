import { fireEvent, screen } from '@testing-library/react-native';

import { buildVehicle } from '../../../test/builders';
import { buildBackupText } from '../../../test/fixtures/backups';
import { renderApp } from '../../../test/render-app';
import { pressBackButton } from '../../../test/screens/back-button';

it("returns to the previous step of a screen on Android's back button", async () => {
  const { fileAccess, systemUi } = await renderApp({ route: '/backup' });
  const content = buildBackupText({ vehicle: [buildVehicle()] });
  fileAccess.setPickedFile({ name: 'backup.json', content });
  fireEvent.press(await screen.findByRole('button', { name: 'Restore from a file' }));
  await screen.findByRole('button', { name: 'Close' });

  pressBackButton(systemUi);

  expect(await screen.findByRole('button', { name: 'Back up now' })).toBeOnTheScreen();
});
