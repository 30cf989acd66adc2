import { addEventListener, configure } from '@react-native-community/netinfo';

import { createNetInfoNetworkStatus } from './netinfo-network-status';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

it('turns the reachability requests off', () => {
  createNetInfoNetworkStatus();

  const [{ reachabilityShouldRun }] = jest.mocked(configure).mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetInfoNetworkStatus().subscribe(listener);

  const [emitState] = jest.mocked(addEventListener).mock.lastCall;
  emitState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});
