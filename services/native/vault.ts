import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'app.shopbell.session';

/** One secret in the device's keychain. */
export const vault = {
  async read(): Promise<string | null> {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },

  async write(secret: string): Promise<void> {
    await setGenericPassword('session', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async erase(): Promise<void> {
    await resetGenericPassword({ service });
  },
};
