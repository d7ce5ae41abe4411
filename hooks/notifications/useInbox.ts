import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { notificationsApi } from '@shopbell/shared/api/notifications';
import { tray } from '../../services/native/tray';
import { useOnline } from '../api/useOnline';
import { usePages } from '../api/usePages';
import { useMarkSeen } from './useSeen';

/** The list of notifications. Showing it counts as seeing them. */
export function useInbox() {
  const query = usePages(notificationsApi.list, {});
  const markSeen = useMarkSeen();
  const focused = useIsFocused();
  const online = useOnline();
  // A copy kept on the phone may lack the very notifications that would be marked.
  const current = query.isSuccess && !query.isFetching && !query.isStale;
  const showsUnseen = focused && online && current && query.data.some(({ seen }) => !seen);

  useEffect(() => {
    if (showsUnseen) markSeen();
  }, [showsUnseen, query.dataUpdatedAt, markSeen]);

  useEffect(() => void tray.clear(), []);

  return query;
}

/** Whether the phone refuses to show notifications. Asked again on each return to the app. */
export function useTrayBlocked(): boolean {
  const { data = false } = useQuery({
    queryKey: ['tray-blocked'],
    queryFn: () => tray.isBlocked(),
    networkMode: 'always',
    staleTime: 0,
  });
  return data;
}
