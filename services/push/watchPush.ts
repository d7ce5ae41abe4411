import { background } from '../native/background';
import { tray } from '../native/tray';
import { onActorGone } from '../session';
import { readDeviceId } from '../storage';
import { collect } from './collect';
import { waitingTap } from './taps';

/** The part of push that needs no screen: the system may start the app only to run it. */
export function watchPush(sessionRestored: Promise<unknown>): void {
  tray.onPress(waitingTap.set);
  background.onWake(() => sessionRestored.then(readDeviceId).then(collect));
  onActorGone(tray.clear);
}
