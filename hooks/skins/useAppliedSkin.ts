import { skinsApi } from '@shopbell/shared/api/skins';
import { useAccount } from '../../contexts/AccountContext';
import { useShops } from '../../contexts/ShopsContext';
import { useWornColors } from '../../contexts/SkinContext';
import { useEndpoint } from '../api/useEndpoint';

/** The open shop's skin, if it has one. */
export function useShopSkin() {
  const shop = useShops().current;
  const enabled = Boolean(shop?.agencyId);
  const { data } = useEndpoint(skinsApi.ofShop, { shopId: shop?.id ?? '' }, { enabled });
  return enabled ? data?.skin : null;
}

/** Dresses the app in the open shop's skin or, in the console, in the agency's. */
export function useAppliedSkin(): void {
  const { user, proxy } = useAccount();
  const inConsole = user.agencyId !== null && !proxy;
  const shopSkin = useShopSkin();
  const { data } = useEndpoint(skinsApi.settings, {}, { enabled: inConsole });
  const skin = inConsole ? (data?.own ?? data?.inherited) : shopSkin;
  useWornColors(skin?.colors);
}
