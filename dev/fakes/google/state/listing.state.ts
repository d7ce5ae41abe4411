import { isDeepStrictEqual } from 'node:util';
import { simpleFields } from '@shopbell/shared/api/listing';
import type { ListingValues } from '@shopbell/shared/listing/values';
import {
  fieldPatch,
  readValues,
  type WireListing,
} from '../../../../server/src/integrations/google/listing-fields';
import { wireSpecialDay } from '../../../../server/src/integrations/google/listing-hours';
import {
  changeDishes,
  changeServices,
  readDishes,
  readServices,
} from '../../../../server/src/integrations/google/menu-entries';
import type { FakeLocation } from '../directory';
import type { StatePart } from '../google-state';
import { listingOf, merchantView, publicView, type FakeListing } from '../listing';

/** Fields by the app's names, or parts of a location in Google's own form. */
type Fields = Partial<Omit<ListingValues, 'category'>> & WireListing;

export interface ListingChanges extends Partial<
  Pick<FakeListing, 'menuKind' | 'foodMenus' | 'holdEdits' | 'refuseEdits'>
> {
  phone?: string;
  /** The merchant's own. */
  listing?: Fields;
  googleEdits?: Fields;
  /** Replaces the dishes or the services. */
  menu?: { name: string; price: number; description?: string }[];
  currency?: string;
}

function toWire({ address, specialDays, ...fields }: Fields, base: WireListing): WireListing {
  const patches = simpleFields.flatMap(field => {
    const value = fields[field];
    delete fields[field];
    return value === undefined ? [] : [fieldPatch(base, field, value)];
  });
  return patches.reduce((wire, patch) => ({ ...wire, ...patch }), {
    ...fields,
    ...(address && { storefrontAddress: { ...base.storefrontAddress, addressLines: [address] } }),
    ...(specialDays && {
      specialHours: { specialHourPeriods: specialDays.flatMap(wireSpecialDay) },
    }),
  });
}

function writeFields(location: FakeLocation, own: Fields, byGoogle: Fields): void {
  const listing = listingOf(location);
  const edited = toWire(own, merchantView(location));
  Object.assign(listing.own, edited);
  const merchants: Record<string, unknown> = { ...merchantView(location) };
  const standing = Object.entries(listing.googleEdits).filter(([part]) => !(part in edited));
  const edits = { ...Object.fromEntries(standing), ...toWire(byGoogle, publicView(location)) };
  listing.googleEdits = Object.fromEntries(
    Object.entries(edits).filter(([part, value]) => !isDeepStrictEqual(value, merchants[part])),
  );
}

function writeMenu(location: FakeLocation, { menu, currency = 'JPY' }: ListingChanges): void {
  if (!menu) return;
  const listing = listingOf(location);
  const changes = {
    replaced: new Map(),
    added: menu.map(item => ({ description: '', currency, ...item })),
    languageCode: location.language,
    heading: location.title,
  };
  if (listing.menuKind === 'food') listing.foodMenus = changeDishes([], changes);
  else listing.own.serviceItems = changeServices([], changes);
}

export const state: StatePart<ListingChanges> = {
  write(location, changes, { creating }) {
    const listing = listingOf(location);
    const { menuKind, foodMenus, holdEdits, refuseEdits } = { ...listing, ...changes };
    Object.assign(listing, { menuKind, foodMenus, holdEdits, refuseEdits });
    if (!holdEdits) listing.beforeReview = {};

    const phone = changes.phone === undefined ? {} : { phone: changes.phone };
    writeFields(
      location,
      { ...(creating && phone), ...changes.listing },
      { ...(!creating && phone), ...changes.googleEdits },
    );
    writeMenu(location, changes);
  },

  read(location) {
    const { foodMenus, writes } = listingOf(location);
    const shown = publicView(location);
    const values = readValues(shown);
    return {
      phone: values.phone,
      listing: { ...shown, ...values },
      listingWrites: writes,
      menu: [...readDishes(foodMenus), ...readServices(shown.serviceItems ?? [])],
      foodMenus,
    };
  },
};
