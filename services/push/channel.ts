import { arrivalHandlers, collect } from './collect';
import { listenWhileOpen } from './listen';
import type { PushChannel } from './PushChannel';
import { takeTaps } from './taps';

/** Push through Shopbell's own server, with no vendor in between. */
export const pushChannel: PushChannel = {
  register: deviceId => listenWhileOpen(() => collect(deviceId)),
  onMessage(handler) {
    arrivalHandlers.add(handler);
    return () => void arrivalHandlers.delete(handler);
  },
  onOpen: takeTaps,
};
