import { Injectable } from '@nestjs/common';
import { v4LocationUrl } from './addresses';
import type { LocationAccess } from './google-access';
import { GoogleListings, menuKindOf } from './google-listings';
import { GoogleTransport } from './google-transport';
import type { WireListing } from './listing-fields';
import {
  changeDishes,
  changeServices,
  readDishes,
  readServices,
  type MenuChanges,
  type MenuEntry,
  type WireFoodMenu,
} from './menu-entries';

export interface GoogleMenu {
  entries: MenuEntry[];
  /** Writes the whole menu back with these changes, and gives its entries as Google took them. */
  write(changes: MenuChanges): Promise<MenuEntry[]>;
}

interface WireFoodMenus {
  menus?: WireFoodMenu[];
}

@Injectable()
export class GoogleMenus {
  constructor(
    private readonly transport: GoogleTransport,
    private readonly listings: GoogleListings,
  ) {}

  /** The shop's food menu or its services. Null if Google allows it neither. */
  async read(access: LocationAccess, listing: WireListing): Promise<GoogleMenu | null> {
    const kind = menuKindOf(listing);
    if (kind === 'none') return null;
    return kind === 'food' ? this.foodMenu(access) : this.services(access, listing);
  }

  private async foodMenu(access: LocationAccess): Promise<GoogleMenu> {
    const url = `${v4LocationUrl(access)}/foodMenus`;
    const { menus = [], ...rest } = await this.transport.read<WireFoodMenus>(access, url);
    return {
      entries: readDishes(menus),
      write: async changes => {
        const body = { ...rest, menus: changeDishes(menus, changes) };
        const taken = await this.transport.send<WireFoodMenus>(access, {
          method: 'PATCH',
          url,
          body,
        });
        return readDishes(taken.menus ?? body.menus);
      },
    };
  }

  private services(access: LocationAccess, listing: WireListing): GoogleMenu {
    const { serviceItems: listed = [], categories } = listing;
    return {
      entries: readServices(listed),
      write: async changes => {
        const serviceItems = changeServices(listed, changes, categories?.primaryCategory?.name);
        const taken = await this.listings.patch(access, 'serviceItems', { serviceItems });
        return readServices(taken.serviceItems ?? serviceItems);
      },
    };
  }
}
