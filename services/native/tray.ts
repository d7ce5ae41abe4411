import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification as Shown,
} from '@notifee/react-native';
import { Linking } from 'react-native';
import type { Notification } from '@shopbell/shared/api/notifications';
import { i18n } from '../../i18n';

/** The phone's own notifications. */
export const tray = {
  /** The system asks only until the person has decided. */
  async askPermission(): Promise<void> {
    await notifee.requestPermission();
  },

  async isBlocked(): Promise<boolean> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return authorizationStatus === AuthorizationStatus.DENIED;
  },

  openSettings: (): Promise<void> => Linking.openSettings(),

  /** Later news of a review or post replaces the earlier. */
  async show(notification: Notification): Promise<void> {
    const channelId = await notifee.createChannel({
      id: 'shop-news',
      name: i18n.t('notifications.channel'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.displayNotification({
      id: notification.subjectId ?? notification.id,
      // Android reads a title as HTML, and iOS would show an entity as it is.
      title: notification.shopName.replaceAll('<', '＜'),
      body: notification.body,
      data: { json: JSON.stringify(notification) },
      android: {
        channelId,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
        // Autopilot decides moments after the review itself has rung.
        onlyAlertOnce: notification.kind === 'review_below_threshold',
      },
      ios: { threadId: notification.shopId, sound: 'default' },
    });
  },

  clear: (): Promise<void> => notifee.cancelAllNotifications(),

  /** Reports the press that started the app, if one did, and each later one. Call it once. */
  onPress(listener: (notification: Notification) => void): void {
    let last: unknown;
    // A press that starts the app can be reported both as an event and as the reason for starting.
    function report(shown?: Shown) {
      const json = shown?.data?.json;
      if (typeof json !== 'string' || json === last) return;
      last = json;
      listener(JSON.parse(json) as Notification);
    }
    function handle({ type, detail }: Event) {
      if (type === EventType.PRESS) report(detail.notification);
    }
    notifee.onForegroundEvent(handle);
    notifee.onBackgroundEvent(event => Promise.resolve(handle(event)));
    void notifee.getInitialNotification().then(initial => report(initial?.notification));
  },
};
