import { Linking } from 'react-native';

export const links = {
  /** Opens a page in the system's browser. */
  open: (url: string): Promise<void> => Linking.openURL(url),

  /** Opens a page that ends by sending the person back to the app. */
  openAndReturn: (url: string): Promise<void> => Linking.openURL(url),

  /** Reports the link that started the app, if one did, and each that arrives later. */
  onArrival(listener: (url: string) => void): void {
    Linking.addEventListener('url', ({ url }) => listener(url));
    void Linking.getInitialURL().then(url => url && listener(url));
  },
};
