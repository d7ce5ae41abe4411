import { useSyncExternalStore } from 'react';
import { shopsApi } from '@shopbell/shared/api/shops';
import { callApi } from '../../services/http';
import { session } from '../../services/session';
import { banners, press, pressFromCold } from './twins/services/native/tray';
import { pushChannel } from './twins/services/push/channel';

async function ringEachShop(userId: string): Promise<void> {
  for (const shop of (await callApi(shopsApi.list, {})).items) {
    await pushChannel.trigger({
      id: crypto.randomUUID(),
      userId,
      shopId: shop.id,
      shopName: shop.name,
      kind: 'morning_bundle',
      subjectId: null,
      body: 'A test notification. It opens this shop’s reviews.',
      sentAt: new Date().toISOString(),
      seen: false,
    });
  }
}

/** Stands for the phone's notification tray. */
export function Tray() {
  const shown = useSyncExternalStore(banners.subscribe, banners.get);
  const user = useSyncExternalStore(session.subscribe, session.get)?.user;
  return (
    <section aria-label="Notification tray">
      <h2>Notification tray</h2>
      <p>Notifications arrive from 09:00 to 21:00 in the shop’s time zone.</p>
      {user && <button onClick={() => void ringEachShop(user.id)}>Ring a test notification</button>}
      {shown.map(banner => (
        <article key={banner.id}>
          <strong>{banner.shopName}</strong>
          <p>{banner.body}</p>
          <button onClick={() => press(banner)}>Tap</button>
          <button onClick={() => pressFromCold(banner)}>Tap with the app closed</button>
        </article>
      ))}
    </section>
  );
}
