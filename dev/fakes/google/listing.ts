import type { MenuKind } from '@shopbell/shared/api/menu';
import type { Industry } from '@shopbell/shared/api/shops';
import { matchDisplayLanguage, type Localized } from '@shopbell/shared/languages';
import { weekdays } from '@shopbell/shared/listing/hours';
import type { WireListing } from '../../../server/src/integrations/google/listing-fields';
import { wireHours } from '../../../server/src/integrations/google/listing-hours';
import type { WireFoodMenu } from '../../../server/src/integrations/google/menu-entries';
import { wireCategory, type CategoryKey } from './categories';
import { perLocation, type FakeLocation } from './directory';
import { wireLocation } from './wire-location';

export interface FakeListing {
  /** What the merchant last set. */
  own: WireListing;
  /** The parts that Google has changed for the public. */
  googleEdits: WireListing;
  /** What the public still sees of the parts whose edit is under review. */
  beforeReview: WireListing;
  foodMenus: WireFoodMenu[];
  menuKind: MenuKind;
  holdEdits: boolean;
  /** The reason with which every edit is refused. */
  refuseEdits: string | null;
  /** The mask of each write that took effect. */
  writes: string[];
}

const menuKinds: Partial<Record<Industry, MenuKind>> = {
  restaurant: 'food',
  izakaya: 'food',
  cafe: 'food',
  retail: 'none',
  lodging: 'none',
};

const categories: Record<MenuKind, CategoryKey> = {
  food: 'restaurant',
  services: 'service_establishment',
  none: 'store',
};

const phones: Localized = { ja: '075-555-0100', en: '0117 496 0100', es: '915 55 01 00' };

export const listingOf = perLocation((location): FakeListing => {
  const language = matchDisplayLanguage(location.language) ?? 'en';
  const menuKind = menuKinds[location.industry] ?? 'services';
  const periods = wireHours(weekdays.map(weekday => ({ weekday, open: '11:00', close: '21:00' })));
  return {
    own: {
      categories: { primaryCategory: wireCategory(categories[menuKind], language) },
      openInfo: { status: 'OPEN' },
      phoneNumbers: { primaryPhone: phones[language] },
      regularHours: { periods },
    },
    googleEdits: {},
    beforeReview: {},
    foodMenus: [],
    menuKind,
    holdEdits: false,
    refuseEdits: null,
    writes: [],
  };
});

export function merchantView(location: FakeLocation): WireListing {
  const { own, menuKind } = listingOf(location);
  const { metadata, ...basics } = wireLocation(location);
  const canHaveFoodMenus = menuKind === 'food' || undefined;
  const canModifyServiceList = menuKind === 'services' || undefined;
  // A test takes the address away by setting it to null.
  const storefrontAddress = { ...basics, ...own }.storefrontAddress ?? undefined;
  return {
    ...basics,
    ...own,
    storefrontAddress,
    metadata: { ...metadata, canHaveFoodMenus, canModifyServiceList },
  };
}

export function publicView(location: FakeLocation): WireListing {
  const { googleEdits, beforeReview } = listingOf(location);
  return { ...merchantView(location), ...beforeReview, ...googleEdits };
}
