import { FlashList } from '@shopify/flash-list';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildServiceRecord } from '../../../../test/builders';
import { renderApp } from '../../../../test/render-app';

const route = '/service-records';
const serviceRecords = Array.from({ length: 51 }, () => buildServiceRecord());

function getListProps() {
  return screen.UNSAFE_getByType(FlashList.type).props;
}

it('loads the next page at the end of the list', async () => {
  await renderApp({ route, serviceRecords });

  act(() => getListProps().onEndReached());

  await waitFor(() => expect(getListProps().data).toHaveLength(51));
});

it('loads no page while a form hides the list', async () => {
  const { user, queryClient } = await renderApp({ route, serviceRecords });
  await user.press(screen.getByLabelText('Log service'));
  await screen.findByLabelText('Title');

  act(() => getListProps().onEndReached());

  expect(queryClient.isFetching()).toBe(0);
});
