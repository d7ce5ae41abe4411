import type { Notification } from '@shopbell/shared/api/notifications';

export type PushHandler = (message: Notification) => void;

/** How notifications reach this device. Each method gives back the function that undoes it. */
export interface PushChannel {
  /** Starts live delivery for whoever is logged in. */
  register: (deviceId: string) => () => void;
  /** A message has arrived, and the phone is showing it. */
  onMessage: (handler: PushHandler) => () => void;
  /** A message was tapped. A tap that started the app waits for the first handler. */
  onOpen: (handler: PushHandler) => () => void;
}
