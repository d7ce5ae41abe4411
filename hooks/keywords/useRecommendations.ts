import { keywordsApi, type Keyword } from '@shopbell/shared/api/keywords';
import { useShop } from '../../contexts/ShopsContext';
import { useEndpoint } from '../api/useEndpoint';

/** Asks the AI only on request. `texts` is undefined until then, and drops what has been added. */
export function useRecommendations(keywords: Keyword[]) {
  const { data, error, isFetching, refetch } = useEndpoint(
    keywordsApi.suggest,
    { shopId: useShop().id },
    { enabled: false },
  );
  return {
    texts: data?.suggestions.filter(text => !keywords.some(keyword => keyword.text === text)),
    failure: isFetching ? undefined : error?.reason,
    busy: isFetching,
    ask: () => void refetch(),
  };
}
