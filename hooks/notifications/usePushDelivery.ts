import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { autopilotApi } from '@shopbell/shared/api/autopilot';
import type { Endpoint } from '@shopbell/shared/api/endpoint';
import { changesApi, listingApi } from '@shopbell/shared/api/listing';
import {
  notificationsApi,
  type Notification,
  type NotificationKind,
} from '@shopbell/shared/api/notifications';
import { postsApi } from '@shopbell/shared/api/posts';
import { repliesApi } from '@shopbell/shared/api/replies';
import { shopsApi } from '@shopbell/shared/api/shops';
import { useShops } from '../../contexts/ShopsContext';
import { keyOf } from '../../services/cacheKeys';
import { tray } from '../../services/native/tray';
import { pushChannel } from '../../services/push/channel';
import { overviews } from '../../services/reviewCache';
import { readDeviceId } from '../../services/storage';

const link = [shopsApi.list, autopilotApi.status];
const posts = [postsApi.list, postsApi.read];

/** The reads that each kind of news makes stale. */
const outdatedBy: Record<NotificationKind, Endpoint[]> = {
  new_review: overviews,
  review_flagged: overviews,
  review_below_threshold: overviews,
  review_worsened: [...overviews, repliesApi.detail],
  morning_bundle: overviews,
  reply_reminder: overviews,
  reply_rejected: [...overviews, repliesApi.detail],
  backlog_imported: overviews,
  link_broken: link,
  link_stalled: link,
  link_taken_over: link,
  post_failed: posts,
  post_rejected: posts,
  post_awaiting_approval: posts,
  listing_changed: [changesApi.list, listingApi.read],
};

function refreshFor(cache: QueryClient, { kind }: Notification): void {
  for (const endpoint of [notificationsApi.list, notificationsApi.unseen, ...outdatedBy[kind]])
    void cache.invalidateQueries({ queryKey: keyOf(endpoint) });
}

/** Receives notifications while the app is open, and brings the screens up to date with them. */
export function usePushDelivery(): void {
  const cache = useQueryClient();
  const hasWorkingShop = useShops().current?.setupComplete;

  useEffect(() => pushChannel.onMessage(message => refreshFor(cache, message)), [cache]);

  useEffect(() => {
    const registration = readDeviceId().then(pushChannel.register);
    return () => void registration.then(unregister => unregister());
  }, []);

  // Only after setup is it clear what there would be to notify about.
  useEffect(() => {
    if (hasWorkingShop) void tray.askPermission();
  }, [hasWorkingShop]);
}
