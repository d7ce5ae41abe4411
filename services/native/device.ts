import { getModel } from 'react-native-device-info';
import { getCurrencies, getLocales, getTimeZone } from 'react-native-localize';

export const device = {
  name: (): string => getModel(),
  locale: (): string => getLocales()[0]?.languageTag ?? 'en',
  timeZone: (): string => getTimeZone(),
  currency: (): string | undefined => getCurrencies()[0],
};
