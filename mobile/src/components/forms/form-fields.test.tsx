import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app';

it('announces an error with the name of its field', async () => {
  const { systemUi } = await renderApp({ route: '/fuel-types/new' });

  fireEvent.press(await screen.findByRole('button', { name: /^Save/ }));

  await waitFor(() => expect(systemUi.announce).toHaveBeenCalledWith('Name, Fill this in'));
});

it('labels the button above the iOS number pad from the catalog', async () => {
  await renderApp({ route: '/entries/new' });

  expect(await screen.findByLabelText('Total')).toHaveProp('inputAccessoryViewButtonLabel', 'Done');
});
