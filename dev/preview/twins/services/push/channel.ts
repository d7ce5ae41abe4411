import type { Notification } from '@shopbell/shared/api/notifications';
import { pushChannel as throughServer } from '../../../../../services/push/channel';
import { announce } from '../../../../../services/push/collect';

/** The local channel: it delivers what the stand-in sends, and whatever is passed to `trigger`. */
export const pushChannel = {
  ...throughServer,
  trigger: (message: Notification) => announce([message]),
};
