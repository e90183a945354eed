import { QueryClient } from '@tanstack/react-query';

/** The first element of a query key. The second is the user id. */
export type QueryScope = 'trips' | 'tracks' | 'sessions' | 'ratings' | 'shareDrafts' | 'images';

/** Queries cache SQLite reads. They ignore the network state, and only a write makes them stale. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Resolves when the mounted queries of the scopes have been read again. */
export async function invalidateScopes(
  queryClient: QueryClient,
  scopes: QueryScope[],
): Promise<void> {
  await Promise.all(scopes.map((scope) => queryClient.invalidateQueries({ queryKey: [scope] })));
}
