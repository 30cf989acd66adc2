import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp, type RenderAppOptions } from '../render-app';

/** Opens the import screen and picks a file with `content`. */
export async function openImportFile(
  content: string | Uint8Array,
  { sizeBytes, ...options }: RenderAppOptions & { sizeBytes?: number } = {},
) {
  const app = await renderApp({ route: '/import', ...options });

  /** Waits until the control is enabled, which it is not while the preview refreshes. */
  async function pressControl(name: string | RegExp, role = 'button') {
    const control = await screen.findByRole(role, { name, disabled: false });
    await act(async () => fireEvent.press(control));
  }

  app.fileAccess.setPickedFile({ name: 'log.csv', content, sizeBytes });
  await pressControl('Choose a CSV file');
  return { ...app, pressControl };
}
