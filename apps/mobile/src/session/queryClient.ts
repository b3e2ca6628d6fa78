import { onlineManager, QueryClient } from '@tanstack/react-query';

import { isRetryableError } from '../api';

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Offline, a request fails at once and its screen says so, instead of pausing.
      mutations: { gcTime: 0, networkMode: 'always' },
      queries: {
        // Restored data must outlast a long period offline.
        gcTime: Infinity,
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          failureCount < 1 && onlineManager.isOnline() && isRetryableError(error),
        staleTime: STALE_TIME_MS,
      },
    },
  });
}
