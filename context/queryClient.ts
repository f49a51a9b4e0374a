import { notifyManager, QueryClient } from '@tanstack/react-query';
import { vault } from '@/services/vault';

// By default React Query reports on a timer, so the screen behind a saved form would be drawn stale, then again.
notifyManager.setScheduler((report) => queueMicrotask(report));

export const queryClient = new QueryClient({
  defaultOptions: {
    // Without `always`, React Query pauses in airplane mode.
    queries: {
      networkMode: 'always',
      retry: false,
      staleTime: Infinity,
      gcTime: 0,
      structuralSharing: false,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

// Nothing read from the database outlives its connection.
vault.subscribe(() => {
  if (vault.get().phase !== 'open') queryClient.clear();
});
