import type { WireAddress } from '../../integrations/google/google-locations';
import type { WireListing } from '../../integrations/google/listing-fields';
import type { Place } from '../entities/listing.entity';

// A Japanese address has no locality: its city and ward open the first line.
const JAPANESE_CITY = /^[^区]+?市市?(.{1,4}?区)?|^.+?[区町村]/;

const localityOf = ({ locality, addressLines = [], administrativeArea = '' }: WireAddress) =>
  locality ?? addressLines[0]?.match(JAPANESE_CITY)?.[0] ?? administrativeArea;

export const placeOf = ({ storefrontAddress: address = {}, serviceArea }: WireListing): Place => ({
  locality: localityOf(address),
  regionCode: address.regionCode ?? serviceArea?.regionCode ?? '',
});
