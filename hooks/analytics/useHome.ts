import { useIsFocused } from '@react-navigation/native';
import { homeApi, type Home } from '@shopbell/shared/api/home';
import { SECOND } from '@shopbell/shared/durations';
import { useShop } from '../../contexts/ShopsContext';
import { useEndpoint } from '../api/useEndpoint';

const ARRIVAL_POLL = 2 * SECOND;

const isArriving = ({ inbox, sales, dataThrough, refreshFailed }: Home) =>
  Boolean(inbox?.importing) || (sales !== null && dataThrough === null && !refreshFailed);

/** Home's figures. While a new shop's first data arrives, they fill in by themselves. */
export function useHome() {
  const { id: shopId, linkState } = useShop();
  const watching = useIsFocused() && linkState === 'linked';
  return useEndpoint(
    homeApi.read,
    { shopId },
    {
      refetchInterval: ({ state: { data } }) =>
        watching && data && isArriving(data) ? ARRIVAL_POLL : false,
    },
  );
}
