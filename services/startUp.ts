import { watchConnectivity } from './connectivity';
import { restoreDisplayLanguage } from './displayLanguage';
import { watchLinkReturns } from './linkReturn';
import { files } from './native/files';
import { watchPush } from './push/watchPush';
import { onActorGone, restoreSession } from './session';

/** Runs behind the splash screen. A keychain that cannot be read leads to the login, not to a hang. */
export async function startUp(): Promise<void> {
  watchConnectivity();
  watchLinkReturns();
  onActorGone(files.clear);
  const restored = Promise.allSettled([restoreSession(), restoreDisplayLanguage()]);
  watchPush(restored);
  await restored;
}
