import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Reports the `active` state to every `AppState` listener that is still subscribed. */
export async function returnToForeground() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener('active')));
}
