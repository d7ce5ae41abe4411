import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { analyticsApi } from '@shopbell/shared/api/analytics';
import { homeApi } from '@shopbell/shared/api/home';
import { simulationApi } from '@shopbell/shared/api/simulation';
import { useShop } from '../../contexts/ShopsContext';
import { keyOf } from '../../services/cacheKeys';
import { callApi } from '../../services/http';
import { useOnline } from '../api/useOnline';
import { useRefresh } from '../api/useRefresh';

export type FigureSync = ReturnType<typeof useFreshFigures>;

/**
 * Updates the figures in place whenever their screen, the app or the connection comes back.
 * It is a query so that opens in quick succession share one request.
 */
export function useFreshFigures() {
  const { id: shopId, permissions } = useShop();
  const reload = useRefresh();
  const online = useOnline();
  const focused = useIsFocused();

  async function update() {
    // What changed on our side, such as a reply just sent, must not wait for Google.
    const ours = reload(homeApi.read, analyticsApi.reviews);
    if (!permissions.includes('analytics')) return ours.then(() => ({ refreshFailed: false }));
    const freshness = await callApi(analyticsApi.refresh, { shopId });
    await ours;
    await reload(homeApi.read, analyticsApi.metrics, analyticsApi.searchTerms, simulationApi.read);
    return freshness;
  }

  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: keyOf(analyticsApi.refresh, { shopId }),
    queryFn: update,
    enabled: focused && online,
    staleTime: 0,
    // A pull while offline ends at once, instead of spinning until the connection is back.
    networkMode: 'always',
    retry: false,
  });

  return {
    refresh: () => refetch({ cancelRefetch: false }),
    busy: isFetching,
    failed: online && (isError || data?.refreshFailed === true),
  };
}
