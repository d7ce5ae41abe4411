import { Injectable } from '@nestjs/common';
import { IsNull } from 'typeorm';
import { commonErrors } from '@shopbell/shared/api/errors';
import {
  MAX_MENU_ITEMS,
  menuErrors,
  parsePrice,
  type MenuItem,
  type MenuItemInput,
  type MenuStatus,
  type PriceLocale,
} from '@shopbell/shared/api/menu';
import type { Page, PageQuery } from '@shopbell/shared/api/page';
import { AppError } from '../../common/app-error';
import { Database } from '../../common/database/database';
import type { ShopCaller } from '../../common/http/access';
import type { PricedEntry } from '../../integrations/google/menu-entries';
import { ShopsService } from '../../shops/shops.service';
import { ListingEntity } from '../entities/listing.entity';
import { MenuItemEntity } from '../entities/menu-item.entity';
import { pageByPosition } from '../page-by-position';
import { ListingTurns } from '../sync/listing-turns';
import { stateOf } from './pairing';

/** The menu as the app holds it. Nothing here reaches Google. */
@Injectable()
export class MenuService {
  constructor(
    private readonly database: Database,
    private readonly shops: ShopsService,
    private readonly turns: ListingTurns,
  ) {}

  /** With the deleted items that are still on Google. */
  all(shopId: string): Promise<MenuItemEntity[]> {
    return this.rows().find({ where: { shopId }, order: { position: 'ASC' } });
  }

  async page(shopId: string, query: PageQuery): Promise<Page<MenuItem>> {
    const page = await pageByPosition(this.rows(), { shopId, removed: false }, 'ASC', query);
    return { ...page, items: page.items.map(present) };
  }

  async status(shopId: string): Promise<MenuStatus> {
    const states = (await this.all(shopId)).map(item => (item.removed ? 'removed' : stateOf(item)));
    const count = (wanted: string) => states.filter(state => state === wanted).length;
    const listings = this.database.repository(ListingEntity);
    return {
      keptInApp: await listings.existsBy({ shopId, menuKind: 'none' }),
      waiting: { added: count('new'), edited: count('edited'), removed: count('removed') },
    };
  }

  async add(caller: ShopCaller, input: MenuItemInput): Promise<MenuItem> {
    const { shopId } = caller;
    const row = { ...readItem(input, await this.localeOf(caller)), shopId };
    return present(await this.withRoomFor(shopId, 1, () => this.rows().save(row)));
  }

  async addMany(caller: ShopCaller, inputs: MenuItemInput[]): Promise<MenuItem[]> {
    const { shopId } = caller;
    const locale = await this.localeOf(caller);
    const rows = inputs.map((input, at) => ({
      ...readItem(input, locale, `items.${at}.`),
      shopId,
    }));
    return (await this.withRoomFor(shopId, rows.length, () => this.rows().save(rows))).map(present);
  }

  async update(caller: ShopCaller, id: string, input: MenuItemInput): Promise<MenuItem> {
    const entry = readItem(input, await this.localeOf(caller));
    return this.turns.whileLocked(caller.shopId, async () => {
      const item = await this.rows().findOneBy({ id, removed: false });
      if (!item) throw new AppError(commonErrors.not_found);
      return present(await this.rows().save(Object.assign(item, entry)));
    });
  }

  remove(shopId: string, id: string): Promise<void> {
    return this.turns.whileLocked(shopId, async () => {
      await this.rows().delete({ id, onGoogle: IsNull() });
      await this.rows().update(id, { removed: true });
    });
  }

  private withRoomFor<Saved>(shopId: string, count: number, save: () => Promise<Saved>) {
    return this.turns.whileLocked(shopId, async () => {
      const held = await this.rows().countBy({ shopId, removed: false });
      if (held + count > MAX_MENU_ITEMS) throw new AppError(menuErrors.menu_full);
      return save();
    });
  }

  private async localeOf({ shopId, language }: ShopCaller): Promise<PriceLocale> {
    return { currency: (await this.shops.get(shopId)).currency, language };
  }

  private rows() {
    return this.database.repository(MenuItemEntity);
  }
}

function readItem(input: MenuItemInput, locale: PriceLocale, path = ''): PricedEntry {
  const { name, description = '' } = input;
  const price = parsePrice(input.price, locale);
  if (!price.ok) throw AppError.invalid({ [`${path}price`]: price.problem });
  return { name, description, price: price.value, currency: locale.currency };
}

function present(item: MenuItemEntity): MenuItem {
  const { id, shopId, name, price, currency, description } = item;
  return {
    id,
    shopId,
    name,
    price,
    currency,
    description: description || null,
    state: stateOf(item),
  };
}
