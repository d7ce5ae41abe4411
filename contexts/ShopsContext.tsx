import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { MAX_PAGE_SIZE } from '@shopbell/shared/api/page';
import { shopsApi, type Shop } from '@shopbell/shared/api/shops';
import { keyOf } from '../services/cacheKeys';
import { callApi } from '../services/http';
import { linkReturn } from '../services/linkReturn';
import { required } from '../utils/required';
import { useAccount } from './AccountContext';

interface Shops {
  shops: Shop[];
  /** Undefined while there is none, or while another is being added. */
  current: Shop | undefined;
  switchTo: (shopId: string) => void;
  setAdding: (adding: boolean) => void;
  /** Shows a shop as the server has just answered with it. */
  remember: (shop: Shop) => void;
}

const ShopsContext = createContext<Shops | undefined>(undefined);

export const useShops = () => required(useContext(ShopsContext), 'ShopsProvider');

/** The shop that the screens are about. */
export const useShop = () => required(useShops().current, 'a shop');

async function fetchAllShops(cursor?: string): Promise<Shop[]> {
  const { items, nextCursor } = await callApi(shopsApi.list, { cursor, limit: MAX_PAGE_SIZE });
  return nextCursor ? [...items, ...(await fetchAllShops(nextCursor))] : items;
}

interface Props {
  /** Shown until the shops are known. */
  fallback: (query: UseQueryResult) => ReactNode;
  children: ReactNode;
}

export function ShopsProvider({ fallback, children }: Props) {
  const {
    storage: { preferences },
    inConsole,
  } = useAccount();
  const cache = useQueryClient();
  const query = useQuery({
    queryKey: keyOf(shopsApi.list),
    queryFn: () => fetchAllShops(),
    // The console opens no shop, and need not wait for the server to say so.
    ...(inConsole && { initialData: [], enabled: false }),
  });
  const returningTo = useSyncExternalStore(linkReturn.subscribe, linkReturn.get)?.shopId;
  const [chosenId, setChosenId] = useState<string | null>();
  // Until a shop is chosen, one that joins the list must not take the place of the one on screen.
  const [shownId, setShownId] = useState<string>();
  const [adding, setAdding] = useState(false);
  const [mountedAt] = useState(Date.now);
  const shops = query.data;

  useEffect(() => {
    void preferences.getItem('shopId').then(setChosenId);
  }, [preferences]);

  const value = useMemo((): Shops | undefined => {
    if (!shops || chosenId === undefined) return undefined;
    const withId = (id?: string | null) => shops.find(shop => shop.id === id);
    return {
      shops,
      current: adding
        ? undefined
        : (withId(returningTo) ?? withId(chosenId) ?? withId(shownId) ?? shops[0]),
      setAdding,
      switchTo(shopId) {
        setChosenId(shopId);
        setAdding(false);
        void preferences.setItem('shopId', shopId);
      },
      remember(shop) {
        cache.setQueryData<Shop[]>(keyOf(shopsApi.list), (known = []) =>
          known.some(({ id }) => id === shop.id)
            ? known.map(other => (other.id === shop.id ? shop : other))
            : [shop, ...known],
        );
      },
    };
  }, [shops, chosenId, shownId, returningTo, adding, preferences, cache]);

  // A list kept on the phone may be behind, and must not send anyone back into a finished step of setup.
  const settled =
    inConsole ||
    query.dataUpdatedAt >= mountedAt ||
    adding ||
    (value?.current?.setupComplete && !returningTo);
  if (settled && value?.current && value.current.id !== shownId) setShownId(value.current.id);
  return value && settled ? <ShopsContext value={value}>{children}</ShopsContext> : fallback(query);
}
