import { createAsyncStorage, type AsyncStorage } from '@react-native-async-storage/async-storage';
import uuid from 'react-native-uuid';

/** What belongs to the phone, whoever is logged in. */
export const deviceStorage = createAsyncStorage('device');

export type KeyedStorage = Pick<
  AsyncStorage,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'clear'
>;

/** What belongs to one user. No other login reads it, and logging out clears it. */
export interface UserStorage {
  cache: KeyedStorage;
  preferences: KeyedStorage;
  /** Edits that the server does not have yet. Logging out warns while any is here. */
  unsynced: KeyedStorage;
}

/** Once cleared it takes nothing more, so that a save that is still due cannot undo a logout. */
function untilCleared(name: string): KeyedStorage {
  const device = createAsyncStorage(name);
  let cleared = false;
  return {
    getItem: key => device.getItem(key),
    setItem: (key, value) => (cleared ? Promise.resolve() : device.setItem(key, value)),
    removeItem: key => device.removeItem(key),
    getAllKeys: () => device.getAllKeys(),
    clear: () => {
      cleared = true;
      return device.clear();
    },
  };
}

export const openUserStorage = (userId: string): UserStorage => ({
  cache: untilCleared(`${userId}-cache`),
  preferences: untilCleared(`${userId}-preferences`),
  unsynced: untilCleared(`${userId}-unsynced`),
});

/** Of a client's shop, only the agency user's own unsynced edits are ever on the phone. */
export const openProxyStorage = (userId: string, shopId: string): UserStorage => ({
  cache: inMemory(),
  preferences: inMemory(),
  unsynced: compartment(openUserStorage(userId).unsynced, `proxy:${shopId}:`),
});

function compartment(whole: KeyedStorage, prefix: string): KeyedStorage {
  const ownKeys = async () => (await whole.getAllKeys()).filter(key => key.startsWith(prefix));
  return {
    getItem: key => whole.getItem(prefix + key),
    setItem: (key, value) => whole.setItem(prefix + key, value),
    removeItem: key => whole.removeItem(prefix + key),
    getAllKeys: async () => (await ownKeys()).map(key => key.slice(prefix.length)),
    clear: async () =>
      void (await Promise.all((await ownKeys()).map(key => whole.removeItem(key)))),
  };
}

function inMemory(): KeyedStorage {
  const entries = new Map<string, string>();
  return {
    getItem: key => Promise.resolve(entries.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void entries.set(key, value)),
    removeItem: key => Promise.resolve(void entries.delete(key)),
    getAllKeys: () => Promise.resolve([...entries.keys()]),
    clear: () => Promise.resolve(entries.clear()),
  };
}

export async function clearUserStorage({
  cache,
  preferences,
  unsynced,
}: UserStorage): Promise<void> {
  await Promise.all([cache.clear(), preferences.clear(), unsynced.clear()]);
}

export async function readDeviceId(): Promise<string> {
  const id = (await deviceStorage.getItem('id')) ?? uuid.v4();
  await deviceStorage.setItem('id', id);
  return id;
}
