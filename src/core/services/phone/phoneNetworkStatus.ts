import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from '../Services';

export function createPhoneNetworkStatus(): NetworkStatus {
  // By default, NetInfo polls a third-party host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
