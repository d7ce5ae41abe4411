import { Injectable } from '@nestjs/common';
import { menuErrors } from '@shopbell/shared/api/menu';
import { matchDisplayLanguage, type Localized } from '@shopbell/shared/languages';
import { AppError } from '../../common/app-error';
import { GoogleListings } from '../../integrations/google/google-listings';
import { GoogleMenus, type GoogleMenu } from '../../integrations/google/google-menus';
import type { MenuChanges, MenuEntry } from '../../integrations/google/menu-entries';
import { LinkAccessService } from '../../link/link-access.service';
import { ShopsService } from '../../shops/shops.service';
import { explainRefusal } from '../refusals';
import { ListingMirror } from '../sync/listing-mirror';
import { ListingTurns } from '../sync/listing-turns';
import { MenuMirror } from './menu-mirror';
import { MenuService } from './menu.service';
import { isWaiting, pairUp } from './pairing';

const headings: Localized = { ja: 'メニュー', en: 'Menu', es: 'Carta' };

@Injectable()
export class MenuPublisher {
  constructor(
    private readonly shops: ShopsService,
    private readonly links: LinkAccessService,
    private readonly googleListings: GoogleListings,
    private readonly googleMenus: GoogleMenus,
    private readonly turns: ListingTurns,
    private readonly listingMirror: ListingMirror,
    private readonly menuMirror: MenuMirror,
    private readonly menu: MenuService,
  ) {}

  /** Merges the waiting changes into the menu as Google has it now. */
  publish(shopId: string): Promise<void> {
    return this.turns.asOnlyEditor(shopId, async () => {
      const onGoogle = await this.readGoogle(shopId);
      const changes = await this.changesTo(shopId, onGoogle.entries);
      if (changes.added.length + changes.replaced.size === 0) return;
      const written = await onGoogle.write(changes).catch(explainRefusal());
      await this.turns.storeEdit(shopId, () => this.menuMirror.store(shopId, written));
    });
  }

  private async readGoogle(shopId: string): Promise<GoogleMenu> {
    const access = await this.links.forPerson(shopId);
    const listing = await this.googleListings.read(access);
    await this.listingMirror.store(shopId, listing);
    const menu = await this.googleMenus.read(access, listing.current);
    if (!menu) throw new AppError(menuErrors.menu_not_allowed);
    await this.menuMirror.store(shopId, menu.entries);
    return menu;
  }

  private async changesTo(shopId: string, entries: MenuEntry[]): Promise<MenuChanges> {
    const { language } = await this.shops.get(shopId);
    const items = await this.menu.all(shopId);
    const places = pairUp(items, entries);
    const changed = [...places].filter(([item]) => isWaiting(item));
    return {
      replaced: new Map(changed.map(([item, place]) => [place, item.removed ? null : item])),
      added: items.filter(item => !places.has(item) && !item.removed),
      languageCode: language,
      heading: headings[matchDisplayLanguage(language) ?? 'en'],
    };
  }
}
