import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkStatus } from './network-status';

export function createNetInfoNetworkStatus(): NetworkStatus {
  // By default NetInfo polls a Google address to test reachability.
  configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown; a request is then worth attempting.
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}
