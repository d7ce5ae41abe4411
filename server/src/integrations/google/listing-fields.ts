import { isDeepStrictEqual } from 'node:util';
import type { PostalAddress, SimpleField } from '@shopbell/shared/api/listing';
import type { SpecialDay } from '@shopbell/shared/listing/hours';
import {
  asText,
  openStatuses,
  type ListingField,
  type ListingValues,
  type OpenStatus,
} from '@shopbell/shared/listing/values';
import { formatAddress, type WireAddress } from './google-locations';
import {
  dateOf,
  readHours,
  readSpecialDays,
  wireHours,
  wireSpecialDay,
  type WirePeriod,
  type WireSpecialPeriod,
} from './listing-hours';
import type { WireService } from './menu-entries';

export interface WireCategory {
  /** Its id. */
  name: string;
  displayName?: string;
}

export interface WireListing {
  title?: string;
  storefrontAddress?: WireAddress & { regionCode?: string; postalCode?: string };
  categories?: { primaryCategory?: WireCategory; additionalCategories?: WireCategory[] };
  serviceArea?: { regionCode?: string };
  openInfo?: { status?: string };
  profile?: { description?: string };
  phoneNumbers?: { primaryPhone?: string; additionalPhones?: string[] };
  websiteUri?: string;
  regularHours?: { periods?: WirePeriod[] };
  specialHours?: { specialHourPeriods?: WireSpecialPeriod[] };
  serviceItems?: WireService[];
  metadata?: { canHaveFoodMenus?: boolean; canModifyServiceList?: boolean };
}

/** The part of Google's location that holds each field, and the path to write within it. */
export const wirePaths: Record<ListingField, [part: keyof WireListing, within?: string]> = {
  name: ['title'],
  address: ['storefrontAddress'],
  category: ['categories'],
  openStatus: ['openInfo', 'status'],
  description: ['profile', 'description'],
  phone: ['phoneNumbers'],
  website: ['websiteUri'],
  hours: ['regularHours'],
  specialDays: ['specialHours'],
};

export const listingFields = Object.keys(wirePaths) as ListingField[];

const wireStatuses: Record<OpenStatus, string> = {
  open: 'OPEN',
  closedTemporarily: 'CLOSED_TEMPORARILY',
  closedPermanently: 'CLOSED_PERMANENTLY',
};

function readAddress(address: WireListing['storefrontAddress'] = {}): string {
  const street = formatAddress(address);
  if (!address.postalCode) return street;
  return address.languageCode === 'ja'
    ? `〒${address.postalCode} ${street}`
    : `${street} ${address.postalCode}`;
}

export const readValues = (wire: WireListing): ListingValues => ({
  name: wire.title ?? '',
  address: readAddress(wire.storefrontAddress),
  category: wire.categories?.primaryCategory?.displayName ?? '',
  openStatus: openStatuses.find(status => wireStatuses[status] === wire.openInfo?.status) ?? 'open',
  description: wire.profile?.description ?? '',
  phone: wire.phoneNumbers?.primaryPhone ?? '',
  website: wire.websiteUri ?? '',
  hours: readHours(wire.regularHours?.periods),
  specialDays: readSpecialDays(wire.specialHours?.specialHourPeriods),
});

export const textOf = (wire: WireListing, field: ListingField): string =>
  asText(readValues(wire)[field]);

export const addressPartsOf = ({
  storefrontAddress: address = {},
}: WireListing): PostalAddress => ({
  addressLines: address.addressLines ?? [],
  sublocality: address.sublocality ?? '',
  locality: address.locality ?? '',
  administrativeArea: address.administrativeArea ?? '',
  postalCode: address.postalCode ?? '',
});

function identityOf(wire: WireListing, field: ListingField) {
  if (field === 'address') return addressPartsOf(wire);
  return field === 'category' ? wire.categories?.primaryCategory?.name : textOf(wire, field);
}

export const agreeOn = (field: ListingField, one: WireListing, other: WireListing): boolean =>
  isDeepStrictEqual(identityOf(one, field), identityOf(other, field));

/** The patch that sets a field to what it is in `wire`. */
export function partOf(wire: WireListing, field: ListingField): WireListing {
  const [part] = wirePaths[field];
  return { [part]: wire[part] };
}

const patches: {
  [Field in SimpleField]: (value: ListingValues[Field], current: WireListing) => WireListing;
} = {
  name: title => ({ title }),
  openStatus: status => ({ openInfo: { status: wireStatuses[status] } }),
  description: description => ({ profile: { description } }),
  // The numbers are written together, so the additional ones must go along.
  phone: (primaryPhone, { phoneNumbers }) => ({ phoneNumbers: { ...phoneNumbers, primaryPhone } }),
  website: websiteUri => ({ websiteUri }),
  hours: periods => ({ regularHours: { periods: wireHours(periods) } }),
};

export const fieldPatch = <Field extends SimpleField>(
  current: WireListing,
  field: Field,
  value: ListingValues[Field],
): WireListing => patches[field](value, current);

/** The address is written whole, so its country and language must go along. */
export function addressPatch(current: WireListing, address: PostalAddress): WireListing {
  const parts = Object.entries({ ...current.storefrontAddress, ...address });
  return { storefrontAddress: Object.fromEntries(parts.filter(([, value]) => value !== '')) };
}

/** The categories are written together, so the additional ones must go along. */
export function categoryPatch({ categories }: WireListing, name: string): WireListing {
  const additionalCategories = categories?.additionalCategories?.filter(
    other => other.name !== name,
  );
  return { categories: { primaryCategory: { name }, additionalCategories } };
}

/** The whole list with one date replaced. A day that is neither closed nor has hours leaves it. */
export function specialDayPatch(current: WireListing, day: SpecialDay): WireListing {
  const listed = current.specialHours?.specialHourPeriods ?? [];
  const others = listed.filter(period => dateOf(period) !== day.date);
  return { specialHours: { specialHourPeriods: [...others, ...wireSpecialDay(day)] } };
}
