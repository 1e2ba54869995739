import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { ConnectivityService } from '../services';

export function createConnectivityService(): ConnectivityService {
  // `isInternetReachable` is unused, so its periodic request to a Google host is disabled.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      // `isConnected` is null while the state is unknown.
      const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      );
      // iOS sends no network events to an app in the background.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') {
          void NetInfo.refresh();
        }
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
