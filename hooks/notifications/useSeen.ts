import { useCallback } from 'react';
import { notificationsApi } from '@shopbell/shared/api/notifications';
import { useAction } from '../api/useAction';
import { useEndpoint } from '../api/useEndpoint';

export const useUnseenCount = (): number =>
  useEndpoint(notificationsApi.unseen, {}).data?.count ?? 0;

/**
 * Marks one notification as seen, or all. The list is not reloaded, so that what was new stays
 * marked while it is read. Nobody asked for this call, so its failure is not shown.
 */
export function useMarkSeen() {
  const { perform } = useAction(notificationsApi.markSeen, {
    refreshes: [notificationsApi.unseen],
  });
  return useCallback((id?: string) => void Promise.allSettled([perform({ id })]), [perform]);
}
