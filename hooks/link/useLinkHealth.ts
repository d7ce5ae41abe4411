import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { linkApi } from '@shopbell/shared/api/link';
import { shopsApi, type LinkState } from '@shopbell/shared/api/shops';
import { SECOND } from '@shopbell/shared/durations';
import { useShop, useShops } from '../../contexts/ShopsContext';
import { useAction } from '../api/useAction';
import { useEndpoint } from '../api/useEndpoint';
import { useFreshOnReturn } from '../api/useFreshOnReturn';
import { useRefresh } from '../api/useRefresh';

const LINK_POLL = 15 * SECOND;

/** The shop's link state, kept current while this screen is in front. */
export function useLinkState(): LinkState {
  const { id: shopId, linkState } = useShop();
  const refresh = useRefresh();
  const { data, dataUpdatedAt } = useEndpoint(
    shopsApi.read,
    { shopId },
    { ...useFreshOnReturn(), refetchInterval: LINK_POLL },
  );
  // Either copy may be the older one, so a difference only asks for the list again.
  const differs = data !== undefined && data.linkState !== linkState;
  useEffect(() => {
    if (differs) void refresh(shopsApi.list);
  }, [differs, dataUpdatedAt, refresh]);
  return linkState;
}

export function useUnlink() {
  const { t } = useTranslation();
  return useAction(linkApi.unlink, {
    onSuccess: useShops().remember,
    doneMessage: t('link.unlink.done'),
  });
}
