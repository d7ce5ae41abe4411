import { Linking } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { imageLimits } from '@shopbell/shared/api/media';

export const photos = {
  /** A picture from the library. The phone scales it down, so that it uploads on a slow network. */
  async pick(): Promise<Blob | 'cancelled' | 'denied' | 'unreadable'> {
    const { didCancel, errorCode, assets } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: imageLimits.longestSide,
      maxHeight: imageLimits.longestSide,
      quality: 0.9,
      // Turns an iPhone's HEIC into JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) return 'cancelled';
    if (errorCode === 'permission') return 'denied';
    const uri = assets?.[0]?.uri;
    if (!uri) return 'unreadable';
    return fetch(uri).then(
      file => file.blob(),
      () => 'unreadable' as const,
    );
  },

  openPermissions: (): Promise<void> => Linking.openSettings(),
};
