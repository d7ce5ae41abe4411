import { getCurrencies, getTimeZone } from 'react-native-localize';
import type * as phone from '../../../../../services/native/device';

export const device: typeof phone.device = {
  name: () => 'Browser preview',
  locale: () => navigator.language,
  timeZone: getTimeZone,
  currency: () => getCurrencies()[0],
};
