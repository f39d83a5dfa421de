import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from '../Services';

export function createPhoneNetworkStatus(): NetworkStatus {
  // By default, NetInfo polls a third-party host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      let previousLink: string | null = null;
      // NetInfo also calls back with the initial state, and with repeats of an unchanged link.
      return NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
        // On Android, `isInternetReachable` turns true when the player signs in to a captive portal.
        const link = [type, isConnected, isInternetReachable].join();
        if (previousLink !== null && link !== previousLink) {
          listener(isConnected !== false);
        }
        previousLink = link;
      });
    },
  };
}
