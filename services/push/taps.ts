import type { Notification } from '@shopbell/shared/api/notifications';
import { createStore } from '../store';
import type { PushHandler } from './PushChannel';

/** The notification that was tapped, until the app is ready to open it. */
export const waitingTap = createStore<Notification | null>(null);

export function takeTaps(handler: PushHandler): () => void {
  function take() {
    const tapped = waitingTap.get();
    if (!tapped) return;
    waitingTap.set(null);
    handler(tapped);
  }
  take();
  return waitingTap.subscribe(take);
}
