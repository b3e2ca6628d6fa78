import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '../networkMonitor';

export function createNetInfoMonitor(apiUrl: string): NetworkMonitor {
  // The default reachability URL is Google's.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, useNativeReachability: false });

  return {
    subscribe(listener) {
      // isInternetReachable is null until the first probe completes.
      const unsubscribe = NetInfo.addEventListener(state =>
        listener(state.isInternetReachable !== false)
      );
      // iOS sends no network events to an app in the background.
      const appStateSubscription = AppState.addEventListener('change', status => {
        if (status === 'active') void NetInfo.refresh();
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
