import { useSyncExternalStore } from 'react';
import { linkApi } from '@shopbell/shared/api/link';
import { useShops } from '../../contexts/ShopsContext';
import { linkReturn } from '../../services/linkReturn';
import { links } from '../../services/native/links';
import { useAction } from '../api/useAction';
import { useEndpoint } from '../api/useEndpoint';

export const useLinkReturn = () => useSyncExternalStore(linkReturn.subscribe, linkReturn.get);

export const dismissLinkReturn = () => linkReturn.set(null);

/** Sends the person to Google's consent screen. When they come back, the app opens the next step itself. */
export const useStartLink = () =>
  useAction(linkApi.start, { onSuccess: ({ url }) => links.openAndReturn(url) });

export const useGoogleLocations = (shopId: string, ticket: string) =>
  useEndpoint(linkApi.locations, { shopId, ticket }, { staleTime: Infinity, gcTime: 0 });

export function useCompleteLink(doneMessage: string) {
  const { remember, switchTo } = useShops();
  return useAction(linkApi.complete, {
    doneMessage,
    onSuccess(shop) {
      remember(shop);
      switchTo(shop.id);
      dismissLinkReturn();
    },
  });
}
