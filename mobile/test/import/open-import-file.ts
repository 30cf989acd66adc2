import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp, type RenderAppOptions } from '../render-app';

/** Opens the import screen and picks a file with `content`. */
export async function openImportFile(
  content: string | Uint8Array,
  { sizeBytes, ...options }: RenderAppOptions & { sizeBytes?: number } = {},
) {
  const app = await renderApp({ route: '/import', ...options });

  /**
   * Waits until the control is enabled, which it is not while the preview refreshes. `userEvent`
   * would let a chunk of the import report its progress between two `act` scopes.
   */
  async function pressControl(name: string | RegExp, role = 'button') {
    fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  }

  app.fileAccess.setPickedFile({ name: 'log.csv', content, sizeBytes });
  fireEvent.press(screen.getByRole('button', { name: 'Choose a CSV file' }));
  await waitFor(() => expect(screen.queryByText('Choose a CSV file')).not.toBeOnTheScreen());
  return { ...app, pressControl };
}
