import { shopsApi } from '@shopbell/shared/api/shops';
import { useShops } from '../../contexts/ShopsContext';
import { useAction } from '../api/useAction';

export function useCreateShop() {
  const { remember, switchTo } = useShops();
  return useAction(shopsApi.create, {
    onSuccess(shop) {
      remember(shop);
      switchTo(shop.id);
    },
  });
}

export const useUpdateShop = (doneMessage?: string) =>
  useAction(shopsApi.update, { onSuccess: useShops().remember, doneMessage });
