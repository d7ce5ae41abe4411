import { queryOptions, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import type { ArgumentsOf, Endpoint, OutputOf } from '@shopbell/shared/api/endpoint';
import { keyOf } from '../../services/cacheKeys';
import { callApi } from '../../services/http';

type Options<E> = Omit<UseQueryOptions<OutputOf<E>>, 'queryKey' | 'queryFn'>;

/** For prefetching an answer, or for putting one in the cache under its typed `queryKey`. */
export function endpointQuery<E extends Endpoint>(endpoint: E, args: ArgumentsOf<E>) {
  return queryOptions<OutputOf<E>>({
    queryKey: keyOf(endpoint, args),
    queryFn: () => callApi(endpoint, args),
  });
}

/** Reads an endpoint through the cache. Answers to a GET are also kept for offline use. */
export function useEndpoint<E extends Endpoint>(
  endpoint: E,
  args: ArgumentsOf<E>,
  options?: Options<E>,
) {
  return useQuery<OutputOf<E>>({ ...endpointQuery(endpoint, args), ...options });
}
