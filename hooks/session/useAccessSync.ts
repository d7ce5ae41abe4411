import { matchQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { accountsApi } from '@shopbell/shared/api/accounts';
import { commonErrors } from '@shopbell/shared/api/errors';
import { shopsApi } from '@shopbell/shared/api/shops';
import { useAccount } from '../../contexts/AccountContext';
import { keyOf } from '../../services/cacheKeys';
import { CallFailure } from '../../services/callFailure';
import { amendSession } from '../../services/session';
import { useEndpoint } from '../api/useEndpoint';
import { useRefresh } from '../api/useRefresh';

/** Follows changes to the user's role, address and permissions while they stay logged in. */
export function useAccessSync(): void {
  const cache = useQueryClient();
  const refresh = useRefresh();
  const held = useAccount().user;
  const { data: user, isFetchedAfterMount, isSuccess } = useEndpoint(accountsApi.me, {});
  const changed = isFetchedAfterMount && isSuccess && JSON.stringify(user) !== JSON.stringify(held);

  useEffect(() => {
    if (changed) void amendSession({ user });
  }, [changed, user]);

  useEffect(
    () =>
      cache.getQueryCache().subscribe(event => {
        if (event.type !== 'updated' || event.action.type !== 'error') return;
        const error: unknown = event.action.error;
        const refused = error instanceof CallFailure && error.is(commonErrors.not_permitted);
        // A refusal means that the screens offered something which has since been taken away.
        if (refused && !matchQuery({ queryKey: keyOf(shopsApi.list) }, event.query))
          void refresh(shopsApi.list);
      }),
    [cache, refresh],
  );
}
