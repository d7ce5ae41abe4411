import { diagnosisApi } from '@shopbell/shared/api/diagnosis';
import { changesApi, listingApi } from '@shopbell/shared/api/listing';
import { menuApi } from '@shopbell/shared/api/menu';
import { todosApi } from '@shopbell/shared/api/todos';
import { useShop } from '../../contexts/ShopsContext';
import type { CallFailure } from '../../services/callFailure';
import { toast } from '../../services/toast';
import { useAction } from '../api/useAction';
import { useEndpoint } from '../api/useEndpoint';

/** Everything that shows, or is worked out from, what Google has. */
export const listingReads = [
  listingApi.read,
  changesApi.list,
  menuApi.list,
  menuApi.status,
  diagnosisApi.improvable,
  todosApi.plan,
  todosApi.list,
];

export const useListing = () => useEndpoint(listingApi.read, { shopId: useShop().id });

/** For a pull to refresh. */
export function useAskGoogle() {
  const shopId = useShop().id;
  const { perform } = useAction(listingApi.refresh, { refreshes: listingReads });
  return () => perform({ shopId }).catch(({ reason }: CallFailure) => toast.failed(reason));
}
