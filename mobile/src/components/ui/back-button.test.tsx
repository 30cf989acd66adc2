import { fireEvent, screen } from '@testing-library/react-native';

import { pressBackButton } from '../../../test/back-button';
import { buildBackupText } from '../../../test/backups';
import { buildVehicle } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';

it("returns to the previous step of a screen on Android's back button", async () => {
  const { fileAccess, systemUi } = await renderApp({ route: '/backup' });
  const content = buildBackupText({ vehicle: [buildVehicle()] });
  fileAccess.setPickedFile({ name: 'backup.json', content });
  fireEvent.press(await screen.findByRole('button', { name: 'Restore from a file' }));
  await screen.findByRole('button', { name: 'Close' });

  pressBackButton(systemUi);

  expect(await screen.findByRole('button', { name: 'Back up now' })).toBeOnTheScreen();
});
