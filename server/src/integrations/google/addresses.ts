import type { Settings } from '../../common/config/settings';
import type { LocationAccess } from './google-access';

/** Where to send what is meant for one of Google's addresses. */
export const routed = (url: string, { GOOGLE_BASE_URL }: Settings): string =>
  GOOGLE_BASE_URL ? `${GOOGLE_BASE_URL}/${url.replace('https://', '')}` : url;

/** The older API, which serves reviews, names a location under its account. */
export const v4LocationUrl = ({ accountId, locationId }: LocationAccess): string =>
  `https://mybusiness.googleapis.com/v4/accounts/${accountId}/locations/${locationId}`;

/** `accounts/12` gives `12`. */
export const idIn = (name: string): string => name.slice(name.lastIndexOf('/') + 1);
