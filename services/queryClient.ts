import { MutationCache, QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // Cached data must outlast a voyage, and a failure shows Retry instead of retrying unseen.
      queries: { gcTime: Infinity, retry: false },
      // A payment must fail while offline, not wait and then run unattended.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    // Any write makes every query stale. Only those on the visible screen refetch at once.
    mutationCache: new MutationCache({
      onSettled: (_data, _error, _variables, _context, mutation) => {
        if (!mutation.meta?.skipInvalidation) {
          void queryClient.invalidateQueries();
        }
      },
    }),
  });
  return queryClient;
}
