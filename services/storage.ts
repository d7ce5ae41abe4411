import { createAsyncStorage, type AsyncStorage } from '@react-native-async-storage/async-storage';
import uuid from 'react-native-uuid';

/** What belongs to the phone, whoever is logged in. */
export const deviceStorage = createAsyncStorage('device');

/** What belongs to one user. No other login reads it, and logging out clears it. */
export interface UserStorage {
  cache: AsyncStorage;
  preferences: AsyncStorage;
  /** Edits that the server does not have yet. Logging out warns while any is here. */
  unsynced: AsyncStorage;
}

export const openUserStorage = (userId: string): UserStorage => ({
  cache: createAsyncStorage(`${userId}-cache`),
  preferences: createAsyncStorage(`${userId}-preferences`),
  unsynced: createAsyncStorage(`${userId}-unsynced`),
});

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
