import { notificationsApi, type Notification } from '@shopbell/shared/api/notifications';
import { callApi } from '../http';
import { tray } from '../native/tray';
import { session } from '../session';
import type { PushHandler } from './PushChannel';

/** After a long absence the rest are in the inbox alone. */
const MOST_SHOWN_AT_ONCE = 5;

export const arrivalHandlers = new Set<PushHandler>();

/** Whom this device receives for. It changes when a session or a proxy starts or ends. */
export const addressee = (): string | undefined =>
  session.get()?.proxy?.id ?? session.get()?.user.id;

export async function announce(messages: Notification[]): Promise<void> {
  for (const message of messages) arrivalHandlers.forEach(handle => handle(message));
  for (const message of messages.slice(-MOST_SHOWN_AT_ONCE)) await tray.show(message);
}

/** Fetches and shows what this device has not shown yet. */
export async function collect(deviceId: string): Promise<void> {
  const askedFor = addressee();
  if (!askedFor) return;
  const { items } = await callApi(notificationsApi.collect, { deviceId });
  if (addressee() === askedFor) await announce(items);
}
