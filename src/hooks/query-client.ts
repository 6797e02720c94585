import { QueryClient, type QueryKey } from '@tanstack/react-query';
import type { Unsubscribe } from '../device/subscription';
import type { Database } from '../storage/database';

export function createQueryClient(): QueryClient {
  // Queries read SQLite, so they run offline and stay fresh until a change event.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
      },
    },
  });
}

/** A query refreshes when its key starts with the ChangeKey of a commit. */
export function refreshQueriesOnChange(
  queryClient: QueryClient,
  database: Database,
): Unsubscribe {
  async function refreshQueries(queryKey: QueryKey): Promise<void> {
    // Invalidation alone would accept a first load that began before the commit.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }

  return database.changes.addListener(changeKey => {
    refreshQueries(changeKey ?? []);
    if (changeKey?.[0] === 'notes') {
      // Citations show their note's title and segment.
      refreshQueries(['messages']);
    }
  });
}
