import { Injectable } from '@nestjs/common';
import { MAX_MENU_ITEMS, MAX_PRICE } from '@shopbell/shared/api/menu';
import { Database } from '../../common/database/database';
import type { MenuEntry, PricedEntry } from '../../integrations/google/menu-entries';
import { ListingEntity } from '../entities/listing.entity';
import { MenuItemEntity } from '../entities/menu-item.entity';
import { ListingTurns } from '../sync/listing-turns';
import { MenuService } from './menu.service';
import { isSameEntry, isWaiting, pairUp } from './pairing';

const isEditable = (entry: MenuEntry): entry is PricedEntry =>
  entry.name !== '' && entry.price !== null && entry.price >= 0 && entry.price <= MAX_PRICE;

/** Has the app's menu follow Google's, except for the changes that wait for approval. */
@Injectable()
export class MenuMirror {
  constructor(
    private readonly database: Database,
    private readonly turns: ListingTurns,
    private readonly menu: MenuService,
  ) {}

  store(shopId: string, entries: MenuEntry[]): Promise<void> {
    return this.turns.whileLocked(shopId, async () => {
      const items = await this.menu.all(shopId);
      const places = pairUp(items, entries);
      for (const item of items) await this.follow(item, entries[places.get(item) ?? -1]);

      const known = new Set(places.values());
      const unknown = entries.filter((_, place) => !known.has(place)).filter(isEditable);
      const room = Math.max(0, MAX_MENU_ITEMS - items.length);
      await this.rows().insert(
        unknown.slice(0, room).map(entry => ({ ...entry, shopId, onGoogle: entry })),
      );
      await this.database
        .repository(ListingEntity)
        .update({ shopId }, { menuSize: entries.length });
    });
  }

  private async follow(item: MenuItemEntity, entry?: MenuEntry): Promise<void> {
    if (!entry) return this.followAbsence(item);
    if (isSameEntry(item.onGoogle, entry)) return;
    const adopted = !isWaiting(item) && isEditable(entry) ? entry : {};
    await this.rows().update(item.id, { ...adopted, onGoogle: entry });
  }

  private async followAbsence(item: MenuItemEntity): Promise<void> {
    if (item.removed || !isWaiting(item)) await this.rows().delete(item.id);
    else if (item.onGoogle) await this.rows().update(item.id, { onGoogle: null });
  }

  private rows() {
    return this.database.repository(MenuItemEntity);
  }
}
