import { Injectable } from '@nestjs/common';
import type { Category } from '@shopbell/shared/api/listing';
import type { MenuKind } from '@shopbell/shared/api/menu';
import type { ListingField } from '@shopbell/shared/listing/values';
import type { LocationAccess } from './google-access';
import { INFORMATION_URL } from './google-locations';
import { GoogleTransport } from './google-transport';
import {
  listingFields,
  partOf,
  wirePaths,
  type WireCategory,
  type WireListing,
} from './listing-fields';

export interface GoogleListing {
  /** What the public sees, with the merchant's edits that Google is still reviewing laid over it. */
  current: WireListing;
  inReview: ListingField[];
  /** The fields that Google itself has changed, each with the patch that takes the change back. */
  googleEdits: { field: ListingField; undo: WireListing }[];
}

interface WireUpdated {
  location?: WireListing;
  diffMask?: string;
  pendingMask?: string;
}

const CATEGORIES_FOUND = 30;

const parts: (keyof WireListing)[] = [
  ...listingFields.map(field => wirePaths[field][0]),
  'serviceArea',
  'serviceItems',
  'metadata',
];

/** A mask may name a path inside a part, in camelCase or in snake_case. */
function partsIn(mask = ''): (keyof WireListing)[] {
  const named = mask.split(',').map(path => path.replace(/\..*|[_\s]/g, '').toLowerCase());
  return parts.filter(part => named.includes(part.toLowerCase()));
}

const fieldsIn = (named: string[]) =>
  listingFields.filter(field => named.includes(wirePaths[field][0]));

const locationUrl = ({ locationId }: LocationAccess) =>
  `${INFORMATION_URL}/locations/${locationId}`;

export function menuKindOf({ metadata }: WireListing): MenuKind {
  if (metadata?.canHaveFoodMenus) return 'food';
  return metadata?.canModifyServiceList ? 'services' : 'none';
}

@Injectable()
export class GoogleListings {
  constructor(private readonly transport: GoogleTransport) {}

  /** One request, and a second for the merchant's own version only where that differs. */
  async read(access: LocationAccess): Promise<GoogleListing> {
    const url = locationUrl(access);
    const query = { readMask: parts.join(',') };
    const shown = await this.transport.read<WireUpdated>(access, `${url}:getGoogleUpdated`, query);
    const pending = partsIn(shown.pendingMask);
    const differing = partsIn(shown.diffMask).filter(part => !pending.includes(part));
    const own =
      shown.location && pending.length + differing.length === 0
        ? shown.location
        : await this.transport.read<WireListing>(access, url, query);
    const unpublished = Object.fromEntries(pending.map(part => [part, own[part]]));
    return {
      current: { ...(shown.location ?? own), ...unpublished },
      inReview: fieldsIn(pending),
      googleEdits: fieldsIn(differing).map(field => ({ field, undo: partOf(own, field) })),
    };
  }

  /** Writes that field alone, and gives the listing with it as Google took it. */
  async write(
    access: LocationAccess,
    listing: GoogleListing,
    field: ListingField,
    patch: WireListing,
  ): Promise<GoogleListing> {
    const taken = await this.patch(access, wirePaths[field].join('.'), patch);
    return {
      ...listing,
      current: { ...listing.current, ...partOf({ ...patch, ...taken }, field) },
      googleEdits: listing.googleEdits.filter(edit => edit.field !== field),
    };
  }

  async findCategories(
    access: LocationAccess,
    search: string,
    locale: { regionCode: string; languageCode: string },
  ): Promise<Category[]> {
    const { categories = [] } = await this.transport.read<{ categories?: WireCategory[] }>(
      access,
      `${INFORMATION_URL}/categories`,
      { ...locale, view: 'BASIC', filter: `displayName=${search}`, pageSize: CATEGORIES_FOUND },
    );
    return categories.map(({ name, displayName = name }) => ({ id: name, name: displayName }));
  }

  patch(access: LocationAccess, updateMask: string, body: WireListing): Promise<WireListing> {
    const url = locationUrl(access);
    return this.transport.send(access, { method: 'PATCH', url, query: { updateMask }, body });
  }
}
