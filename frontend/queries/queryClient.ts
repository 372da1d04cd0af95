import { MutationCache, QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;

export const PROJECTS_QUERY_KEY = ['projects'] as const;
export const CATALOG_QUERY_KEY = ['catalog'] as const;

export function createQueryClient(): QueryClient {
  // A request fails while offline instead of pausing, so that its screen can say so. The client is discarded
  // with its account, so queries need no expiry.
  const sharedOptions = { networkMode: 'always', gcTime: Infinity } as const;
  // A component keeps its own reference to a settled mutation, so the cache needs only the pending ones.
  const mutationCache: MutationCache = new MutationCache({
    onSettled: (_data, _error, _variables, _onMutateResult, mutation) => mutationCache.remove(mutation),
  });
  const queryClient = new QueryClient({
    mutationCache,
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
