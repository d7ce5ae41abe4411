import type { SignedIn } from '@shopbell/shared/api/accounts';
import type { ShopProxy } from '@shopbell/shared/api/proxy';
import { vault } from './native/vault';
import { createStore } from './store';

export interface Session extends SignedIn {
  /** Set while an agency user acts as a shop. Every call then carries its token. */
  proxy?: ShopProxy;
}

/** Null when nobody is logged in. The user is kept with the tokens, so that the app opens offline. */
export const session = createStore<Session | null>(null);

/** In whose name the app acts. It changes when a session or a proxy starts or ends. */
export const actorId = (): string | undefined => session.get()?.proxy?.id ?? session.get()?.user.id;

/** For removing what one actor leaves on the phone before the next can see it. */
export function onActorGone(cleanUp: () => Promise<void>): void {
  let last = actorId();
  session.subscribe(() => {
    if (last && last !== actorId()) void cleanUp();
    last = actorId();
  });
}

export async function restoreSession(): Promise<void> {
  const kept = await vault.read();
  session.set(kept ? (JSON.parse(kept) as Session) : null);
}

export async function keepSession(signedIn: Session): Promise<void> {
  session.set(signedIn);
  await vault.write(JSON.stringify(signedIn));
}

export async function amendSession(changes: Partial<Session>): Promise<void> {
  const current = session.get();
  if (current) await keepSession({ ...current, ...changes });
}

export async function dropSession(): Promise<void> {
  session.set(null);
  await vault.erase();
}
