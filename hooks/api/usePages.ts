import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { ArgumentsOf, Endpoint, OutputOf } from '@shopbell/shared/api/endpoint';
import type { Page, PageQuery } from '@shopbell/shared/api/page';
import { pagesKeyOf } from '../../services/cacheKeys';
import { callApi } from '../../services/http';

type ListEndpoint = Endpoint<string, PageQuery, Page<unknown>>;
type ItemOf<E> = OutputOf<E> extends Page<infer Item> ? Item : never;

const joinPages = <Item>({ pages }: InfiniteData<Page<Item>>) => pages.flatMap(page => page.items);

/** Reads a list page by page. `data` holds every item loaded so far. */
export function usePages<E extends ListEndpoint>(
  endpoint: E,
  args: ArgumentsOf<E>,
  options?: { refetchInterval?: number | false; enabled?: boolean; staleTime?: number },
): UseInfiniteQueryResult<ItemOf<E>[]> {
  return useInfiniteQuery({
    queryKey: pagesKeyOf(endpoint, args),
    queryFn: async ({ pageParam }) =>
      (await callApi(endpoint, { ...args, cursor: pageParam })) as Page<ItemOf<E>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: joinPages,
    ...options,
  });
}
