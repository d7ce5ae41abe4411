import { useQuery } from '@tanstack/react-query';
import { keywordsApi, type Keyword } from '@shopbell/shared/api/keywords';
import type { Page } from '@shopbell/shared/api/page';
import { SECOND } from '@shopbell/shared/durations';
import { useShop } from '../../contexts/ShopsContext';
import { endpointQuery, useEndpoint } from '../api/useEndpoint';

const itemsOf = (page: Page<Keyword>) => page.items;

/** The current shop's keywords, read again and again while the AI is still spelling one. */
export function useKeywords() {
  return useQuery({
    ...endpointQuery(keywordsApi.list, { shopId: useShop().id }),
    select: itemsOf,
    refetchInterval: ({ state }) =>
      state.data?.items.some(keyword => keyword.spellingsPending) ? 2 * SECOND : false,
  });
}

export const useKeywordUsage = () => useEndpoint(keywordsApi.usage, { shopId: useShop().id });
