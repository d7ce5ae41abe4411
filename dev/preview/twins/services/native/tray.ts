import type { Notification } from '@shopbell/shared/api/notifications';
import type * as phone from '../../../../../services/native/tray';
import { createStore } from '../../../../../services/store';

/** What a phone would be showing. The panel beside the app draws it. */
export const banners = createStore<Notification[]>([]);

let reportPress: ((notification: Notification) => void) | undefined;

export function press(banner: Notification): void {
  banners.set(banners.get().filter(other => other !== banner));
  reportPress?.(banner);
}

/** As when the app was closed, and the press starts it. */
export function pressFromCold(banner: Notification): void {
  sessionStorage.setItem('pressed', JSON.stringify(banner));
  location.reload();
}

export const tray: typeof phone.tray = {
  askPermission: () => Promise.resolve(),
  isBlocked: () => Promise.resolve(sessionStorage.getItem('tray') === 'blocked'),
  openSettings: () => Promise.resolve(),
  show: banner => Promise.resolve(banners.set([banner, ...banners.get()])),
  clear: () => Promise.resolve(banners.set([])),
  onPress(listener) {
    reportPress = listener;
    const pressed = sessionStorage.getItem('pressed');
    sessionStorage.removeItem('pressed');
    if (pressed) listener(JSON.parse(pressed) as Notification);
  },
};
