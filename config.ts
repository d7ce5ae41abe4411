import { Platform } from 'react-native';

/** The HTTPS address of your Shopbell server. A release build refuses to start without it. */
const RELEASE_SERVER_URL: string = '';

// The Android emulator reaches its host machine at this address.
const developmentHost = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';

if (!__DEV__ && !RELEASE_SERVER_URL.startsWith('https://')) {
  throw new Error('Set RELEASE_SERVER_URL in config.ts to an https:// address.');
}

export const serverUrl = __DEV__ ? `http://${developmentHost}:3000` : RELEASE_SERVER_URL;
