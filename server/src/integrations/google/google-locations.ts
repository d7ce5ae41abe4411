import { Injectable } from '@nestjs/common';
import { idIn } from './addresses';
import type { GoogleAccess } from './google-access';
import { GoogleTransport, type Query } from './google-transport';

export interface ManagedLocation {
  /** The personal account of whoever signed in, which tells one Google user from another. */
  googleUserId: string;
  accountId: string;
  locationId: string;
  title: string;
  address: string;
  verified: boolean;
  /** False if the user is only a manager of the group that holds it. */
  owned: boolean;
  placeId: string | null;
  newReviewUri: string | null;
  reviewsUrl: string | null;
}

interface WireAccount {
  name: string;
  type?: string;
  role?: string;
}

export interface WireAddress {
  languageCode?: string;
  administrativeArea?: string;
  locality?: string;
  sublocality?: string;
  addressLines?: string[];
}

interface WireLocation {
  name: string;
  title?: string;
  storefrontAddress?: WireAddress;
  metadata?: { placeId?: string; newReviewUri?: string; hasVoiceOfMerchant?: boolean };
}

interface WireLists {
  accounts: WireAccount;
  locations: WireLocation;
}

type WirePage = { [List in keyof WireLists]?: WireLists[List][] };

const ACCOUNTS_URL = 'https://mybusinessaccountmanagement.googleapis.com/v1/accounts';
export const INFORMATION_URL = 'https://mybusinessbusinessinformation.googleapis.com/v1';
const LOCATIONS_QUERY = { pageSize: 100, readMask: 'name,title,storefrontAddress,metadata' };

@Injectable()
export class GoogleLocations {
  constructor(private readonly transport: GoogleTransport) {}

  /** Every location in every account of the user, once each. */
  async listAll(access: GoogleAccess): Promise<ManagedLocation[]> {
    const accounts = await this.everyPage(access, 'accounts', ACCOUNTS_URL, { pageSize: 20 });
    const [personal] = accounts;
    if (!personal) return [];

    const found = new Map<string, ManagedLocation>();
    for (const account of accounts) {
      const url = `${INFORMATION_URL}/${account.name}/locations`;
      for (const location of await this.everyPage(access, 'locations', url, LOCATIONS_QUERY)) {
        if (found.get(location.name)?.owned) continue;
        found.set(location.name, readLocation(location, account, personal));
      }
    }
    return [...found.values()];
  }

  private async everyPage<List extends keyof WireLists>(
    access: GoogleAccess,
    list: List,
    url: string,
    query: Query,
  ): Promise<WireLists[List][]> {
    const pages: AsyncIterable<WirePage> = this.transport.readPages<WirePage>(access, url, query);
    const items: WireLists[List][] = [];
    for await (const page of pages) items.push(...(page[list] ?? []));
    return items;
  }
}

function readLocation(
  { name, title = '', storefrontAddress = {}, metadata = {} }: WireLocation,
  account: WireAccount,
  personal: WireAccount,
): ManagedLocation {
  const { placeId = null, newReviewUri = null, hasVoiceOfMerchant = false } = metadata;
  return {
    googleUserId: idIn(personal.name),
    accountId: idIn(account.name),
    locationId: idIn(name),
    title,
    address: formatAddress(storefrontAddress),
    verified: hasVoiceOfMerchant,
    owned: account.type === 'PERSONAL' || ['PRIMARY_OWNER', 'OWNER'].includes(account.role ?? ''),
    placeId,
    newReviewUri,
    reviewsUrl: placeId && `https://search.google.com/local/reviews?placeid=${placeId}`,
  };
}

export function formatAddress({
  languageCode,
  administrativeArea,
  locality,
  sublocality,
  addressLines = [],
}: WireAddress): string {
  return languageCode === 'ja'
    ? [administrativeArea, locality, sublocality, ...addressLines].filter(Boolean).join(' ')
    : [...addressLines, sublocality, locality, administrativeArea].filter(Boolean).join(', ');
}
