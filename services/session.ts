import type { SignedIn } from '@shopbell/shared/api/accounts';
import { vault } from './native/vault';
import { createStore } from './store';

/** Null when nobody is logged in. The user is kept with the tokens, so that the app opens offline. */
export const session = createStore<SignedIn | null>(null);

export async function restoreSession(): Promise<void> {
  const kept = await vault.read();
  session.set(kept ? (JSON.parse(kept) as SignedIn) : null);
}

export async function keepSession(signedIn: SignedIn): Promise<void> {
  session.set(signedIn);
  await vault.write(JSON.stringify(signedIn));
}

export async function dropSession(): Promise<void> {
  session.set(null);
  await vault.erase();
}
