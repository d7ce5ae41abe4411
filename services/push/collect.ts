import { notificationsApi, type Notification } from '@shopbell/shared/api/notifications';
import { callApi } from '../http';
import { tray } from '../native/tray';
import { actorId } from '../session';
import type { PushHandler } from './PushChannel';

/** After a long absence the rest are in the inbox alone. */
const MOST_SHOWN_AT_ONCE = 5;

export const arrivalHandlers = new Set<PushHandler>();

export async function announce(messages: Notification[]): Promise<void> {
  for (const message of messages) arrivalHandlers.forEach(handle => handle(message));
  for (const message of messages.slice(-MOST_SHOWN_AT_ONCE)) await tray.show(message);
}

/** Fetches and shows what this device has not shown yet. */
export async function collect(deviceId: string): Promise<void> {
  const askedFor = actorId();
  if (!askedFor) return;
  const { items } = await callApi(notificationsApi.collect, { deviceId });
  if (actorId() === askedFor) await announce(items);
}
