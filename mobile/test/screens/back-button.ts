import { act } from '@testing-library/react-native';

import type { SystemUi } from '../../src/platform/system-ui/system-ui';

/** Calls the listener that intercepted Android's back button last. */
export function pressBackButton(systemUi: jest.Mocked<SystemUi>) {
  const [listener] = systemUi.interceptBackButton.mock.lastCall ?? [];
  if (listener === undefined) throw new Error('No listener intercepts the back button');
  act(() => listener());
}
