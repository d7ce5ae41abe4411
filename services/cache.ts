import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { DAY, SECOND } from '@shopbell/shared/durations';
import { version } from '../package.json';
import type { KeyedStorage } from './storage';

const KEPT_FOR = 7 * DAY;
export const PAGES_KEPT = 5;

export const firstPages = ({ pages, pageParams }: InfiniteData<unknown>, count: number) => ({
  pages: pages.slice(0, count),
  pageParams: pageParams.slice(0, count),
});

function trimPages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams ? firstPages({ pages, pageParams }, PAGES_KEPT) : data;
}

/** One user's server data, in memory and on the device. It stops writing once `inUse` turns false. */
export function createCache(
  storage: KeyedStorage,
  inUse: () => boolean,
): PersistQueryClientProviderProps {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 10 * SECOND,
        gcTime: KEPT_FOR,
        // Only a lost connection is retried unasked, once it is back. Other failures offer a button.
        retry: (failures, error) => error.code === 'unreachable' && failures < 2,
      },
      // Never queued: a reply must not go out later, by itself.
      mutations: { networkMode: 'always' },
    },
  });
  const persister = createAsyncStoragePersister({
    storage: {
      getItem: key => storage.getItem(key),
      removeItem: key => storage.removeItem(key),
      setItem: (key, value) => inUse() && storage.setItem(key, value),
    },
  });

  return {
    client,
    persistOptions: {
      persister,
      maxAge: KEPT_FOR,
      buster: version,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ queryKey, state }) =>
          queryKey[0] === 'GET' && state.dataUpdatedAt > Date.now() - KEPT_FOR,
        serializeData: trimPages,
      },
    },
    // Writes are throttled, so what was kept can lack the last changes however fresh it looks.
    onSuccess: () => client.invalidateQueries({ refetchType: 'none' }),
  };
}
