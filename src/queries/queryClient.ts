import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { isNetworkError } from '../api/errors';
import type { NetworkService } from '../services/types';
import { useSessionStore } from '../stores/sessionStore';

// `always` makes a request fail at once when offline, where the default would leave it pending.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failureCount, error) =>
        failureCount < 1 && isNetworkError(error) && onlineManager.isOnline(),
    },
    mutations: { networkMode: 'always' },
  },
});

/**
 * Feeds connectivity and foreground events to `queryClient`, and clears it when a session ends.
 * Returns the function that disconnects it.
 */
export function connectQueryClient(network: NetworkService): () => void {
  const unsubscribeNetwork = network.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  const appStateSubscription = AppState.addEventListener('change', (status) =>
    focusManager.setFocused(status === 'active'),
  );
  const unsubscribeSession = useSessionStore.subscribe(({ session }) => {
    if (!session) {
      queryClient.clear();
    }
  });
  return () => {
    unsubscribeNetwork();
    appStateSubscription.remove();
    unsubscribeSession();
  };
}
