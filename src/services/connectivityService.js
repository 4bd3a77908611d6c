import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** @returns {import('./deviceServices').ConnectivityService} */
export function createConnectivityService() {
  // By default NetInfo probes a Google host every 60 s on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      // Both native modules report the type "unknown" with isConnected false.
      const unsubscribeFromNetInfo = NetInfo.addEventListener(
        ({ type, isConnected }) =>
          listener(type === 'unknown' || isConnected !== false),
      );
      // iOS sends no event for a change that happened in the background.
      const appStateSubscription = AppState.addEventListener(
        'change',
        state => {
          if (state === 'active') {
            NetInfo.refresh();
          }
        },
      );
      return () => {
        unsubscribeFromNetInfo();
        appStateSubscription.remove();
      };
    },
  };
}
