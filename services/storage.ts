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

export const openUserStorage = (userId: string): UserStorage => ({
  cache: createAsyncStorage(`${userId}-cache`),
  preferences: createAsyncStorage(`${userId}-preferences`),
  unsynced: createAsyncStorage(`${userId}-unsynced`),
});

/** A proxy's storage lies in memory, so nothing of a client's shop is ever on the phone. */
export const openProxyStorage = (): UserStorage => ({
  cache: inMemory(),
  preferences: inMemory(),
  unsynced: inMemory(),
});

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
