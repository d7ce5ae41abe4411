import {
  hashKey,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ArgumentsOf, Endpoint, OutputOf } from '@shopbell/shared/api/endpoint';
import type { Page, PageQuery } from '@shopbell/shared/api/page';
import { firstPages, PAGES_KEPT } from '../../services/cache';
import { pagesKeyOf } from '../../services/cacheKeys';
import { callApi } from '../../services/http';

type ListEndpoint = Endpoint<string, PageQuery, Page<unknown>>;
type ItemOf<E> = OutputOf<E> extends Page<infer Item> ? Item : never;

const joinPages = <Item>({ pages }: InfiniteData<Page<Item>>) => pages.flatMap(page => page.items);

export type Pages<Item> = UseInfiniteQueryResult<Item[]> & {
  /** For when the reader is at the top, so that a reload need not walk all that they once scrolled past. */
  keepFirstPages: (count: number) => void;
};

function keepFirstPages(cache: QueryClient, queryHash: string, count: number): void {
  const query = cache.getQueryCache().get<InfiniteData<unknown>>(queryHash);
  if (!query?.state.data || query.state.data.pages.length <= count) return;
  query.setState({ data: firstPages(query.state.data, count) });
}

/** Reads a list page by page. `data` holds every item loaded so far. */
export function usePages<E extends ListEndpoint>(
  endpoint: E,
  args: ArgumentsOf<E>,
  options?: { refetchInterval?: number | false; enabled?: boolean; staleTime?: number },
): Pages<ItemOf<E>> {
  const cache = useQueryClient();
  const queryKey = pagesKeyOf(endpoint, args);
  const queryHash = hashKey(queryKey);
  // Whoever opens the list next starts at its top.
  useEffect(() => () => keepFirstPages(cache, queryHash, PAGES_KEPT), [cache, queryHash]);

  const query = useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam }) =>
      (await callApi(endpoint, { ...args, cursor: pageParam })) as Page<ItemOf<E>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: joinPages,
    ...options,
  });
  return { ...query, keepFirstPages: count => keepFirstPages(cache, queryHash, count) };
}
