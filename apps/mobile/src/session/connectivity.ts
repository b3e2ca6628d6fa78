import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '../native';

/** Makes queries and the outbox react to reconnection and to the app returning to the foreground. */
export function trackConnectivity(networkMonitor: NetworkMonitor): void {
  onlineManager.setEventListener(setOnline => networkMonitor.subscribe(setOnline));
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', status =>
      setFocused(status === 'active')
    );
    return () => subscription.remove();
  });
}

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}
