import { useIsFocused } from '@react-navigation/native';
import { reviewsApi } from '@shopbell/shared/api/reviews';
import { SECOND } from '@shopbell/shared/durations';
import { useShop } from '../../contexts/ShopsContext';
import { useEndpoint } from '../api/useEndpoint';
import { useRefresh } from '../api/useRefresh';
import { useOnChange } from '../useOnChange';

/** The counts, kept current. Watching them is cheap, so the lists reload only when they move. */
export function useReviewSummary() {
  const refresh = useRefresh();
  const { data: summary } = useEndpoint(
    reviewsApi.summary,
    { shopId: useShop().id },
    {
      enabled: useIsFocused(),
      staleTime: 0,
      refetchInterval: ({ state }) => (state.data?.importing ? 2 : 10) * SECOND,
    },
  );
  useOnChange(summary, () => void refresh(reviewsApi.list));
  return summary;
}
