import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;

export const PROJECTS_QUERY_KEY = ['projects'] as const;
export const CATALOG_QUERY_KEY = ['catalog'] as const;

export function createQueryClient(): QueryClient {
  // A request fails while offline instead of pausing, so that its screen can say so. The client is discarded
  // with its account, so entries need no expiry.
  const sharedOptions = { networkMode: 'always', gcTime: Infinity } as const;
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { ...sharedOptions, retry: false, refetchOnReconnect: true },
      mutations: sharedOptions,
    },
  });
  // Many components read these two queries; mounting one must not cause a request.
  for (const queryKey of [PROJECTS_QUERY_KEY, CATALOG_QUERY_KEY]) {
    queryClient.setQueryDefaults(queryKey, {
      staleTime: STALE_TIME_MS,
      retryOnMount: false,
      refetchOnReconnect: 'always',
      refetchOnWindowFocus: 'always',
    });
  }
  return queryClient;
}
